export const SUPPORT_CATEGORIES = ['account', 'deposit', 'withdrawal', 'trading', 'other'];

export const MAX_ATTACHMENT_COUNT = 3;

// openapi.yaml repeats these two limits.
export const MAX_SUBJECT_LENGTH = 120;
export const MAX_MESSAGE_LENGTH = 4000;
