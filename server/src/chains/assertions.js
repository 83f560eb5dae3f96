import { Decimal } from '@daric/trading-rules/decimal';
import { ChainConfigError, ChainNodeError, SigningDeferredError } from './chainGateway.js';

export function assertSettingMatchesNode(name, configuredValue, nodeValue) {
  if (configuredValue !== nodeValue) {
    throw new ChainConfigError(
      `The setting ${name}=${configuredValue} differs from the node's ${name}=${nodeValue}`,
    );
  }
}

// The first cursor starts at the node's tip, which is years old during an initial synchronization.
export function assertNodeIsSynced(method, isSyncing) {
  if (isSyncing) {
    throw new ChainNodeError(method, 'syncing');
  }
}

export function assertIssuedAddressIsOwned(isOwned, { addressIndex }) {
  if (!isOwned) {
    throw new ChainConfigError(
      `The configured wallet does not own the deposit address with addressIndex=${addressIndex}`,
    );
  }
}

export function assertFeeWithinLimit(fee, maxFee) {
  if (Decimal(fee).gt(maxFee)) {
    throw new SigningDeferredError(`The network fee=${fee} exceeds maxFee=${maxFee}`);
  }
}

export function assertHotWalletCovers({ asset, spendable, required }) {
  if (Decimal(spendable).lt(required)) {
    throw new SigningDeferredError(
      `The hot wallet has spendable=${spendable} of asset=${asset}, below required=${required}`,
    );
  }
}
