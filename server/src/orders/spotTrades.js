import { calculateSpotFee } from '@daric/trading-rules/fees';
import { isProviderParty, recordTrade } from '../engine/matching/trades.js';
import { SYSTEM_ACCOUNT_IDS } from '../ledger/systemAccounts.js';
import { applyFill, recordFill } from './orderLifecycle.js';

function transferBetweenParties({ ledger }, payer, payee, asset, amount) {
  ledger.transferFunds({
    fromAccountId: payer.userId,
    toAccountId: payee.userId,
    asset,
    amount,
    type: 'trade',
    referenceId: payer.id,
    toReferenceId: payee.id,
  });
}

function chargeFee({ ledger }, order, { qty, quoteQty }, isMaker) {
  const { basePrecision } = order.market;
  const fee = calculateSpotFee({ side: order.side, qty, quoteQty, basePrecision, isMaker });
  ledger.transferFunds({
    fromAccountId: order.userId,
    toAccountId: SYSTEM_ACCOUNT_IDS.fees,
    asset: order.feeAsset,
    amount: fee,
    type: 'trade_fee',
    referenceId: order.id,
  });
  return fee;
}

/** Sets the last price, and queues the stop orders that it triggers for `runDueOrders`. */
function updateLastPrice(market, price) {
  market.lastPrice = price;
  for (const order of market.stopOrders.listTriggered(price)) {
    market.stopOrders.delete(order);
    market.triggeredOrders.push(order);
  }
}

export function executeSpotTrade(batch, market, trade) {
  const { maker, taker, fill } = trade;
  const [buyer, seller] = taker.side === 'buy' ? [taker, maker] : [maker, taker];
  const orders = [maker, taker].filter((party) => !isProviderParty(party));

  orders.forEach((order) => applyFill(batch, order, fill));
  transferBetweenParties(batch, buyer, seller, market.quote, fill.quoteQty);
  transferBetweenParties(batch, seller, buyer, market.base, fill.qty);
  for (const order of orders) {
    const isMaker = order === maker;
    recordFill(batch, order, fill, { fee: chargeFee(batch, order, fill, isMaker), isMaker });
  }

  recordTrade(batch, market, trade);
  updateLastPrice(market, fill.price);
  market.flagPoolChange();
}
