import { ApiError } from '../http/ApiError.js';
import { buildPage } from '../http/pagination.js';
import { findTransfer, listTransfers } from './transferRepository.js';

export const createTransferNotFoundError = (id) =>
  new ApiError(404, 'not_found', `transferId=${id} does not exist`);

export function createTransferService({ pool }) {
  return {
    async listTransfers(filter) {
      return buildPage(await listTransfers(pool, filter), filter.limit);
    },

    async getTransfer(accountId, id) {
      const transfer = await findTransfer(pool, id);
      if (transfer?.userId !== accountId) {
        throw createTransferNotFoundError(id);
      }
      return transfer;
    },
  };
}
