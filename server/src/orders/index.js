import { createOrderHandlers } from './orderRoutes.js';
import { createOrderService } from './orderService.js';

export function createOrdersFeature(context) {
  const service = createOrderService(context);
  return { service, handlers: createOrderHandlers(service) };
}
