import { Decimal } from '@daric/trading-rules/decimal';
import { createPool } from '../../src/db/pool.js';
import { ApiError } from '../../src/http/ApiError.js';
import { startPeriodicTask } from '../../src/jobs/startPeriodicTask.js';
import { getAddressFormat, parseAddress } from '../../src/wallet/addresses/parseAddress.js';
import { getAvailableNetwork } from '../../src/wallet/networkAvailability.js';
import { createDevRouter } from '../createDevRouter.js';
import { createFakeGateway, createFakeTxHash } from './createFakeGateway.js';
import { FAKE_NETWORKS } from './fakeAddresses.js';
import {
  createFakeChainTables,
  mineConfirmationStep,
  mineTransaction,
} from './fakeChainRepository.js';

const MINING_INTERVAL_MS = 600;
const CONFIRMATION_STEP_COUNT = 4;
const AMOUNT_PATTERN = /^\d{1,18}(\.\d{1,18})?$/;

function createDevChainFeature(context) {
  const { pool, logger } = context;
  let stopMining;

  function startMining() {
    stopMining = startPeriodicTask(logger, MINING_INTERVAL_MS, () =>
      mineConfirmationStep(pool, CONFIRMATION_STEP_COUNT),
    );
  }

  async function sendDeposit({ asset, network, address, memo, amount } = {}) {
    if (!AMOUNT_PATTERN.test(amount) || Decimal(amount).eq(0)) {
      throw new ApiError(400, 'invalid_request', `amount=${amount} is not a positive decimal`);
    }
    const rules = await getAvailableNetwork(context, { asset, network });
    const recipient = parseAddress(String(address), getAddressFormat(rules));
    const tag = rules.usesMemo ? (memo ?? recipient.memo) : null;
    const txHash = createFakeTxHash(network);
    await mineTransaction(pool, {
      network,
      txHash,
      outputs: [{ asset, amount, address: recipient.address, memo: tag }],
    });
    return { txHash };
  }

  const router = createDevRouter();
  router.post('/dev/deposits', async (request, response) =>
    response.json(await sendDeposit(request.body)),
  );

  return {
    router,
    service: { sendDeposit, startMining, stopMining: () => stopMining() },
    start: startMining,
    stop: () => stopMining?.(),
  };
}

/** Creates a fake gateway for every network, and the dev feature that mines their blocks. */
export async function createFakeChains({ config, logger }) {
  const setupPool = createPool(config, logger);
  await createFakeChainTables(setupPool);
  await setupPool.end();

  // The gateways are created before the server, and then share its pool.
  let serverPool;
  const db = { query: (...queryArguments) => serverPool.query(...queryArguments) };
  return {
    chainGateways: Object.fromEntries(
      FAKE_NETWORKS.map((network) => [network, createFakeGateway(db, network)]),
    ),
    createFeature(context) {
      serverPool = context.pool;
      return createDevChainFeature(context);
    },
  };
}
