import { setMarketStatus, setMaxPositionNotional } from '../../engine/marketCommands.js';
import { allocateFunds, fundPool } from '../../liquidity/operatorCommands.js';
import { findUsedSubmissionIds, insertAuditEntry } from './auditRepository.js';

const prefetchUsedSubmissionIds = (db, payloads) =>
  findUsedSubmissionIds(
    db,
    payloads.map(({ auditEntry }) => auditEntry.submissionId),
  );

/**
 * Wraps an engine command so that `payload.auditEntry` commits with it. The entry is also its
 * idempotency record: a repeated `submissionId` changes nothing.
 */
const addAuditEntry = (command) => ({
  ...command,
  prefetch: prefetchUsedSubmissionIds,
  apply(batch, { auditEntry, ...payload }, usedSubmissionIds) {
    if (usedSubmissionIds.has(auditEntry.submissionId)) {
      return { isDuplicate: true };
    }
    command.apply(batch, payload);
    usedSubmissionIds.add(auditEntry.submissionId);
    batch.addWrite((db) => insertAuditEntry(db, { ...auditEntry, createdAt: batch.now }));
    return { isDuplicate: false };
  },
});

export const AUDITED_ENGINE_COMMANDS = {
  allocateFundsAsStaff: addAuditEntry(allocateFunds),
  fundPoolAsStaff: addAuditEntry(fundPool),
  setMarketStatusAsStaff: addAuditEntry(setMarketStatus),
  setPositionLimitAsStaff: addAuditEntry(setMaxPositionNotional),
};
