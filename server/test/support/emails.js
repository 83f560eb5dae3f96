import { setTimeout } from 'node:timers/promises';

const TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 25;
const CODE_PATTERN = /\b\d{6}\b/;

// Playwright imports this module too, so it cannot use Vitest's `waitUntil`.
async function waitForMatchingEmail({ services }, recipient, isMatch) {
  const timeoutSignal = AbortSignal.timeout(TIMEOUT_MS);
  while (!timeoutSignal.aborted) {
    const email = services.devInbox.listEmails(recipient).find(isMatch);
    if (email) {
      return email;
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`recipient=${recipient} got no matching e-mail within timeoutMs=${TIMEOUT_MS}`);
}

/** Resolves with the newest e-mail to `recipient` whose subject matches. */
export const waitForEmail = (server, recipient, subjectPattern = /./) =>
  waitForMatchingEmail(server, recipient, ({ subject }) => subjectPattern.test(subject));

/** Calls `requestCode`, and resolves with its `result` and the `code` that it caused to be sent. */
export async function readEmailCode(server, recipient, requestCode) {
  const earlierEmails = server.services.devInbox.listEmails(recipient);
  const result = await requestCode();
  const { subject } = await waitForMatchingEmail(
    server,
    recipient,
    (email) => !earlierEmails.includes(email) && CODE_PATTERN.test(email.subject),
  );
  return { code: subject.match(CODE_PATTERN)[0], result };
}
