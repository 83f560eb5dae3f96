import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { createSmtpMailer } from '../../src/mail/smtpMailer.js';

const MAIL_FROM = 'no-reply@daric.test';
const MESSAGE = { to: 'trader@example.com', text: 'Text' };

/** Resolves with the server's URL. */
async function startCleartextServer(options) {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    ...options,
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  onTestFinished(() => new Promise((resolve) => smtpServer.close(resolve)));
  await once(listener, 'listening');
  return `smtp://127.0.0.1:${listener.address().port}`;
}

test('sendMail refuses a server that offers no TLS', async () => {
  const mailer = createSmtpMailer({ smtpUrl: await startCleartextServer(), mailFrom: MAIL_FROM });

  await expect(mailer.sendMail(MESSAGE)).rejects.toMatchObject({ code: 'ETLS' });
});

test('sendMail fails when the server does not answer a command within timeoutMs', async () => {
  const mailer = createSmtpMailer({
    smtpUrl: await startCleartextServer({ onMailFrom() {} }),
    mailFrom: MAIL_FROM,
    isTlsRequired: false,
    timeoutMs: 500,
  });

  await expect(mailer.sendMail(MESSAGE)).rejects.toMatchObject({ code: 'ETIMEDOUT' });
});
