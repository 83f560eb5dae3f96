import { assertCanMoveFunds } from '../auth/permissions.js';

export function createConvertRoutes(convertService) {
  return {
    createQuote({ session, body: { fromAsset, toAsset, fromAmount } }) {
      assertCanMoveFunds(session);
      return convertService.createQuote({ userId: session.userId, fromAsset, toAsset, fromAmount });
    },

    executeQuote({ session, body }) {
      assertCanMoveFunds(session);
      return convertService.executeQuote({
        userId: session.userId,
        quoteId: body.quoteId.toLowerCase(),
      });
    },

    listConversions: ({ session, query: { cursor, limit } }) =>
      convertService.listConversions({ userId: session.userId, cursor, limit }),

    getConversion: ({ session, params }) =>
      convertService.getConversion({ userId: session.userId, quoteId: params.id }),
  };
}
