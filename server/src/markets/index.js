import { MARKET_STATUS_SUBJECT } from '../engine/subjects.js';
import { startPeriodicTask } from '../jobs/startPeriodicTask.js';
import { RESYNC_SUBJECT } from '../messaging/resync.js';
import { createAssetService } from './assetService.js';
import { createMarketHandlers } from './marketRoutes.js';
import { createMarketService, MARKETS_CHANGED_SUBJECT } from './marketService.js';

// Bounds the staleness of the cache when the message bus loses an invalidation.
const RELOAD_INTERVAL_MS = 30_000;

export function createMarketsFeature(context) {
  const { messageBus, logger } = context;
  const service = { ...createAssetService(context), ...createMarketService(context) };
  let stopFunctions = [];

  function handleMarketsChange() {
    service.reloadMarkets().catch((err) => logger.warn({ err }, 'Market reload failed'));
  }

  return {
    service,
    handlers: createMarketHandlers(context),
    async start() {
      stopFunctions = [
        messageBus.subscribe(MARKETS_CHANGED_SUBJECT, handleMarketsChange),
        messageBus.subscribe(MARKET_STATUS_SUBJECT, handleMarketsChange),
        messageBus.subscribe(RESYNC_SUBJECT, handleMarketsChange),
        startPeriodicTask(logger, RELOAD_INTERVAL_MS, service.reloadMarkets),
      ];
      await service.reloadMarkets();
    },
    stop: () => Promise.all(stopFunctions.map((stop) => stop())),
  };
}
