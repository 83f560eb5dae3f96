import { readFileSync } from 'node:fs';

// In rank order.
const INITIAL_PRICES = JSON.parse(
  readFileSync(new URL('initialPrices.json', import.meta.url), 'utf8'),
);

const MAJOR_ASSETS = ['BTC', 'ETH'];
const STABLECOINS = ['USDC', 'DAI'];
const DAILY_VOLATILITIES = { BTC: 0.02, ETH: 0.018, PAXG: 0.008, USDC: 0.003, DAI: 0.003 };
const DEFAULT_DAILY_VOLATILITY = 0.03;

function buildProfile([base, initialPrice], index) {
  const rank = index + 1;
  const isMajor = MAJOR_ASSETS.includes(base);
  return {
    base,
    rank,
    spotSymbol: `${base}-USDT`,
    initialPrice,
    gridSpacing: isMajor ? 0.0002 : 0.0005,
    // In USDT: from 1 billion at rank 3 to 100 million at rank 99.
    poolValue: isMajor ? 2.5e9 : Math.ceil(1000 * (3 / rank) ** 0.66) * 1e6,
    dailyVolatility: DAILY_VOLATILITIES[base] ?? DEFAULT_DAILY_VOLATILITY,
    isStablecoin: STABLECOINS.includes(base),
  };
}

/** The pool and simulation parameters of each catalog asset, by symbol. */
export const MARKET_PROFILES = new Map(
  Object.entries(INITIAL_PRICES)
    .map(buildProfile)
    .map((profile) => [profile.base, profile]),
);

/** Returns the USDT per minute that moves the pool's price by one standard deviation. */
export function getMinuteVolume({ poolValue, dailyVolatility }) {
  return ((poolValue / 2) * dailyVolatility) / Math.sqrt(24 * 60);
}

/** Lists the profiles of the catalog assets that have a pool, each with the pool's `price`. */
export async function listFundedProfiles({ services }) {
  const pools = await services.engine.execute('listPools', {});
  return [...MARKET_PROFILES.values()].flatMap((profile) => {
    const pool = pools.find(({ symbol }) => symbol === profile.spotSymbol);
    return pool ? [{ ...profile, price: Number(pool.price) }] : [];
  });
}
