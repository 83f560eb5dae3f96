import { TABS } from '../../navigation/routeNames';
import { TradeScreen } from './TradeScreen';

/** @type {import('../../navigation/areaRoutes').AreaRoutes} */
export const tradeRoutes = { tab: { [TABS.trade]: TradeScreen } };
