import { BTC_BOOK, createMarket } from '../../../test/marketFixtures';
import { resolveOrderPricing } from '../../components/order-form/orderPricing';
import { planSpotOrder } from './planSpotOrder';

const market = createMarket({ stepSize: '0.00000001' });
const LIMIT_BUY = { side: 'buy', orderType: 'limit', timeInForce: 'gtc', price: '62889' };

function planOrder({ size, available, ...draftChanges }) {
  const draft = { ...LIMIT_BUY, ...draftChanges };
  const pricing = resolveOrderPricing({ market, draft, book: BTC_BOOK, currentPrice: '64000' });
  return planSpotOrder({ market, size, pricing, available });
}

describe('a percentage of the balance', () => {
  const planPercent = (value, options) =>
    planOrder({ size: { unit: 'percent', value }, ...options });

  it('is rounded down to qtyDisplayPrecision', () => {
    expect(planPercent(50, { available: '4800' }).request.qty).toBe('0.03816');
  });

  it('keeps every digit when fewer would break minNotional', () => {
    expect(planPercent(25, { available: '20.08' }).request.qty).toBe('0.00007982');
  });

  it('sells the whole balance at 100%', () => {
    const plan = planPercent(100, { side: 'sell', available: '0.00077922' });

    expect(plan.request.qty).toBe('0.00077922');
  });

  it('spends the whole balance on a market buy at 100%', () => {
    const plan = planPercent(100, { orderType: 'market', available: '99.12345678' });

    expect(plan.request.quoteQty).toBe('99.12345678');
  });

  it('reports no violation while the balance is unknown', () => {
    expect(planPercent(50)).toMatchObject({ violation: null, request: null });
  });
});

describe('a total of exactly minNotional', () => {
  const size = { unit: 'total', value: '5' };

  it('names rounding as the cause when a limit order falls below it', () => {
    expect(planOrder({ size, available: '100' }).violation.code).toBe('rounded_below_min_notional');
  });

  it('is accepted for a market buy', () => {
    expect(planOrder({ size, available: '100', orderType: 'market' }).request.quoteQty).toBe('5');
  });
});

describe('a buy of 3 BTC at a price with 1 BTC on offer', () => {
  it.each([
    { timeInForce: 'gtc', expectedPaidAmount: '192001.5', isPartial: false },
    { timeInForce: 'ioc', expectedPaidAmount: '64000.5', isPartial: true },
    { timeInForce: 'fok', expectedPaidAmount: '192001.5', isPartial: true },
  ])(
    'with timeInForce=$timeInForce is estimated at $expectedPaidAmount',
    ({ timeInForce, expectedPaidAmount, isPartial }) => {
      const size = { unit: 'qty', value: '3' };
      const { estimate } = planOrder({ size, price: '64000.5', timeInForce });

      expect(estimate.paidAmount.toString()).toBe(expectedPaidAmount);
      expect(estimate.execution.isPartial).toBe(isPartial);
    },
  );
});
