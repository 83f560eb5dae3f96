import { randomBytes } from 'node:crypto';
import { placeOrder } from './trading.js';

/** Lists a new spot market without a pool, and funds one buyer and one seller in it. */
export async function createSpotMarketFixture(server, listing) {
  const base = `T${randomBytes(4).toString('hex').toUpperCase()}`;
  const { spotSymbol: symbol, futuresSymbol } = await server.services.devMarkets.createMarket({
    base,
    ...listing,
  });
  const traders = {
    buy: await server.createTestUser({ balances: { USDT: '1000000000' } }),
    sell: await server.createTestUser({ balances: { [base]: '1000000000' } }),
  };

  const placeLimitOrder = (side, price, qty = '1') =>
    placeOrder(traders[side], { symbol, side, price, qty });

  async function executeTrade(price, qty) {
    await placeLimitOrder('sell', price, qty);
    await placeLimitOrder('buy', price, qty);
  }

  return {
    symbol,
    futuresSymbol,
    buyer: traders.buy,
    seller: traders.sell,
    placeLimitOrder,
    executeTrade,
  };
}
