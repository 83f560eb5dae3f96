import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** Starts a loopback SMTP server. The helpers of emails.js accept the result in place of a server. */
export async function startSmtpServer(port = 0) {
  const emails = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, session, callback) {
      const { to, subject } = await simpleParser(stream);
      emails.unshift({ to: to.value[0].address, subject });
      callback();
    },
  });
  const listener = smtpServer.listen(port, '127.0.0.1');
  await once(listener, 'listening');

  const listEmails = (recipient) => emails.filter(({ to }) => to === recipient);
  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    services: { devInbox: { listEmails } },
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
