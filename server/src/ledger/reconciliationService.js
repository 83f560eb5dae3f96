import { raiseAlert, resolveAlert } from '../alerts/alertRepository.js';
import { enqueueJob } from '../jobs/enqueueJob.js';
import { reconcileLedger } from './reconcileLedger.js';
import { findLastReconciliation, insertReconciliation } from './reconciliationRepository.js';

export const RECONCILIATION_JOB = 'reconcileLedger';

const ALERT_KEY = 'reconciliation';

export function createReconciliationService({ pool, clock }) {
  return {
    /** Reconciles the ledger, stores the result, and raises or resolves the alert. */
    async runReconciliation() {
      const checkedAt = clock.now().toISOString();
      const result = { ...(await reconcileLedger(pool)), checkedAt };
      await insertReconciliation(pool, result);
      if (result.isBalanced) {
        await resolveAlert(pool, { key: ALERT_KEY, resolvedAt: checkedAt });
      } else {
        const message = `The ledger does not reconcile: discrepancyCount=${result.discrepancies.length}`;
        await raiseAlert(pool, { key: ALERT_KEY, message, raisedAt: checkedAt });
      }
      return result;
    },

    enqueueReconciliation: (db = pool) =>
      enqueueJob(db, RECONCILIATION_JOB, {}, { jobKey: RECONCILIATION_JOB }),

    getLastReconciliation: () => findLastReconciliation(pool),
  };
}
