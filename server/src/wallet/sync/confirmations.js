/** Returns the height of the newest block that has the network's `confirmationCount`. */
export const getFinalHeight = (tipHeight, { confirmationCount }) =>
  Math.max(tipHeight - confirmationCount + 1, 0);

/** Counts a block's confirmations, up to `confirmationCount`. The tip has 1; an unmined transaction has 0. */
export function countConfirmations(blockHeight, tipHeight, { confirmationCount }) {
  if (blockHeight === null || blockHeight > tipHeight) {
    return 0;
  }
  return Math.min(tipHeight - blockHeight + 1, confirmationCount);
}
