import { ROUTES } from './routeNames';

/** Returns the route that `account` must complete before it reaches the tabs, or null. */
export function getRequiredRoute(account) {
  if (!account) {
    return null;
  }
  if (account.deletionRequestedAt) {
    return ROUTES.deletionPending;
  }
  if (account.isPinLocked) {
    return ROUTES.pinLocked;
  }
  return account.hasPin && account.termsAcceptedAt ? null : ROUTES.securitySetup;
}
