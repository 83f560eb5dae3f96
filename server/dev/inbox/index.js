import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { normalizeEmail } from '@daric/trading-rules/credentials';
import { buildList } from '../../src/http/pagination.js';
import { createSmtpMailer } from '../../src/mail/smtpMailer.js';
import { createDevRouter } from '../createDevRouter.js';
import { waitForQueuedMail } from './waitForQueuedMail.js';

const MAX_EMAIL_COUNT = 1000;

// mailparser is slow to import, and most test files receive no e-mail.
async function parseEmailStream(stream) {
  const { simpleParser } = await import('mailparser');
  return simpleParser(stream);
}

function toEmail({ messageId, to, date, subject, text, html, attachments }) {
  return {
    id: messageId,
    to: to.value[0].address,
    sentAt: date.toISOString(),
    subject,
    text,
    html,
    attachments: attachments.map(({ filename, content }) => ({
      filename,
      content: content.toString(),
    })),
  };
}

/** Starts a loopback SMTP server that keeps the latest e-mails in memory, and a `mailer` that sends to it. */
export async function startDevInbox({ config }) {
  const emails = [];

  function storeEmail(parsedMail) {
    const email = toEmail(parsedMail);
    emails.unshift(email);
    emails.splice(MAX_EMAIL_COUNT);
    if (config.isInboxLogEnabled) {
      console.log(`E-mail to ${email.to}: ${email.subject}`);
    }
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      parseEmailStream(stream).then(storeEmail).then(callback, callback);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  /** Lists the e-mails to `recipient`, or all of them, newest first. */
  const listEmails = (recipient) =>
    emails.filter(({ to }) => !recipient || to === normalizeEmail(recipient));

  function createFeature({ pool }) {
    const router = createDevRouter();
    router.get('/dev/emails', async (request, response) => {
      await waitForQueuedMail(pool);
      response.json(buildList(listEmails(request.query.to)));
    });
    return {
      service: { listEmails },
      router,
      stop: () => new Promise((resolve) => smtpServer.close(resolve)),
    };
  }

  return {
    mailer: createSmtpMailer({
      smtpUrl: `smtp://127.0.0.1:${listener.address().port}`,
      mailFrom: 'Daric <no-reply@daric.test>',
      isTlsRequired: false,
    }),
    createFeature,
  };
}
