import { getMax, getMin, ZERO } from '@daric/trading-rules/decimal';

// Above this share of a level, moving a pool while its quotes are live is profitable.
const MAX_QUOTED_LEVEL_SHARE = '0.25';

// A quote is free, so without this limit one trader could reserve a pool's capacity indefinitely.
export const LARGE_QUOTE_LIMIT = { maxUnexecutedCount: 6, windowMs: 10 * 60_000 };

/**
 * Returns `maxUsdtAmount`, the most that the trader can be quoted on the pools of `markets`, and
 * `largeQuoteThreshold`, which is half of the capacity that other traders' quotes leave free.
 * @param {import('./QuoteBatch.js').QuoteBatch} quotes
 */
export function calculateQuoteCapacity(markets, quotes, { userId, now }) {
  const freeAmounts = markets.map(({ base, pool }) =>
    pool
      .getLevelValue()
      .times(MAX_QUOTED_LEVEL_SHARE)
      .minus(quotes.sumLiveQuotes({ asset: base, excludedUserId: userId, now })),
  );
  const freeAmount = getMax(freeAmounts.reduce(getMin), ZERO);
  const largeQuoteThreshold = freeAmount.div(2);
  const isLargeQuoteAllowed =
    quotes.countUnexecutedLargeQuotes(userId) < LARGE_QUOTE_LIMIT.maxUnexecutedCount;
  return {
    maxUsdtAmount: isLargeQuoteAllowed ? freeAmount : largeQuoteThreshold,
    largeQuoteThreshold,
  };
}
