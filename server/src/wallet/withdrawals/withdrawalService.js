import { Decimal } from '@daric/trading-rules/decimal';
import { calculateWithdrawalTotal } from '@daric/trading-rules/withdrawals';
import { assertCanMoveFunds } from '../../auth/permissions.js';
import { ApiError } from '../../http/ApiError.js';
import { getAvailableNetwork } from '../networkAvailability.js';
import { runTransferTransaction } from '../runTransferTransaction.js';
import { findTransfer, lockTransfer } from '../transferRepository.js';
import { createTransferNotFoundError } from '../transferService.js';
import { enqueueWithdrawalMail } from './enqueueWithdrawalMail.js';
import { findIntent, linkIntentToTransfer } from './intentRepository.js';
import { getCodeKey } from './intentService.js';
import { insertWithdrawal, listRecentAddresses } from './withdrawalRepository.js';
import { failWithdrawal } from './withdrawalSettlement.js';

export function createWithdrawalService(context) {
  const { pool, clock, services } = context;

  // The code is checked first, so that a stolen session alone cannot guess or lock the PIN here.
  async function verifyCredentials(session, intent, { code, pin, signature }, clientAddress) {
    if (new Date(intent.expiresAt) <= clock.now()) {
      throw new ApiError(
        422,
        'withdrawal_intent_expired',
        `intentId=${intent.id} expired at expiresAt=${intent.expiresAt}`,
      );
    }
    await services.auth.verifyEmailCode(getCodeKey(intent.id), code);
    if (pin) {
      await services.auth.verifyPin({ userId: session.userId, pin, address: clientAddress });
    } else {
      await services.auth.verifyBiometricSignature({
        sessionId: session.id,
        payload: intent.challenge,
        signature,
      });
    }
  }

  async function createWithdrawal(intent) {
    const { userId, asset, amount } = intent;
    const rules = await getAvailableNetwork(context, intent, 'withdrawEnabled');
    return runTransferTransaction(
      context,
      async ({ client, now, updateLedger, publishTransfer }) => {
        // A code is consumed once, so an intent creates at most one withdrawal.
        await services.auth.consumeEmailCode(client, getCodeKey(intent.id));
        await services.auth.assertNoWithdrawalHold(client, userId);
        await updateLedger(userId, (batch) =>
          batch.lockBalance(userId, asset, calculateWithdrawalTotal(intent)),
        );
        const withdrawal = await insertWithdrawal(client, {
          ...intent,
          isAwaitingReview: Decimal(amount).gt(rules.withdrawalApprovalThreshold),
          requiredConfirmations: rules.confirmationCount,
          createdAt: now,
        });
        await linkIntentToTransfer(client, intent.id, withdrawal.id);
        await enqueueWithdrawalMail(context, client, {
          template: 'transfers.withdrawalRequested',
          withdrawal,
        });
        return publishTransfer(withdrawal);
      },
    );
  }

  return {
    async confirmWithdrawal(session, { intentId, ...credentials }, clientAddress) {
      const intent = await findIntent(pool, { id: intentId, userId: session.userId });
      if (!intent) {
        throw new ApiError(404, 'not_found', `intentId=${intentId} does not exist`);
      }
      if (Boolean(credentials.pin) === Boolean(credentials.signature)) {
        throw new ApiError(400, 'invalid_request', 'Exactly one of pin and signature is required');
      }
      if (intent.transferId) {
        return findTransfer(pool, intent.transferId);
      }
      assertCanMoveFunds(session);
      try {
        await verifyCredentials(session, intent, credentials, clientAddress);
        return await createWithdrawal(intent);
      } catch (error) {
        // A concurrent repeat of this request may have consumed the code.
        const { transferId } = await findIntent(pool, intent);
        if (!transferId) {
          throw error;
        }
        return findTransfer(pool, transferId);
      }
    },

    cancelWithdrawal(userId, id) {
      return runTransferTransaction(context, async (transaction) => {
        const withdrawal = await lockTransfer(transaction.client, id);
        if (withdrawal?.userId !== userId || withdrawal.type !== 'withdrawal') {
          throw createTransferNotFoundError(id);
        }
        if (withdrawal.failureReason === 'cancelled') {
          return withdrawal;
        }
        if (withdrawal.status !== 'pending') {
          throw new ApiError(
            409,
            'withdrawal_not_cancellable',
            `transferId=${id} has status=${withdrawal.status}`,
          );
        }
        return failWithdrawal(context, transaction, withdrawal, 'cancelled');
      });
    },

    listRecentAddresses: (filter) => listRecentAddresses(pool, filter),
  };
}
