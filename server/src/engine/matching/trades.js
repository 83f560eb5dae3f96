import { tradeTable } from '../engineRepository.js';

/** Returns the party that stands for the market's liquidity provider, which has no order. */
export const createProviderParty = (market, side) => ({
  id: null,
  userId: market.providerAccountId,
  side,
});

export const isProviderParty = (party) => party.id === null;

/** Adds a trade to the market's public history. */
export function recordTrade(batch, market, { taker, fill }) {
  batch.saveRecord(tradeTable, {
    id: batch.state.allocateSerial('trade'),
    symbol: market.symbol,
    price: fill.price,
    qty: fill.qty,
    quoteQty: fill.quoteQty,
    side: taker.side,
    createdAt: batch.timestamp,
  });
}
