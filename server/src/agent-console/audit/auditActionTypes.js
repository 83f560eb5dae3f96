const REQUEST = { name: 'Request', path: '/console/requests' };
const VERIFICATION = { name: 'Verification', path: '/console/verifications' };
const TRADER = { name: 'Trader', path: '/console/traders' };
const MARKET = { name: 'Market', path: '/console/markets' };
const TRANSFER = { name: 'Transfer' };
const STAFF = { name: 'Staff member' };

/** How the audit log shows each `action`, and what its `targetId` identifies. */
export const AUDIT_ACTION_TYPES = {
  signed_in: { label: 'Signed in' },
  signed_out: { label: 'Signed out' },
  staff_saved: { label: 'Saved a staff member', target: STAFF },
  staff_disabled: { label: 'Disabled a staff member', target: STAFF },
  request_answered: { label: 'Replied to a request', target: REQUEST },
  request_resolved: { label: 'Resolved a request', target: REQUEST },
  document_viewed: { label: 'Viewed an identity photo', target: VERIFICATION },
  verification_approved: { label: 'Approved a verification', target: VERIFICATION },
  verification_rejected: { label: 'Rejected a verification', target: VERIFICATION },
  account_frozen: { label: 'Froze an account', target: TRADER },
  account_unfrozen: { label: 'Unfroze an account', target: TRADER },
  withdrawal_approved: { label: 'Approved a withdrawal', target: TRANSFER },
  withdrawal_rejected: { label: 'Rejected a withdrawal', target: TRANSFER },
  threshold_set: { label: 'Set an approval threshold' },
  deposit_assigned: { label: 'Assigned a deposit', target: TRANSFER },
  market_status_set: { label: 'Set a market status', target: MARKET },
  position_limit_set: { label: 'Set a position limit', target: MARKET },
  pool_funded: { label: 'Funded a pool', target: MARKET },
  funds_allocated: { label: 'Allocated funds' },
  alert_dismissed: { label: 'Dismissed an alert', target: { name: 'Alert' } },
  holdings_check_requested: { label: 'Started a holdings check' },
  reconcile_requested: { label: 'Started a reconciliation' },
};
