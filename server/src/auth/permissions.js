import { ApiError } from '../http/ApiError.js';

export function assertNotFrozen(session) {
  if (session.frozenAt) {
    throw new ApiError(
      403,
      'account_frozen',
      `The account is frozen since frozenAt=${session.frozenAt}`,
    );
  }
}

/** Throws 403 unless the owner of `session` may trade, convert and withdraw. */
export function assertCanMoveFunds(session) {
  assertNotFrozen(session);
  if (session.kycStatus !== 'verified') {
    throw new ApiError(403, 'kyc_required', `kycStatus=${session.kycStatus} is not verified`);
  }
}
