import { buildList } from '../http/pagination.js';
import { listBalances } from './ledgerRepository.js';

export function createLedgerFeature({ pool }) {
  return {
    handlers: {
      listBalances: async ({ session }) => buildList(await listBalances(pool, session.userId)),
    },
  };
}
