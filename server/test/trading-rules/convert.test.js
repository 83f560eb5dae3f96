import { calculateRateDeviationPct, getUnitPrice } from '@daric/trading-rules/convert';
import { expect, test } from 'vitest';

test.each([
  ['250', 'USDT', '404.269081', 'XRP', '1 XRP = 0.6184 USDT'],
  ['100', 'XRP', '61.8', 'USDT', '1 XRP = 0.618 USDT'],
  ['2', 'ETH', '0.1', 'BTC', '1 BTC = 20 ETH'],
  ['0.1', 'BTC', '2', 'ETH', '1 BTC = 20 ETH'],
  ['12', 'USDT', '100000000', 'ELON', '1 ELON = 0.00000012 USDT'],
])(
  'getUnitPrice expresses %s %s for %s %s as %s',
  (fromAmount, fromAsset, toAmount, toAsset, expected) => {
    const { baseAsset, price, quoteAsset } = getUnitPrice({
      fromAmount,
      fromAsset,
      toAmount,
      toAsset,
    });
    expect(`1 ${baseAsset} = ${price} ${quoteAsset}`).toBe(expected);
  },
);

test('calculateRateDeviationPct is negative for a rate below the market rate', () => {
  expect(calculateRateDeviationPct({ rate: '1.98', marketRate: '2' }).toString()).toBe('-1');
});
