import { ApiError } from '../http/ApiError.js';
import { buildPage } from '../http/pagination.js';
import {
  deleteUnexecutedQuotes,
  findExecutedQuote,
  listExecutedQuotes,
} from './convertRepository.js';
import { serializeQuote } from './serializeQuote.js';

// Until it is deleted, a late execution is refused as expired rather than as unknown.
const UNUSED_QUOTE_RETENTION_MS = 60 * 60_000;

export function createConvertService({ pool, clock, services }) {
  return {
    createQuote: (request) => services.engine.execute('createQuote', request),

    executeQuote: (request) => services.engine.execute('executeQuote', request),

    async listConversions({ userId, cursor, limit }) {
      const rows = await listExecutedQuotes(pool, { userId, cursor, limit });
      const page = buildPage(rows, limit, (row) => row.executionId);
      return { ...page, items: page.items.map((quote) => serializeQuote(quote, clock.now())) };
    },

    async getConversion({ userId, quoteId }) {
      const quote = await findExecutedQuote(pool, { userId, quoteId });
      if (!quote) {
        throw new ApiError(404, 'not_found', `id=${quoteId} is not one of your conversions`);
      }
      return serializeQuote(quote, clock.now());
    },

    deleteUnusedQuotes: () =>
      deleteUnexecutedQuotes(pool, new Date(clock.now() - UNUSED_QUOTE_RETENTION_MS)),
  };
}
