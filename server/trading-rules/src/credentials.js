export const PIN_LENGTH = 6;
export const MAX_PIN_FAILURES = 5;

export const CODE_LENGTH = 6;
export const CODE_TTL_MS = 10 * 60 * 1000;
export const CODE_RESEND_DELAY_MS = 60 * 1000;

const MAX_EMAIL_LENGTH = 254;
// One bare address: no display name, quoting or list separator can reach a mail header.
const EMAIL_PATTERN =
  /^[\w.!#$%&'*+/=?^`{|}~-]+@([a-z0-9\u00c0-\ud7ff-]+\.)+[a-z0-9\u00c0-\ud7ff-]{2,}$/;

/**
 * NFKC turns the full-width characters of East Asian keyboards into ASCII. Turkish casing turns
 * i into İ and I into ı, and `toLowerCase` reverses neither.
 */
export const normalizeEmail = (text) =>
  text.normalize('NFKC').trim().replace(/[İı]/g, 'i').toLowerCase();

/** @param {string} email The result of `normalizeEmail`. */
export const isValidEmail = (email) =>
  email.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(email);

/** Keeps the digits of a typed or pasted code: "123 456" becomes "123456". */
export const normalizeCode = (text) => text.normalize('NFKC').replace(/\D/g, '');
