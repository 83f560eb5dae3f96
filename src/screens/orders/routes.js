import { ROUTES, TABS } from '../../navigation/routeNames';
import { OrderDetailScreen } from './OrderDetailScreen';
import { OrdersScreen } from './OrdersScreen';
import { PositionDetailScreen } from './PositionDetailScreen';

/** @type {import('../../navigation/areaRoutes').AreaRoutes} */
export const ordersRoutes = {
  tab: { [TABS.orders]: OrdersScreen },
  private: {
    [ROUTES.orderDetail]: OrderDetailScreen,
    [ROUTES.positionDetail]: PositionDetailScreen,
  },
};
