import { sumDecimals } from '@daric/trading-rules/decimal';
import { startPeriodicTask } from '../../src/jobs/startPeriodicTask.js';
import { creditAccount } from '../creditAccount.js';
import { DEV_TRADER_IDS } from '../markets/devTraders.js';
import { listFundedProfiles } from '../markets/marketProfiles.js';
import { createRandom } from './createRandom.js';
import { MarketSimulator } from './MarketSimulator.js';
import { calculateDeposit } from './SimulatedTrader.js';

const STEP_INTERVAL_MS = 500;
const WARM_UP_MARKETS_PER_STEP = 20;
const WARM_UP_TRADE_COUNT = 6;

// Each order adds rows to the database, so these mean intervals between orders bound its growth.
const WATCHED_ORDER_INTERVAL_MS = 1800;
const TOP_RANK_ORDER_INTERVALS_MS = { spot: 8000, futures: 30_000 };

function getMeanOrderIntervalMs({ market, profile }, watchedSymbols) {
  const rankIntervalMs = TOP_RANK_ORDER_INTERVALS_MS[market.kind] * profile.rank ** 0.85;
  return watchedSymbols.includes(market.symbol)
    ? Math.min(WATCHED_ORDER_INTERVAL_MS * watchedSymbols.length, rankIntervalMs)
    : rankIntervalMs;
}

async function resetTrader(context, userId, profiles) {
  const deposits = profiles.map((profile) => ({
    base: profile.base,
    ...calculateDeposit(profile),
  }));
  await context.services.engine.execute('cancelAllOrders', { userId });
  await creditAccount(context, userId, {
    USDT: sumDecimals(deposits.map(({ quoteAmount }) => quoteAmount)),
    ...Object.fromEntries(deposits.map(({ base, baseAmount }) => [base, baseAmount])),
  });
}

/** Starts simulated trading in each catalog market with a pool. Resolves with its stop function. */
export async function startSimulation(context) {
  const { logger, services } = context;
  const profiles = await listFundedProfiles(context);
  await resetTrader(context, DEV_TRADER_IDS.simulatedMaker, profiles);
  await resetTrader(context, DEV_TRADER_IDS.simulatedTaker, profiles);

  const random = createRandom('schedule');
  const activeSimulators = [];
  const pendingSimulators = profiles.flatMap((profile) =>
    services.markets
      .listMarkets()
      .filter(({ base }) => base === profile.base)
      .map((market) => new MarketSimulator(context, market, profile)),
  );

  async function runSimulationStep() {
    const watchedSymbols = services.realtime.listWatchedSymbols();

    async function advanceMarket(simulator, tradeCount) {
      const isWatched = watchedSymbols.includes(simulator.market.symbol);
      await Promise.all(Array.from({ length: tradeCount }, () => simulator.placeTakerOrder()));
      if (tradeCount > 0 || isWatched) {
        await simulator.refreshQuotes({ isDense: isWatched });
      }
    }

    const sampleTradeCount = (simulator) =>
      random.sampleUniform() < STEP_INTERVAL_MS / getMeanOrderIntervalMs(simulator, watchedSymbols)
        ? 1
        : 0;
    const newSimulators = pendingSimulators.splice(0, WARM_UP_MARKETS_PER_STEP);
    const runs = [
      ...activeSimulators.map((simulator) => advanceMarket(simulator, sampleTradeCount(simulator))),
      ...newSimulators.map((simulator) => advanceMarket(simulator, WARM_UP_TRADE_COUNT)),
    ];
    activeSimulators.push(...newSimulators);
    await Promise.all(runs);
  }

  return startPeriodicTask(logger, STEP_INTERVAL_MS, runSimulationStep);
}
