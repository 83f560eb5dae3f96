import { authRoutes } from '../screens/auth/routes';
import { chartRoutes } from '../screens/chart/routes';
import { convertRoutes } from '../screens/convert/routes';
import { futuresRoutes } from '../screens/futures/routes';
import { marketsRoutes } from '../screens/markets/routes';
import { ordersRoutes } from '../screens/orders/routes';
import { profileRoutes } from '../screens/profile/routes';
import { supportRoutes } from '../screens/support/routes';
import { tradeRoutes } from '../screens/trade/routes';
import { transfersRoutes } from '../screens/transfers/routes';
import { walletRoutes } from '../screens/wallet/routes';

/**
 * The screens of one area, as components by route name.
 * @typedef {object} AreaRoutes
 * @property {object} [tab] Bottom tabs.
 * @property {object} [public] Stack screens for everyone.
 * @property {object} [visitor] Stack screens that exist only while signed out.
 * @property {object} [private] Stack screens that exist only while signed in.
 */

// Tabs appear in this order.
const AREA_ROUTES = [
  marketsRoutes,
  tradeRoutes,
  futuresRoutes,
  ordersRoutes,
  walletRoutes,
  authRoutes,
  chartRoutes,
  convertRoutes,
  profileRoutes,
  supportRoutes,
  transfersRoutes,
];

/** Lists `[routeName, component]` for one key of `AreaRoutes`. */
export const listScreens = (group) =>
  AREA_ROUTES.flatMap((routes) => Object.entries(routes[group] ?? {}));
