export function createOrderHandlers(orderService) {
  const getFilters = ({ query, session }) => ({ ...query, userId: session.userId });

  return {
    placeOrder: ({ session, body }) => orderService.placeOrder(session, body),
    amendOrder: ({ session, params, body }) => orderService.amendOrder(session, params.id, body),
    cancelOrder: ({ session, params }) => orderService.cancelOrder(session.userId, params.id),
    cancelAllOrders: (request) => orderService.cancelAllOrders(getFilters(request)),
    getOrder: ({ session, params }) => orderService.getOrder(session.userId, params.id),
    listOrders: (request) => orderService.listOrders(getFilters(request)),
    listFills: (request) => orderService.listFills(getFilters(request)),
  };
}
