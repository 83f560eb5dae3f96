import { createDepositService } from './deposits/depositService.js';
import { createHoldingsService } from './holdingsService.js';
import { listAvailableNetworks } from './networkAvailability.js';
import { startChainSync } from './sync/startChainSync.js';
import { createTransferService } from './transferService.js';
import { createWalletHandlers } from './walletRoutes.js';
import { createIntentService } from './withdrawals/intentService.js';
import { createReviewService } from './withdrawals/reviewService.js';
import { eraseWithdrawalRecipients } from './withdrawals/withdrawalRepository.js';
import { createWithdrawalService } from './withdrawals/withdrawalService.js';

export function createWalletFeature(context) {
  const service = {
    ...createTransferService(context),
    ...createDepositService(context),
    ...createIntentService(context),
    ...createWithdrawalService(context),
    ...createReviewService(context),
    ...createHoldingsService(context),
    listAvailableNetworks: () => listAvailableNetworks(context),
    erasePersonalData: eraseWithdrawalRecipients,
  };
  let stopChainSync;

  return {
    service,
    handlers: createWalletHandlers(service),
    jobs: { delete_expired_intents: service.deleteExpiredIntents },
    schedules: { delete_expired_intents: '40 3 * * *' },
    async start() {
      stopChainSync = await startChainSync(context);
    },
    stop: () => stopChainSync?.(),
  };
}
