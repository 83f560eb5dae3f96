import { toTraderMessage } from './supportEvents.js';

const REQUEST_LIMIT = {
  name: 'support_request',
  durationSeconds: 3600,
  perAccount: 20,
  perAddress: 100,
};
const MESSAGE_LIMIT = {
  name: 'support_message',
  durationSeconds: 60,
  perAccount: 30,
  perAddress: 300,
};

export function createSupportHandlers(service, { services }) {
  const getTarget = ({ params, session }) => ({ requestId: params.id, userId: session.userId });

  const consumeRateLimit = (limit, { session, ip }) =>
    services.rateLimits.consumeRateLimit(limit, { account: session.userId, address: ip });

  return {
    listSupportRequests: ({ session, query: { cursor, limit } }) =>
      service.listRequestsOfUser({ userId: session.userId, cursor, limit }),

    async createSupportRequest(request) {
      await consumeRateLimit(REQUEST_LIMIT, request);
      return service.createRequest({ ...request.body, userId: request.session.userId });
    },

    getSupportRequest: (request) => service.getRequest(getTarget(request)),

    async listSupportMessages(request) {
      const { id: requestId } = await service.getRequest(getTarget(request));
      const { cursor, limit } = request.query;
      const page = await service.listMessages({ requestId, cursor, limit });
      return { ...page, items: page.items.map(toTraderMessage) };
    },

    async sendSupportMessage(request) {
      await consumeRateLimit(MESSAGE_LIMIT, request);
      const message = await service.addTraderMessage({ ...request.body, ...getTarget(request) });
      return toTraderMessage(message);
    },

    markSupportRequestRead: (request) =>
      service.markRead({ ...getTarget(request), messageId: request.body.messageId }),

    resolveSupportRequest: (request) => service.resolveRequest(getTarget(request)),

    getSupportSummary: ({ session }) => service.getSummary(session.userId),
  };
}
