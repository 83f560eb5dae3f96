import { ROUTES } from '../../navigation/routeNames';
import { ChartScreen } from './ChartScreen';

/** @type {import('../../navigation/areaRoutes').AreaRoutes} */
export const chartRoutes = { public: { [ROUTES.chart]: ChartScreen } };
