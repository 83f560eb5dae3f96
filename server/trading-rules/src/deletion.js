/** The time from a deletion request to the purge. */
export const PURGE_DELAY_MS = 14 * 24 * 60 * 60 * 1000;

export const getPurgeTime = (deletionRequestedAt) =>
  new Date(new Date(deletionRequestedAt).getTime() + PURGE_DELAY_MS).toISOString();
