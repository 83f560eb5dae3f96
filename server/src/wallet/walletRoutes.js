import { buildList } from '../http/pagination.js';

export function createWalletHandlers(service) {
  return {
    getDepositAddress: ({ session, query }) =>
      service.getDepositAddress({ ...query, accountId: session.userId }),

    listTransfers: ({ session, query }) =>
      service.listTransfers({ ...query, accountId: session.userId }),

    getTransfer: ({ session, params }) => service.getTransfer(session.userId, params.id),

    parseAddress: ({ body }) => service.parseRecipient(body),

    listRecentAddresses: async ({ session, query }) =>
      buildList(
        await service.listRecentAddresses({ accountId: session.userId, asset: query.asset }),
      ),

    createWithdrawalIntent: ({ session, body, ip }) =>
      service.createWithdrawalIntent(session, body, ip),

    confirmWithdrawal: ({ session, body, ip }) => service.confirmWithdrawal(session, body, ip),

    cancelWithdrawal: ({ session, params }) => service.cancelWithdrawal(session.userId, params.id),
  };
}
