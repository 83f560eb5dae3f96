import { TABS } from '../../navigation/routeNames';
import { FuturesScreen } from './FuturesScreen';

/** @type {import('../../navigation/areaRoutes').AreaRoutes} */
export const futuresRoutes = { tab: { [TABS.futures]: FuturesScreen } };
