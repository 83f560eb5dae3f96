import { MARK_PRICES_SUBJECT } from '../engine/subjects.js';
import { RESYNC_SUBJECT } from '../messaging/resync.js';
import { createMarketDataHandlers } from './marketDataRoutes.js';
import { createMarketDataService } from './marketDataService.js';
import { startMarketDataPublisher } from './publisher.js';
import { TICKER_UPDATE_SUBJECT } from './subjects.js';

export function createMarketDataFeature(context) {
  const { logger, messageBus, services } = context;
  const service = createMarketDataService(context);
  let stopFunctions = [];

  function handleResync() {
    services.markets
      .waitForReload()
      .then(() => service.reloadMarketData())
      .catch((err) => logger.warn({ err }, 'Market data reload failed'));
  }

  return {
    service,
    handlers: createMarketDataHandlers(context),
    async start() {
      stopFunctions = [
        messageBus.subscribe(TICKER_UPDATE_SUBJECT, service.applyTickerUpdate),
        messageBus.subscribe(MARK_PRICES_SUBJECT, (markPrices) =>
          service.applyTickerUpdate({ markPrices }),
        ),
        messageBus.subscribe(RESYNC_SUBJECT, handleResync),
        await services.engine.registerLeaderTask(() => startMarketDataPublisher(context)),
      ];
      await service.reloadMarketData();
    },
    stop: () => Promise.all(stopFunctions.map((stop) => stop())),
  };
}
