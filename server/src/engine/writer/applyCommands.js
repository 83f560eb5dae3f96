import { ApiError } from '../../http/ApiError.js';

/**
 * @typedef {object} Command
 * @property {(payload: object) => string[]} [listAccountIds] The accounts whose balances `apply`
 *   reads. Defaults to `payload.userId`.
 * @property {(db: object, payloads: object[]) => Promise<any>} [prefetch] Runs once per batch for
 *   all commands that share this function. They share its result too, and may update it.
 * @property {(batch: object, payload: object, prefetched: any) => any} apply Returns the reply.
 *   It refuses by throwing an `ApiError` before it has changed anything.
 */

const listAccountIds = ({ command, payload }) =>
  command.listAccountIds?.(payload) ?? payload.userId ?? [];

async function runPrefetches(db, requests) {
  const prefetches = new Set(requests.flatMap(({ command }) => command.prefetch ?? []));
  const entries = [...prefetches].map(async (prefetch) => {
    const payloads = requests
      .filter(({ command }) => command.prefetch === prefetch)
      .map(({ payload }) => payload);
    return [prefetch, await prefetch(db, payloads)];
  });
  return new Map(await Promise.all(entries));
}

/**
 * Applies `requests` to `batch` in order, and returns `{ reply }` or `{ refusal }` for each.
 * Any other error may leave the state half changed, so it fails the whole batch.
 */
export async function applyCommands(batch, requests) {
  const [, prefetchResults] = await Promise.all([
    batch.lockAccounts(requests.flatMap(listAccountIds)),
    runPrefetches(batch.transaction, requests),
  ]);

  const outcomes = [];
  for (const { command, payload } of requests) {
    const initialChangeCount = batch.changeCount;
    try {
      const prefetched = prefetchResults.get(command.prefetch);
      outcomes.push({ reply: await command.apply(batch, payload, prefetched) });
    } catch (error) {
      if (!(error instanceof ApiError) || batch.changeCount !== initialChangeCount) {
        throw error;
      }
      outcomes.push({ refusal: error });
    }
  }
  return outcomes;
}
