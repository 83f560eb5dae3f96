import { Decimal, roundUp, sumDecimals } from '@daric/trading-rules/decimal';
import { SYSTEM_ACCOUNT_IDS } from '../../src/ledger/systemAccounts.js';
import { creditAccount } from '../creditAccount.js';
import { MARKET_PROFILES } from './marketProfiles.js';

// Fractions of the pool's amounts.
const MARKET_MAKER_BASE_SHARE = '0.1';
const MARKET_MAKER_QUOTE_SHARE = '0.3';
const INSURANCE_FUND_SHARE = '0.001';

function calculateAllocation(profile) {
  const baseAmount = roundUp(Decimal(profile.poolValue).div(profile.initialPrice), 0);
  const poolQuote = roundUp(baseAmount.times(profile.initialPrice), 0);
  return {
    profile,
    baseAmount,
    poolQuote,
    marketMakerBase: baseAmount.times(MARKET_MAKER_BASE_SHARE),
    marketMakerQuote: poolQuote.times(MARKET_MAKER_QUOTE_SHARE),
    insuranceQuote: poolQuote.times(INSURANCE_FUND_SHARE),
  };
}

/** Funds each missing pool of `baseAssets`, with its share of the market maker and insurance fund. */
export async function fundPools(context, baseAssets) {
  const { engine } = context.services;
  const fundedSymbols = (await engine.execute('listPools', {})).map(({ symbol }) => symbol);
  const allocations = baseAssets
    .map((base) => MARKET_PROFILES.get(base))
    .filter(({ spotSymbol }) => !fundedSymbols.includes(spotSymbol))
    .map(calculateAllocation);
  if (allocations.length === 0) {
    return;
  }

  const sumField = (field) => sumDecimals(allocations.map((allocation) => allocation[field]));
  await creditAccount(context, SYSTEM_ACCOUNT_IDS.operator, {
    USDT: sumDecimals(['poolQuote', 'marketMakerQuote', 'insuranceQuote'].map(sumField)),
    ...Object.fromEntries(
      allocations.map(({ profile, baseAmount, marketMakerBase }) => [
        profile.base,
        baseAmount.plus(marketMakerBase),
      ]),
    ),
  });

  const allocateFunds = (destination, asset, amount) =>
    engine.execute('allocateFunds', { destination, asset, amount: amount.toString() });
  await Promise.all([
    allocateFunds('futuresMarketMaker', 'USDT', sumField('marketMakerQuote')),
    allocateFunds('insuranceFund', 'USDT', sumField('insuranceQuote')),
    ...allocations.flatMap(({ profile, baseAmount, marketMakerBase }) => [
      allocateFunds('futuresMarketMaker', profile.base, marketMakerBase),
      engine.execute('fundPool', {
        symbol: profile.spotSymbol,
        baseAmount: baseAmount.toString(),
        initialPrice: profile.initialPrice,
        gridSpacing: String(profile.gridSpacing),
      }),
    ]),
  ]);
  await context.services.marketData.reloadMarketData([]);
}
