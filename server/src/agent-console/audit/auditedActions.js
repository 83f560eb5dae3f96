import { resolveAlert } from '../../alerts/alertRepository.js';
import { runTransaction } from '../../db/queries.js';
import { ApiError } from '../../http/ApiError.js';
import { enqueueJob } from '../../jobs/enqueueJob.js';
import { HOLDINGS_SNAPSHOT_JOB } from '../holdingsSnapshot.js';
import { insertAuditEntry } from './auditRepository.js';

/**
 * Everything that staff can do. Each function takes the acting staff member first, and its audit
 * entry commits in the transaction of the change.
 */
export function createAuditedActions({ pool, clock, services }) {
  const { accounts, engine, ledger, markets, support, uploads, verification, wallet } = services;

  const createRecorder = (staff, action, targetId, details) => (db) =>
    insertAuditEntry(db, { staffId: staff.id, action, targetId, details, createdAt: clock.now() });

  /** Resolves with `{ isDuplicate }`. A repeated `submissionId` changes nothing. */
  const createEngineAction =
    (commandType, action) =>
    (staff, { submissionId, ...payload }) => {
      const { symbol, ...details } = payload;
      const auditEntry = { staffId: staff.id, action, targetId: symbol, details, submissionId };
      return engine.execute(commandType, { ...payload, auditEntry });
    };

  return {
    replyToRequest: (staff, reply) =>
      support.addAgentReply(
        { ...reply, agentName: staff.name },
        createRecorder(staff, 'request_answered', reply.requestId),
      ),

    /** Refuses when a message is newer than `lastSeenMessageId`: it would leave the inbox unread. */
    resolveRequest: (staff, { requestId, lastSeenMessageId }) =>
      support.resolveRequest({ requestId }, async (client, { lastMessageId }) => {
        if (lastMessageId !== lastSeenMessageId) {
          const detail = `lastMessageId=${lastMessageId} is not lastSeenMessageId=${lastSeenMessageId}`;
          throw new ApiError(409, 'request_has_new_message', detail);
        }
        await createRecorder(staff, 'request_resolved', requestId)(client);
      }),

    /** @param {'document' | 'selfie'} photo */
    async viewIdentityPhoto(staff, { id, documentUploadId, selfieUploadId }, photo) {
      await createRecorder(staff, 'document_viewed', id, { photo })(pool);
      return uploads.findUpload(photo === 'document' ? documentUploadId : selfieUploadId);
    },

    approveVerification: (staff, verificationId) =>
      verification.approveVerification(
        { verificationId },
        createRecorder(staff, 'verification_approved', verificationId),
      ),

    rejectVerification: (staff, verificationId, reason) =>
      verification.rejectVerification(
        { verificationId, reason },
        createRecorder(staff, 'verification_rejected', verificationId),
      ),

    async freezeAccount(staff, userId) {
      await accounts.setFrozen(
        { userId, isFrozen: true },
        createRecorder(staff, 'account_frozen', userId),
      );
      await engine.execute('cancelAllOrders', { userId });
    },

    unfreezeAccount: (staff, userId) =>
      accounts.setFrozen(
        { userId, isFrozen: false },
        createRecorder(staff, 'account_unfrozen', userId),
      ),

    approveWithdrawal: (staff, transferId) =>
      wallet.approveWithdrawal(
        transferId,
        createRecorder(staff, 'withdrawal_approved', transferId),
      ),

    rejectWithdrawal: (staff, transferId) =>
      wallet.rejectWithdrawal(transferId, createRecorder(staff, 'withdrawal_rejected', transferId)),

    setReviewThreshold: (staff, asset, amount) =>
      wallet.setReviewThreshold(
        asset,
        amount,
        createRecorder(staff, 'threshold_set', null, { asset, amount }),
      ),

    assignDeposit: (staff, transferId, accountId) =>
      wallet.assignDeposit(
        transferId,
        accountId,
        createRecorder(staff, 'deposit_assigned', transferId, { accountId }),
      ),

    setMarketStatus: createEngineAction('setMarketStatusAsStaff', 'market_status_set'),
    fundPool: createEngineAction('fundPoolAsStaff', 'pool_funded'),
    allocateFunds: createEngineAction('allocateFundsAsStaff', 'funds_allocated'),

    async setPositionLimit(staff, payload) {
      const executeCommand = createEngineAction('setPositionLimitAsStaff', 'position_limit_set');
      const result = await executeCommand(staff, payload);
      await markets.publishMarketsChange();
      return result;
    },

    dismissAlert: (staff, key) =>
      runTransaction(pool, async (client) => {
        await resolveAlert(client, { key, resolvedAt: clock.now() });
        await createRecorder(staff, 'alert_dismissed', key)(client);
      }),

    requestHoldingsCheck: (staff) =>
      runTransaction(pool, async (client) => {
        await enqueueJob(client, HOLDINGS_SNAPSHOT_JOB, {}, { jobKey: HOLDINGS_SNAPSHOT_JOB });
        await createRecorder(staff, 'holdings_check_requested')(client);
      }),

    requestReconciliation: (staff) =>
      runTransaction(pool, async (client) => {
        await ledger.enqueueReconciliation(client);
        await createRecorder(staff, 'reconcile_requested')(client);
      }),
  };
}
