export const TRON_ADDRESS = 'TQm4sYk8RzB3nE6uJf5Ath7Xw2pLd9cVbG';

/** Builds a Transfer: by default, an unsent withdrawal of 20 USDT. */
export function buildTransfer(overrides) {
  return {
    id: '7',
    userId: 'user-1',
    type: 'withdrawal',
    asset: 'USDT',
    network: 'TRC20',
    address: TRON_ADDRESS,
    memo: null,
    amount: '20',
    fee: '1',
    txHash: null,
    status: 'pending',
    failureReason: null,
    confirmations: 0,
    requiredConfirmations: 12,
    isAwaitingReview: false,
    createdAt: '2026-01-05T09:00:00.000Z',
    sentAt: null,
    finishedAt: null,
    ...overrides,
  };
}
