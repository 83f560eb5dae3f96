import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { createSmtpMailer } from '../../src/mail/smtpMailer.js';

test('sendMail refuses a server that offers no TLS', async () => {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  onTestFinished(() => new Promise((resolve) => smtpServer.close(resolve)));
  await once(listener, 'listening');
  const mailer = createSmtpMailer({
    smtpUrl: `smtp://127.0.0.1:${listener.address().port}`,
    mailFrom: 'no-reply@daric.test',
  });

  await expect(mailer.sendMail({ to: 'trader@example.com', text: 'Text' })).rejects.toMatchObject({
    code: 'ETLS',
  });
});
