import { findUser } from '../accounts/userRepository.js';
import { enqueueJob } from '../jobs/enqueueJob.js';
import { createJsonCipher } from '../secrets.js';
import { assertTemplateExists, renderMail } from './renderMail.js';

export const SEND_MAIL_JOB = 'send_mail';

// With the job queue's exponential backoff, the last of these attempts precedes the code's expiry.
const MAX_CODE_DELIVERY_ATTEMPTS = 6;

/** An SMTP error quotes the recipient, which must reach neither the log nor the job table. */
function throwRedactedError({ code, responseCode }) {
  throw new Error(`SMTP delivery failed with code=${code} responseCode=${responseCode}`);
}

export function createMailService({ config, pool, mailer }) {
  const { encryptJson, decryptJson } = createJsonCipher(config.secretKey, 'mail-queue');

  /** Sends at once, for a caller that is itself a job. `mail` is that of `enqueueMail`. */
  async function sendMail(mail) {
    const recipient = mail.recipient ?? (await findUser(pool, mail.userId));
    if (!recipient) {
      return;
    }
    const content = renderMail(mail.template, recipient.language, mail.values);
    await mailer
      .sendMail({ to: recipient.email, ...content, attachments: mail.attachments })
      .catch(throwRedactedError);
  }

  return {
    sendMail,

    /**
     * Queues an e-mail in the transaction of `db`. The job is encrypted, because it can hold a code.
     * @param {string} [mail.userId] The recipient. Mail to a deleted user is dropped.
     * @param {{ email: string, language: string }} [mail.recipient] Replaces `userId` for a non-user.
     * @param {string} mail.template `<area>.<name>`, a key in locales/<language>/<area>.json.
     * @param {object} [mail.values] Interpolated into the template. The layout displays `code`.
     * @param {{ filename: string, contentType: string, content: string }[]} [mail.attachments]
     */
    async enqueueMail(db, mail) {
      assertTemplateExists(mail.template);
      const maxAttempts = mail.values?.code ? MAX_CODE_DELIVERY_ATTEMPTS : null;
      await enqueueJob(db, SEND_MAIL_JOB, { encryptedMail: encryptJson(mail) }, { maxAttempts });
    },

    sendQueuedMail: ({ encryptedMail }) => sendMail(decryptJson(encryptedMail)),
  };
}
