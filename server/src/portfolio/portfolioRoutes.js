import { Decimal, sumDecimals } from '@daric/trading-rules/decimal';
import { ApiError } from '../http/ApiError.js';
import { buildList, buildPage } from '../http/pagination.js';
import { listLargestLocks } from './balanceLockRepository.js';
import { findEntry, listEntries } from './historyRepository.js';

const MAX_LISTED_LOCKS = 100;

const STATEMENT_RATE_LIMIT = {
  name: 'statement',
  durationSeconds: 3600,
  perAccount: 10,
  perAddress: 50,
};

export function createPortfolioRoutes({ pool, services }) {
  return {
    getPortfolio: ({ session, query }) =>
      services.portfolio.getPortfolio(session.userId, parseTimestamp('since', query.since)),

    listPortfolioSnapshots: async ({ session, query }) =>
      buildList(await services.portfolio.listSnapshots(session.userId, query.range)),

    async listBalanceLocks({ session: { userId }, params: { asset } }) {
      const { locks, total } = await listLargestLocks(pool, {
        userId,
        asset,
        limit: MAX_LISTED_LOCKS,
      });
      const listedAmount = sumDecimals(locks.map((lock) => lock.amount));
      return { ...buildList(locks), unlistedAmount: Decimal(total).minus(listedAmount).toString() };
    },

    async listLedgerEntries({ session: { userId }, query: { asset, category, cursor, limit } }) {
      return buildPage(await listEntries(pool, { userId, asset, category, cursor, limit }), limit);
    },

    async getLedgerEntry({ session, params }) {
      const entry = await findEntry(pool, { userId: session.userId, entryId: params.id });
      if (!entry) {
        throw new ApiError(404, 'not_found', `id=${params.id} is not one of your ledger entries`);
      }
      return entry;
    },

    async sendStatement({ session: { userId }, body, ip }) {
      await services.rateLimits.consumeRateLimit(STATEMENT_RATE_LIMIT, {
        account: userId,
        address: ip,
      });
      return services.portfolio.sendStatement({
        userId,
        from: parseTimestamp('from', body.from),
        to: parseTimestamp('to', body.to),
      });
    },
  };
}

/** The `date-time` format admits values that Date cannot represent, such as a leap second. */
function parseTimestamp(name, text) {
  const date = new Date(text);
  if (Number.isNaN(date.getTime())) {
    throw new ApiError(400, 'invalid_request', `${name}=${text} is not a supported timestamp`);
  }
  return date;
}
