import { calculatePortfolioValue, calculateValueChange } from '@daric/trading-rules/valuation';
import { describe, expect, test } from 'vitest';

const createBalance = (asset, available, locked = '0') => ({ asset, available, locked });

describe('calculatePortfolioValue', () => {
  const leveragedPortfolio = {
    balances: [createBalance('USDT', '68', '32')],
    positions: [{ symbol: 'BTCUSDT', side: 'long', qty: '0.01', entryValue: '640', margin: '32' }],
  };

  test('values available and locked amounts at the last spot price', () => {
    const balances = [createBalance('USDT', '10', '5'), createBalance('BTC', '0.1', '0.4')];
    const { totalValue } = calculatePortfolioValue(
      { balances, positions: [] },
      { 'BTC-USDT': { lastPrice: '64000' } },
    );
    expect(totalValue.toString()).toBe('32015');
  });

  test('adds unrealised PnL at the mark price', () => {
    const tickers = { BTCUSDT: { markPrice: '65000', lastPrice: '70000' } };
    expect(calculatePortfolioValue(leveragedPortfolio, tickers).totalValue.toString()).toBe('110');
  });

  test("limits a position's loss to its margin", () => {
    const tickers = { BTCUSDT: { markPrice: '30000' } };
    expect(calculatePortfolioValue(leveragedPortfolio, tickers).totalValue.toString()).toBe('68');
  });

  test('omits and names an asset without a price', () => {
    const balances = [createBalance('USDT', '10'), createBalance('ADA', '500')];
    const valuation = calculatePortfolioValue(
      { balances, positions: [] },
      { 'ADA-USDT': { lastPrice: null } },
    );
    expect(valuation.totalValue.toString()).toBe('10');
    expect(valuation.unpricedAssets).toEqual(['ADA']);
  });
});

describe('calculateValueChange', () => {
  test.each([
    ['a price rise', '110', '100', '0', '0', '10', '10'],
    ['a deposit', '600', '100', '500', '0', '0', '0'],
    ['a withdrawal', '40', '100', '0', '60', '0', '0'],
    ['a loss after a first deposit', '190', '0', '200', '0', '-10', '-5'],
  ])('%s', (title, totalValue, openingValue, depositedValue, withdrawnValue, amount, percent) => {
    const change = calculateValueChange(totalValue, {
      openingValue,
      depositedValue,
      withdrawnValue,
    });
    expect([change.amount.toString(), change.percent.toString()]).toEqual([amount, percent]);
  });

  test('has no percentage without capital', () => {
    const flows = { openingValue: '0', depositedValue: '0', withdrawnValue: '0' };
    expect(calculateValueChange('0', flows).percent).toBeNull();
  });
});
