import { ROUTES } from '../../navigation/routeNames';
import { NewRequestScreen } from './form/NewRequestScreen';
import { SupportScreen } from './list/SupportScreen';
import { ThreadScreen } from './thread/ThreadScreen';

/** @type {import('../../navigation/areaRoutes').AreaRoutes} */
export const supportRoutes = {
  private: {
    [ROUTES.support]: SupportScreen,
    [ROUTES.newSupportRequest]: NewRequestScreen,
    [ROUTES.supportThread]: ThreadScreen,
  },
};
