import { Decimal, roundDown, sumDecimals, ZERO } from '@daric/trading-rules/decimal';
import { QUOTE_PRECISION } from '@daric/trading-rules/notional';
import { calculateAssetValue, calculatePortfolioValue } from '@daric/trading-rules/valuation';
import {
  deleteOldSnapshots,
  findPortfolio,
  insertSnapshots,
  listHoldings,
  listSampledSnapshots,
} from './portfolioRepository.js';

/** Every time zone's midnight is a multiple of this interval. */
export const SNAPSHOT_INTERVAL_MINUTES = 15;

const SNAPSHOT_INTERVAL_MS = SNAPSHOT_INTERVAL_MINUTES * 60_000;
const SNAPSHOT_BATCH_SIZE = 500;
const DAY_MS = 24 * 60 * 60_000;
const DAYS_BY_RANGE = { '1d': 1, '1w': 7, '1M': 30, '1y': 365 };
const MAX_CHART_POINTS = 120;

/** A transfer that precedes its market's first trade is valued like the balance that it changed. */
function calculateTransferValue({ asset, amount, price }, tickersBySymbol) {
  return price === null
    ? (calculateAssetValue(asset, amount, tickersBySymbol) ?? ZERO)
    : Decimal(amount).times(price);
}

const sumMagnitudes = (values) => roundDown(sumDecimals(values).abs(), QUOTE_PRECISION).toString();

export function createPortfolioService({ pool, clock, services }) {
  const getTimeDaysAgo = (dayCount) => new Date(clock.now() - dayCount * DAY_MS);

  const getTickersBySymbol = () =>
    Object.fromEntries(services.marketData.listTickers().map((ticker) => [ticker.symbol, ticker]));

  return {
    async getPortfolio(userId, since) {
      const { transfers, ...portfolio } = await findPortfolio(pool, { userId, since });
      const tickersBySymbol = getTickersBySymbol();
      const values = transfers.map((transfer) => calculateTransferValue(transfer, tickersBySymbol));
      return {
        ...portfolio,
        depositedValue: sumMagnitudes(values.filter((value) => value.gt(ZERO))),
        withdrawnValue: sumMagnitudes(values.filter((value) => value.lt(ZERO))),
      };
    },

    listSnapshots: (userId, range) =>
      listSampledSnapshots(pool, {
        userId,
        from: getTimeDaysAgo(DAYS_BY_RANGE[range]),
        to: clock.now(),
        bucketCount: MAX_CHART_POINTS,
      }),

    /** Stores every trader's total value for the current snapshot interval. */
    async takeSnapshots() {
      const takenAt = new Date(
        Math.floor(clock.now() / SNAPSHOT_INTERVAL_MS) * SNAPSHOT_INTERVAL_MS,
      );
      const tickersBySymbol = getTickersBySymbol();
      let holdings = [];
      do {
        const afterUserId = holdings.at(-1)?.userId;
        holdings = await listHoldings(pool, { afterUserId, limit: SNAPSHOT_BATCH_SIZE });
        const snapshots = holdings.map(({ userId, lastEntryId, ...portfolio }) => ({
          userId,
          takenAt,
          lastEntryId,
          value: calculatePortfolioValue(portfolio, tickersBySymbol).totalValue,
        }));
        await insertSnapshots(pool, snapshots);
      } while (holdings.length === SNAPSHOT_BATCH_SIZE);
    },

    pruneSnapshots: () =>
      deleteOldSnapshots(pool, {
        downsampledBefore: getTimeDaysAgo(DAYS_BY_RANGE['1w']),
        expiredBefore: getTimeDaysAgo(DAYS_BY_RANGE['1y']),
      }),
  };
}
