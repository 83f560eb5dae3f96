/** Returns the lowest nonce from `firstNonce` that no pending transaction has, which also fills a gap. */
export function findFreeNonce(firstNonce, pendingTransactions) {
  const usedNonces = new Set(pendingTransactions.map(({ nonce }) => nonce));
  let nonce = firstNonce;
  while (usedNonces.has(nonce)) {
    nonce += 1;
  }
  return nonce;
}
