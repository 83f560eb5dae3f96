import * as emails from '../../server/test/support/emails.js';

// The server's test helpers, for the `server` fixture.

export const waitForEmail = (server, recipient, subjectPattern) =>
  emails.waitForEmail(server.context, recipient, subjectPattern);

export const readEmailCode = (server, recipient, requestCode) =>
  emails.readEmailCode(server.context, recipient, requestCode);
