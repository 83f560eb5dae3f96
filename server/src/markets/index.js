import { startPeriodicTask } from '../jobs/startPeriodicTask.js';
import { createAssetService } from './assetService.js';
import { createMarketHandlers } from './marketRoutes.js';
import { createMarketService, MARKETS_CHANGED_SUBJECT } from './marketService.js';

// Bounds the staleness of the cache when the message bus loses an invalidation.
const RELOAD_INTERVAL_MS = 30_000;

export function createMarketsFeature(context) {
  const { messageBus, logger } = context;
  const service = { ...createAssetService(context), ...createMarketService(context) };
  let unsubscribe;
  let stopReloading;

  return {
    service,
    handlers: createMarketHandlers(context),
    async start() {
      unsubscribe = messageBus.subscribe(MARKETS_CHANGED_SUBJECT, () =>
        service.reloadMarkets().catch((err) => logger.warn({ err }, 'Market reload failed')),
      );
      await service.reloadMarkets();
      stopReloading = startPeriodicTask(logger, RELOAD_INTERVAL_MS, service.reloadMarkets);
    },
    async stop() {
      unsubscribe();
      await stopReloading();
    },
  };
}
