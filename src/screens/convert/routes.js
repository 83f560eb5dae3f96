import { ROUTES } from '../../navigation/routeNames';
import { ConversionDetailScreen } from './ConversionDetailScreen';
import { ConversionHistoryScreen } from './ConversionHistoryScreen';

/** @type {import('../../navigation/areaRoutes').AreaRoutes} */
export const convertRoutes = {
  private: {
    [ROUTES.conversionHistory]: ConversionHistoryScreen,
    [ROUTES.conversionDetail]: ConversionDetailScreen,
  },
};
