import { runTransaction } from '../../db/queries.js';
import { ApiError } from '../../http/ApiError.js';
import { buildPage } from '../../http/pagination.js';
import { runTransferTransaction } from '../runTransferTransaction.js';
import { lockTransfer } from '../transferRepository.js';
import {
  listReviewThresholds,
  listWithdrawalsInReview,
  markWithdrawalApproved,
  updateReviewThreshold,
} from './reviewRepository.js';
import { failWithdrawal } from './withdrawalSettlement.js';

async function lockWithdrawalInReview(client, id) {
  const withdrawal = await lockTransfer(client, id);
  if (!withdrawal?.isAwaitingReview) {
    throw new ApiError(409, 'withdrawal_not_in_review', `transferId=${id} is not awaiting review`);
  }
  return withdrawal;
}

/** Each mutation takes an optional `onChange(client)`, which runs in its transaction. */
export function createReviewService(context) {
  const { pool } = context;
  return {
    async listWithdrawalsInReview(page) {
      return buildPage(await listWithdrawalsInReview(pool, page), page.limit);
    },

    approveWithdrawal(id, onChange) {
      return runTransferTransaction(context, async ({ client, publishTransfer }) => {
        await lockWithdrawalInReview(client, id);
        await onChange?.(client);
        return publishTransfer(await markWithdrawalApproved(client, id));
      });
    },

    rejectWithdrawal(id, onChange) {
      return runTransferTransaction(context, async (transaction) => {
        const withdrawal = await lockWithdrawalInReview(transaction.client, id);
        await onChange?.(transaction.client);
        return failWithdrawal(context, transaction, withdrawal, 'rejected');
      });
    },

    listReviewThresholds: () => listReviewThresholds(pool),

    setReviewThreshold(asset, amount, onChange) {
      return runTransaction(pool, async (client) => {
        if (!(await updateReviewThreshold(client, asset, amount))) {
          throw new ApiError(404, 'not_found', `asset=${asset} does not exist`);
        }
        await onChange?.(client);
      });
    },
  };
}
