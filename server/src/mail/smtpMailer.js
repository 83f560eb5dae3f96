import nodemailer from 'nodemailer';

/**
 * Creates the `mailer`, which has `sendMail(message)` and `close()`.
 * @param {string} options.smtpUrl `smtps://user:password@host`, or `smtp://` for STARTTLS.
 */
export function createSmtpMailer({ smtpUrl, mailFrom, isTlsRequired = true }) {
  // Nodemailer reads transport options from the query string.
  const url = new URL(smtpUrl);
  url.searchParams.set('requireTLS', isTlsRequired);
  url.searchParams.set('disableFileAccess', true);
  url.searchParams.set('disableUrlAccess', true);
  return nodemailer.createTransport(url.href, { from: mailFrom });
}
