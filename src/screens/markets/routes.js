import { TABS } from '../../navigation/routeNames';
import { MarketsScreen } from './MarketsScreen';

/** @type {import('../../navigation/areaRoutes').AreaRoutes} */
export const marketsRoutes = { tab: { [TABS.markets]: MarketsScreen } };
