import { buildAccount } from '../../test/buildAccount';
import { getRequiredRoute } from './getRequiredRoute';
import { ROUTES } from './routeNames';

test.each([
  [{}, null],
  [{ kycStatus: 'none' }, null],
  [{ hasPin: false }, ROUTES.securitySetup],
  [{ termsAcceptedAt: null }, ROUTES.securitySetup],
  [{ isPinLocked: true }, ROUTES.pinLocked],
  [{ deletionRequestedAt: '2026-02-01T00:00:00.000Z', hasPin: false }, ROUTES.deletionPending],
])('an account with %j requires route=%s', (overrides, expectedRoute) => {
  expect(getRequiredRoute(buildAccount(overrides))).toBe(expectedRoute);
});

test('an account that has not loaded requires no route, so the tabs open offline', () => {
  expect(getRequiredRoute(undefined)).toBeNull();
});
