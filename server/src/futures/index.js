import { runTransaction } from '../db/queries.js';
import { startPeriodicTask } from '../jobs/startPeriodicTask.js';
import { LIQUIDATION_MAILS_JOB } from './LiquidationMails.js';
import { createMarkPriceTask } from './markPriceTask.js';
import { createPositionHandlers } from './positionRoutes.js';
import { createPositionService } from './positionService.js';

const MARK_SAMPLE_INTERVAL_MS = 1000;

export function createFuturesFeature(context) {
  const { pool, logger, services } = context;
  const service = createPositionService(context);
  const sampleMarkPrices = createMarkPriceTask(context);
  let stopSampling;

  function enqueueMails({ mails }) {
    return runTransaction(pool, async (client) => {
      for (const mail of mails) {
        await services.mail.enqueueMail(client, mail);
      }
    });
  }

  return {
    service,
    handlers: createPositionHandlers(service),
    jobs: { [LIQUIDATION_MAILS_JOB]: enqueueMails },
    async start() {
      stopSampling = await services.engine.registerLeaderTask(() =>
        startPeriodicTask(logger, MARK_SAMPLE_INTERVAL_MS, sampleMarkPrices),
      );
    },
    stop: () => stopSampling?.(),
  };
}
