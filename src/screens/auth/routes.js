import { ROUTES } from '../../navigation/routeNames';
import { DeletionPendingScreen } from './DeletionPendingScreen';
import { ChangePinScreen } from './pin/ChangePinScreen';
import { PinLockedScreen, ResetPinScreen } from './pin/ResetPinScreen';
import { SecuritySetupScreen } from './setup/SecuritySetupScreen';
import { SignInCodeScreen } from './sign-in/SignInCodeScreen';
import { WelcomeScreen } from './sign-in/WelcomeScreen';

/** @type {import('../../navigation/areaRoutes').AreaRoutes} */
export const authRoutes = {
  visitor: { [ROUTES.welcome]: WelcomeScreen, [ROUTES.signInCode]: SignInCodeScreen },
  private: { [ROUTES.changePin]: ChangePinScreen, [ROUTES.resetPin]: ResetPinScreen },
};

/** The screens for the results of `getRequiredRoute`. Each replaces the tabs until it is completed. */
export const REQUIRED_SCREENS = {
  [ROUTES.deletionPending]: DeletionPendingScreen,
  [ROUTES.pinLocked]: PinLockedScreen,
  [ROUTES.securitySetup]: SecuritySetupScreen,
};
