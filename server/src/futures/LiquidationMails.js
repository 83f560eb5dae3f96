import { roundHalfUp, countDecimalPlaces, sumDecimals } from '@daric/trading-rules/decimal';
import { calculateAveragePrice } from '@daric/trading-rules/notional';
import { enqueueJob } from '../jobs/enqueueJob.js';

export const LIQUIDATION_MAILS_JOB = 'enqueueLiquidationMails';

const TEMPLATES_BY_SIDE = {
  long: { liquidation: 'futures.longLiquidated', deleveraging: 'futures.longDeleveraged' },
  short: { liquidation: 'futures.shortLiquidated', deleveraging: 'futures.shortDeleveraged' },
};

const buildMail = ({ userId, side, symbol, market }, event, values) => ({
  userId,
  template: TEMPLATES_BY_SIDE[side][event],
  values: { symbol, base: market.base, ...values },
});

function buildDeleveragingMail([position, fills]) {
  const qty = sumDecimals(fills.map((fill) => fill.qty));
  const averagePrice = calculateAveragePrice(sumDecimals(fills.map((fill) => fill.quoteQty)), qty);
  const price = roundHalfUp(averagePrice, countDecimalPlaces(position.market.tickSize));
  return buildMail(position, 'deleveraging', { qty, price });
}

/** Collects one e-mail per affected position into one job, so the batch writes a single row. */
export class LiquidationMails {
  #liquidationMails = [];
  #fillsByDeleveragedPosition = new Map();

  /** Call it before the position is closed. */
  addLiquidation(position) {
    const { qty, margin, liqPrice, liquidationMarkPrice: markPrice } = position;
    this.#liquidationMails.push(
      buildMail(position, 'liquidation', { qty, margin, liqPrice, markPrice }),
    );
  }

  addDeleveraging(position, fill) {
    const fills = this.#fillsByDeleveragedPosition.get(position) ?? [];
    fills.push(fill);
    this.#fillsByDeleveragedPosition.set(position, fills);
  }

  enqueue(db) {
    const deleveragingMails = [...this.#fillsByDeleveragedPosition].map(buildDeleveragingMail);
    return enqueueJob(db, LIQUIDATION_MAILS_JOB, {
      mails: [...this.#liquidationMails, ...deleveragingMails],
    });
  }
}
