import { ZERO } from '@daric/trading-rules/decimal';
import {
  calculateFundingRate,
  calculatePremium,
  getNextFundingTimeMs,
} from '@daric/trading-rules/funding';
import { getMidPrice } from '../engine/matching/offers.js';
import { fundingIntervalTable } from './fundingRepository.js';

// A restart loses at most this many premium samples.
const SAMPLES_PER_SAVE = 60;

/** Returns the interval that ends at the first funding time after `timestamp`. */
export function createFundingInterval(symbol, timestamp) {
  const endsAt = new Date(getNextFundingTimeMs(Date.parse(timestamp))).toISOString();
  return { symbol, endsAt, premiumSum: ZERO, sampleCount: 0, rate: null, markPrice: null };
}

export const hasIntervalEnded = (batch, { endsAt }) => endsAt <= batch.timestamp;

/** Returns the market's unpaid interval. Intervals that ended without positions are skipped. */
export function getFundingInterval(batch, market) {
  const { fundingInterval, positions } = market;
  if (!fundingInterval || (positions.size === 0 && hasIntervalEnded(batch, fundingInterval))) {
    market.fundingInterval = createFundingInterval(market.symbol, batch.timestamp);
  }
  return market.fundingInterval;
}

/** Stores the unpaid interval, so that it is paid even if it ends while the server is down. */
export function saveFundingInterval(batch, market) {
  batch.saveRecord(fundingIntervalTable, getFundingInterval(batch, market));
}

export function samplePremium(batch, market) {
  const { indexPrice } = market.prices;
  const futuresMidPrice = indexPrice && getMidPrice(market);
  if (!futuresMidPrice) {
    return;
  }
  const interval = getFundingInterval(batch, market);
  interval.premiumSum = interval.premiumSum.plus(calculatePremium(futuresMidPrice, indexPrice));
  interval.sampleCount += 1;
  if (market.positions.size > 0 && interval.sampleCount % SAMPLES_PER_SAVE === 0) {
    saveFundingInterval(batch, market);
  }
}

/** Returns the rate that the samples of `interval` give so far. */
export function calculateIntervalRate({ premiumSum, sampleCount }, { maintMarginRate }) {
  const averagePremium = sampleCount > 0 ? premiumSum.div(sampleCount) : ZERO;
  return calculateFundingRate({ averagePremium, maintMarginRate });
}
