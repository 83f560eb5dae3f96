import { ZERO } from '@daric/trading-rules/decimal';
import { calculateFundingPayment } from '@daric/trading-rules/funding';
import {
  calculateIntervalRate,
  createFundingInterval,
  getFundingInterval,
  hasIntervalEnded,
  saveFundingInterval,
} from './fundingIntervals.js';
import { adjustMargin } from './positionLifecycle.js';
import { settleWithAccount, settleWithInsuranceFund } from './settlement.js';

/** Moves a positive `payment` into the position's margin, and a negative one out of it. */
function applyPayment(batch, position, payment) {
  const entry = { amount: payment, type: 'funding', referenceId: position.id };
  position.funding = position.funding.plus(payment);
  if (payment.gt(ZERO)) {
    settleWithAccount(batch, position.userId, entry);
    adjustMargin(batch, position, payment);
  } else {
    adjustMargin(batch, position, payment);
    settleWithAccount(batch, position.userId, entry);
  }
}

function payInterval(batch, market, interval) {
  interval.rate = calculateIntervalRate(interval, market);
  interval.markPrice = market.prices.markPrice;
  let surplus = ZERO;
  for (const side of ['long', 'short']) {
    for (const position of market.positions.listSide(side)) {
      const payment = calculateFundingPayment(position, interval);
      applyPayment(batch, position, payment);
      surplus = surplus.minus(payment);
    }
  }
  settleWithInsuranceFund(batch, market, { amount: surplus, type: 'funding' });
}

/** Pays each interval that has ended. The payments and the next interval commit together. */
export function payDueFunding(batch, market) {
  while (hasIntervalEnded(batch, getFundingInterval(batch, market))) {
    const interval = market.fundingInterval;
    payInterval(batch, market, interval);
    saveFundingInterval(batch, market);
    market.fundingInterval = createFundingInterval(market.symbol, interval.endsAt);
    saveFundingInterval(batch, market);
  }
}
