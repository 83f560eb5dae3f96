const HOUR_SECONDS = 3600;

export const CODE_REQUEST_LIMIT = {
  name: 'code_request',
  durationSeconds: HOUR_SECONDS,
  perAccount: 6,
  perAddress: 60,
};

export const CODE_ATTEMPT_LIMIT = {
  name: 'code_attempt',
  durationSeconds: HOUR_SECONDS,
  perAccount: 20,
  perAddress: 120,
};

// The hourly limit alone would give a persistent guesser a 16% chance in a year.
export const DAILY_CODE_ATTEMPT_LIMIT = {
  name: 'daily_code_attempt',
  durationSeconds: 24 * HOUR_SECONDS,
  perAccount: 50,
};

export const PIN_ATTEMPT_LIMIT = {
  name: 'pin_attempt',
  durationSeconds: HOUR_SECONDS,
  perAccount: 40,
  perAddress: 200,
};

export const PASSKEY_SIGN_IN_LIMIT = {
  name: 'passkey_sign_in',
  durationSeconds: HOUR_SECONDS,
  perAddress: 120,
};
