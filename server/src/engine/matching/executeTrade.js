import { executeFuturesTrade } from '../../futures/futuresTrades.js';
import { executeSpotTrade } from '../../orders/spotTrades.js';

/**
 * Settles one fill between two parties, each an order or a liquidity provider.
 * @param {{ maker: object, taker: object, fill: object }} trade
 */
export function executeTrade(batch, market, trade) {
  if (market.kind === 'spot') {
    executeSpotTrade(batch, market, trade);
  } else {
    executeFuturesTrade(batch, market, trade);
  }
}
