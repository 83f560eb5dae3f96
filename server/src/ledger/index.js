import { buildList } from '../http/pagination.js';
import { listBalances } from './ledgerRepository.js';
import { createReconciliationService, RECONCILIATION_JOB } from './reconciliationService.js';

export function createLedgerFeature(context) {
  const { pool } = context;
  const service = createReconciliationService(context);
  return {
    service,
    handlers: {
      listBalances: async ({ session }) => buildList(await listBalances(pool, session.userId)),
    },
    jobs: { [RECONCILIATION_JOB]: service.runReconciliation },
    schedules: { [RECONCILIATION_JOB]: '30 2 * * *' },
  };
}
