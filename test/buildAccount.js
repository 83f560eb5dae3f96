const CREATED_AT = '2026-01-05T09:00:00.000Z';

/** Builds the body of GET /account for a verified trader who has finished Security setup. */
export function buildAccount(overrides) {
  return {
    id: 'user-1',
    authId: 'auth-1',
    email: 'trader@example.com',
    language: 'en',
    createdAt: CREATED_AT,
    kycStatus: 'verified',
    kycRejectionReason: null,
    hasPin: true,
    isPinLocked: false,
    pinChangedAt: CREATED_AT,
    biometricEnabled: false,
    termsAcceptedAt: CREATED_AT,
    leverageRiskAcceptedAt: CREATED_AT,
    withdrawalHoldUntil: null,
    frozenAt: null,
    deletionRequestedAt: null,
    ...overrides,
  };
}
