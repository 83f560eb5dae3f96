import { Decimal } from '@daric/trading-rules/decimal';
import { calculateSpotFee } from '@daric/trading-rules/fees';
import { estimateFill } from '@daric/trading-rules/fillEstimate';
import { calculateFundingPayment, calculateFundingRate } from '@daric/trading-rules/funding';
import { calculateLiquidationPrice } from '@daric/trading-rules/liquidation';
import {
  calculateMarginRatio,
  calculateMaxOpeningQty,
  calculateOpeningCost,
  estimatePosition,
} from '@daric/trading-rules/margin';
import { calculateAffordableQty, calculateNotional } from '@daric/trading-rules/notional';
import { calculateProtectionPrice } from '@daric/trading-rules/orders';
import { calculateClosedShare } from '@daric/trading-rules/positions';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

const MARKET = { tickSize: '0.1', stepSize: '0.00001', maintMarginRate: '0.0025' };

const toJson = (value) => JSON.parse(JSON.stringify(value));

describe('spot', () => {
  test('100 USDT at 64000.5 affords 0.00156 for 99.84078', () => {
    const qty = calculateAffordableQty({ ...MARKET, amount: '100', price: '64000.5' });

    expect(toJson([qty, calculateNotional('64000.5', qty)])).toEqual(['0.00156', '99.84078']);
  });

  test("a fee rounds up to the received asset's precision", () => {
    expect(toJson(calculateSpotFee({ side: 'buy', qty: '10.1', basePrecision: 2 }))).toBe('0.02');
  });

  test.each([
    ['buy', '102.1'],
    ['sell', '98.1'],
  ])('the protection price of a %s rounds toward the best price', (side, expected) => {
    expect(toJson(calculateProtectionPrice({ ...MARKET, side, bestPrice: '100.1' }))).toBe(
      expected,
    );
  });
});

describe('estimateFill', () => {
  const order = {
    ...MARKET,
    side: 'buy',
    levels: [
      ['100', '1'],
      ['102', '1'],
    ],
  };

  test('averages the levels that the order takes', () => {
    expect(toJson(estimateFill({ ...order, qty: '2' }))).toEqual({
      qty: '2',
      quoteQty: '202',
      averagePrice: '101',
      priceImpact: '0.01',
      isComplete: true,
    });
  });

  test('stops at the limit price', () => {
    expect(toJson(estimateFill({ ...order, qty: '2', limitPrice: '101' }))).toMatchObject({
      qty: '1',
      isComplete: false,
    });
  });

  test('spends a quoteQty exactly', () => {
    expect(toJson(estimateFill({ ...order, quoteQty: '150' }))).toMatchObject({
      qty: '1.49019',
      quoteQty: '150',
    });
  });
});

describe('futures', () => {
  test.each([
    ['long', '55017.6'],
    ['short', '72983.4'],
  ])('the liquidation price of a %s rounds toward entry', (side, expected) => {
    const position = estimatePosition({ side, price: '64000.5', qty: '1', leverage: 7 });

    expect(toJson(calculateLiquidationPrice(position, MARKET))).toBe(expected);
  });

  test.each([
    ['64000', '0.05'],
    ['61000', '0.8'],
    ['60960', '1'],
    ['50000', '1'],
  ])('the margin ratio of a 20x long from 64000 at mark %s is %s', (markPrice, expected) => {
    const position = estimatePosition({ side: 'long', price: '64000', qty: '1', leverage: 20 });

    expect(toJson(calculateMarginRatio(position, markPrice, MARKET))).toBe(expected);
  });

  test('a partial close rounds its shares down', () => {
    const share = calculateClosedShare(
      { side: 'long', qty: '3', entryValue: '200', margin: '20' },
      '1',
    );

    expect(toJson(share)).toMatchObject({ entryValue: '66.66666666', margin: '6.66666666' });
  });

  test('the margin and fee of the maximum qty always fit the balance', () => {
    const unitCount = fc.integer({ min: 1, max: 2 ** 31 - 1 });
    const property = fc.property(
      unitCount,
      unitCount,
      fc.integer({ min: 1, max: 200 }),
      (balanceUnits, priceUnits, leverage) => {
        const available = Decimal(balanceUnits).div(1e8);
        const price = Decimal(priceUnits).div(1e9);
        const qty = calculateMaxOpeningQty({ available, price, leverage, stepSize: '0.00000001' });

        expect(calculateOpeningCost({ price, qty, leverage }).total.lte(available)).toBe(true);
      },
    );

    fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});

describe('funding', () => {
  test.each([
    ['0.0006', '0.0001'],
    ['0.001', '0.0005'],
    ['-0.001', '-0.0005'],
    ['0.05', '0.001875'],
  ])('an average premium of %s gives the rate %s', (averagePremium, expected) => {
    expect(toJson(calculateFundingRate({ ...MARKET, averagePremium }))).toBe(expected);
  });

  test.each([
    ['long', '-0.00001235'],
    ['short', '0.00001234'],
  ])("the payment of a %s rounds in the exchange's favour", (side, expected) => {
    const position = { side, qty: '1', margin: '1' };

    expect(
      toJson(calculateFundingPayment(position, { markPrice: '0.12345', rate: '0.0001' })),
    ).toBe(expected);
  });
});
