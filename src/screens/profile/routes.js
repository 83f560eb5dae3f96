import { ROUTES } from '../../navigation/routeNames';
import { LegalScreen } from './LegalScreen';
import { ProfileScreen } from './ProfileScreen';
import { DevicesScreen } from './security/DevicesScreen';
import { PasskeysScreen } from './security/PasskeysScreen';
import { VerificationFormScreen } from './verification/VerificationFormScreen';
import { VerificationScreen } from './verification/VerificationScreen';

/** @type {import('../../navigation/areaRoutes').AreaRoutes} */
export const profileRoutes = {
  public: { [ROUTES.legal]: LegalScreen },
  private: {
    [ROUTES.profile]: ProfileScreen,
    [ROUTES.verification]: VerificationScreen,
    [ROUTES.verificationForm]: VerificationFormScreen,
    [ROUTES.passkeys]: PasskeysScreen,
    [ROUTES.devices]: DevicesScreen,
  },
};
