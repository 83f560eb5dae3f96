import { assertCanMoveFunds } from '../auth/permissions.js';
import { ApiError } from '../http/ApiError.js';
import { buildPage } from '../http/pagination.js';
import { listFills } from './fillRepository.js';
import { findOrder, listOrders } from './orderRepository.js';
import { createOrderNotFoundError } from './orderValidation.js';

const createOrderNotOpenError = ({ id, status }) =>
  new ApiError(409, 'order_not_open', `orderId=${id} has status=${status}`);

export function createOrderService({ pool, services }) {
  async function getOrder(userId, orderId) {
    const order = await findOrder(pool, userId, orderId);
    if (!order) {
      throw createOrderNotFoundError(orderId);
    }
    return order;
  }

  /** The engine holds only open orders, so its `not_found` may mean that the order has ended. */
  function getEndedOrder(engineError, userId, orderId) {
    if (engineError.code !== 'not_found') {
      throw engineError;
    }
    return getOrder(userId, orderId);
  }

  return {
    getOrder,
    listOrders: async (filters) => buildPage(await listOrders(pool, filters), filters.limit),
    listFills: async (filters) => buildPage(await listFills(pool, filters), filters.limit),

    placeOrder(session, request) {
      assertCanMoveFunds(session);
      const payload = {
        ...request,
        userId: session.userId,
        hasAcceptedLeverageRisk: Boolean(session.leverageRiskAcceptedAt),
      };
      return request.positionId
        ? services.futures.executePositionCommand('placeOrder', payload)
        : services.engine.execute('placeOrder', payload);
    },

    async amendOrder(session, orderId, changes) {
      assertCanMoveFunds(session);
      const { userId } = session;
      try {
        return await services.engine.execute('amendOrder', { ...changes, userId, orderId });
      } catch (error) {
        throw createOrderNotOpenError(await getEndedOrder(error, userId, orderId));
      }
    },

    async cancelOrder(userId, orderId) {
      try {
        return await services.engine.execute('cancelOrder', { userId, orderId });
      } catch (error) {
        const order = await getEndedOrder(error, userId, orderId);
        if (order.status !== 'cancelled') {
          throw createOrderNotOpenError(order);
        }
        return order;
      }
    },

    cancelAllOrders: (filters) => services.engine.execute('cancelAllOrders', filters),
  };
}
