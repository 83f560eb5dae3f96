import { Decimal } from '@daric/trading-rules/decimal';
import { expect, test } from 'vitest';
import { MarkPriceSampler } from '../../src/futures/MarkPriceSampler.js';

function listMarkPrices(indexPrices) {
  const sampler = new MarkPriceSampler();
  return indexPrices.map((indexPrice) => {
    sampler.addSample(indexPrice && Decimal(indexPrice));
    return sampler.markPrice?.toNumber() ?? null;
  });
}

test('a spike of one sample does not move the mark price', () => {
  expect(listMarkPrices([100, 50, 100])).toEqual([100, 100, 100]);
});

test('the mark price follows a move on its second sample', () => {
  expect(listMarkPrices([100, 90, 90])).toEqual([100, 100, 90]);
});

test('a missing index price clears the mark price and the earlier samples', () => {
  expect(listMarkPrices([100, null, 90])).toEqual([100, null, 90]);
});
