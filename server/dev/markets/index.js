import { createDevRouter } from '../createDevRouter.js';
import { seedHistory } from '../simulation/seedHistory.js';
import { startSimulation } from '../simulation/startSimulation.js';
import { createMarket } from './createMarket.js';
import { insertDevTraders } from './devTraders.js';
import { fundPools } from './fundPools.js';
import { MARKET_PROFILES } from './marketProfiles.js';
import { movePrice } from './movePrice.js';

async function openHiddenMarkets({ pool, services }) {
  await pool.query("UPDATE markets SET status = 'open' WHERE status = 'hidden'");
  await services.engine.execute('loadMarkets', {});
  await services.markets.publishMarketsChange();
}

export function createDevMarketsFeature(context) {
  const { config, pool, services } = context;
  const service = {
    createMarket: (listing) => createMarket(context, listing),
    fundPools: (baseAssets) => fundPools(context, baseAssets),
    movePrice: (target) => movePrice(context, target),
  };
  let stopSimulation;

  return {
    service,
    router: createDevRouter()
      .post('/dev/markets', async ({ body = {} }, response) =>
        response.json(await service.createMarket(body)),
      )
      .post('/dev/prices', async ({ body = {} }, response) =>
        response.json(await service.movePrice(body)),
      ),

    async start() {
      // Of several processes on one database, the first one seeds and simulates.
      if (!services.engine.isLeader()) {
        return;
      }
      await insertDevTraders(pool);
      await openHiddenMarkets(context);
      if (config.isMarketSeedEnabled) {
        await service.fundPools([...MARKET_PROFILES.keys()]);
        await seedHistory(context);
      }
      if (config.isSimulationEnabled) {
        stopSimulation = await startSimulation(context);
      }
    },
    stop: () => stopSimulation?.(),
  };
}
