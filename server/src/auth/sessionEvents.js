/** The message is `{ userId, sessionIds }`. The sockets of those sessions must close. */
export const SESSIONS_REVOKED_SUBJECT = 'sessions.revoked';

/** The message is `{ userId }`. Each process drops that user's cached sessions. */
export const SESSIONS_INVALIDATED_SUBJECT = 'sessions.invalidated';
