import { sumDecimals } from '@daric/trading-rules/decimal';
import { listQuotesForBatch, saveQuotes, sumLiveQuotesByAsset } from './convertRepository.js';
import { LARGE_QUOTE_LIMIT } from './quoteCapacity.js';

export const isQuoteLive = (quote, now) =>
  quote.status === 'quoted' && Date.parse(quote.expiresAt) > now.getTime();

/** The quotes that one engine batch can read and change. Later commands see earlier changes. */
export class QuoteBatch {
  #quotesById = new Map();
  #openQuotesById = new Map();
  #outsideAmountsByAsset;
  #changedQuotesById = new Map();

  /** @param {object[]} outsideAmounts The live quotes of traders without a command in the batch. */
  constructor(quotes, outsideAmounts) {
    quotes.forEach((quote) => this.#indexQuote(quote));
    this.#outsideAmountsByAsset = new Map(outsideAmounts.map((row) => [row.asset, row.usdtAmount]));
  }

  static async load(db, payloads, now) {
    const userIds = [...new Set(payloads.map((payload) => payload.userId))];
    const quoteIds = payloads.flatMap((payload) => payload.quoteId ?? []);
    const largeSince = new Date(now - LARGE_QUOTE_LIMIT.windowMs);
    const quotes = await listQuotesForBatch(db, { userIds, quoteIds, now, largeSince });
    return new QuoteBatch(
      quotes.filter((quote) => userIds.includes(quote.userId)),
      await sumLiveQuotesByAsset(db, { excludedUserIds: userIds, now }),
    );
  }

  findQuote({ userId, quoteId }) {
    const quote = this.#quotesById.get(quoteId);
    return quote?.userId === userId ? quote : undefined;
  }

  findLiveQuote(userId, now) {
    return this.#listLiveQuotes(now).find((quote) => quote.userId === userId);
  }

  /** Sums the USDT amounts of the live quotes on the pool of `asset`, except that of `excludedUserId`. */
  sumLiveQuotes({ asset, excludedUserId, now }) {
    const amounts = this.#listLiveQuotes(now)
      .filter((quote) => quote.userId !== excludedUserId)
      .filter((quote) => quote.fromAsset === asset || quote.toAsset === asset)
      .map((quote) => quote.usdtAmount);
    return sumDecimals(amounts).plus(this.#outsideAmountsByAsset.get(asset) ?? 0);
  }

  /** Counts the trader's unexecuted large quotes within `LARGE_QUOTE_LIMIT.windowMs`. */
  countUnexecutedLargeQuotes(userId) {
    return [...this.#quotesById.values()].filter(
      (quote) => quote.userId === userId && quote.isLarge && quote.status !== 'executed',
    ).length;
  }

  /** Adds or replaces `quote`. All changes are written in one statement when `batch` commits. */
  saveQuote(batch, quote) {
    if (this.#changedQuotesById.size === 0) {
      batch.addWrite((db) => saveQuotes(db, [...this.#changedQuotesById.values()]));
    }
    this.#indexQuote(quote);
    this.#changedQuotesById.set(quote.id, quote);
  }

  #indexQuote(quote) {
    this.#quotesById.set(quote.id, quote);
    if (quote.status === 'quoted') {
      this.#openQuotesById.set(quote.id, quote);
    } else {
      this.#openQuotesById.delete(quote.id);
    }
  }

  #listLiveQuotes(now) {
    return [...this.#openQuotesById.values()].filter((quote) => isQuoteLive(quote, now));
  }
}
