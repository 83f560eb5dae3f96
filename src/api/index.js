/** @typedef {import('./generated/types').components['schemas']} Schemas */

export { createPagedQueryHook } from './createPagedQueryHook';
export { getErrorCode, getErrorMessage, isOutcomeUnknown } from './errors';
export * from './generated/endpoints';
