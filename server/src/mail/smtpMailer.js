import nodemailer from 'nodemailer';

// With Nodemailer's default of 10 minutes, a server that hangs would occupy every job worker.
const SMTP_TIMEOUT_MS = 30_000;

/**
 * Creates the `mailer`, which has `sendMail(message)` and `close()`.
 * @param {string} options.smtpUrl `smtps://user:password@host`, or `smtp://` for STARTTLS.
 */
export function createSmtpMailer({
  smtpUrl,
  mailFrom,
  isTlsRequired = true,
  timeoutMs = SMTP_TIMEOUT_MS,
}) {
  // Nodemailer reads transport options from the query string.
  const url = new URL(smtpUrl);
  url.searchParams.set('requireTLS', isTlsRequired);
  url.searchParams.set('connectionTimeout', timeoutMs);
  url.searchParams.set('socketTimeout', timeoutMs);
  url.searchParams.set('disableFileAccess', true);
  url.searchParams.set('disableUrlAccess', true);
  return nodemailer.createTransport(url.href, { from: mailFrom });
}
