import { Decimal } from '@daric/trading-rules/decimal';

const TONES_BY_DISPLAY_STATUS = {
  inReview: 'accent',
  pending: 'accent',
  confirming: 'accent',
  completed: 'buy',
  cancelled: 'neutral',
  failed: 'sell',
};

function getDisplayStatus({ status, isAwaitingReview, failureReason }) {
  if (isAwaitingReview) {
    return 'inReview';
  }
  return failureReason === 'cancelled' ? 'cancelled' : status;
}

export function getStatusBadge(t, transfer) {
  const status = getDisplayStatus(transfer);
  return { label: t(`transfers.status.${status}`), tone: TONES_BY_DISPLAY_STATUS[status] };
}

export const formatConfirmations = (t, { confirmations, requiredConfirmations }) =>
  t('transfers.confirmationProgress', { confirmations, requiredConfirmations });

/** Gives the confirmation count of a confirming transfer, and the status of any other. */
export const describeProgress = (t, transfer) =>
  transfer.status === 'confirming'
    ? formatConfirmations(t, transfer)
    : getStatusBadge(t, transfer).label;

export const getSignedAmount = ({ type, amount }) =>
  type === 'deposit' ? amount : Decimal(amount).neg().toString();
