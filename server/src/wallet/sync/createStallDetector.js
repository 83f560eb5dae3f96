import { setAlert } from './setAlert.js';

/**
 * Returns `checkTip(tipHash)`, which raises an alert while the tip has not changed for
 * `stallTimeoutMs`. A node that has lost its peers still answers every request.
 */
export function createStallDetector(context, networkCode) {
  const { clock, chainGateways } = context;
  const { stallTimeoutMs = Infinity } = chainGateways[networkCode];
  let tip = null;
  let wasStalled = null;

  return async function checkTip(tipHash) {
    if (tipHash !== tip?.hash) {
      tip = { hash: tipHash, seenAt: clock.now() };
    }
    const isStalled = clock.now() - tip.seenAt >= stallTimeoutMs;
    if (isStalled === wasStalled) {
      return;
    }
    const message = `The node of network=${networkCode} has had no new block since seenAt=${tip.seenAt.toISOString()}`;
    await setAlert(context, `chain_stalled:${networkCode}`, isStalled ? message : null);
    wasStalled = isStalled;
  };
}
