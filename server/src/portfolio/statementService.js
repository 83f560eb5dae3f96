import { ApiError } from '../http/ApiError.js';
import {
  countEntriesInRange,
  findLastEntryId,
  listBalancesAtEntry,
  listEntriesInRange,
} from './historyRepository.js';
import { formatStatementEntries, formatStatementHead } from './statementCsv.js';

export const MAX_STATEMENT_ENTRIES = 50_000;

// Formatting one page at a time keeps the event loop, which the engine shares, responsive.
const PAGE_SIZE = 500;

export function createStatementService({ pool, clock, services }) {
  async function formatEntries({ userId, afterId, lastId }) {
    let csv = '';
    let entries = [];
    do {
      const cursor = entries.at(-1)?.id ?? afterId;
      entries = await listEntriesInRange(pool, {
        userId,
        afterId: cursor,
        lastId,
        limit: PAGE_SIZE,
      });
      csv += formatStatementEntries(entries);
    } while (entries.length === PAGE_SIZE);
    return csv;
  }

  return {
    /** The period becomes a range of entry ids, so adjacent statements never share or skip an entry. */
    async sendStatement({ userId, from, to }) {
      const now = clock.now();
      if (from >= to || from > now) {
        const detail = `from=${from.toISOString()} must precede to=${to.toISOString()} and the current time`;
        throw new ApiError(422, 'invalid_period', detail);
      }
      const afterId = await findLastEntryId(pool, { userId, time: from });
      const lastId = await findLastEntryId(pool, { userId, time: to });
      const range = { userId, afterId, lastId };
      const entryCount = await countEntriesInRange(pool, {
        ...range,
        limit: MAX_STATEMENT_ENTRIES + 1,
      });
      if (entryCount > MAX_STATEMENT_ENTRIES) {
        const detail = `The period has more than maxEntryCount=${MAX_STATEMENT_ENTRIES} entries`;
        throw new ApiError(413, 'statement_too_large', detail);
      }

      const openingBalances = await listBalancesAtEntry(pool, { userId, entryId: afterId });
      const content = formatStatementHead(openingBalances, from) + (await formatEntries(range));
      await services.mail.enqueueMail(pool, {
        userId,
        template: 'portfolio.statement',
        values: { from, to: to < now ? to : now },
        attachments: [{ filename: 'daric-statement.csv', contentType: 'text/csv', content }],
      });
      return { entryCount };
    },
  };
}
