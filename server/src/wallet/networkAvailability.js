import { ApiError } from '../http/ApiError.js';
import { findAssetNetwork, listAssetNetworks } from './networkRepository.js';

const hasGateway = (chainGateways, { asset, network }) =>
  chainGateways[network]?.supportsAsset(asset) ?? false;

export async function listAvailableNetworks({ pool, chainGateways }) {
  const assetNetworks = await listAssetNetworks(pool);
  return assetNetworks.filter((assetNetwork) => hasGateway(chainGateways, assetNetwork));
}

/**
 * Returns the rules of `asset` on `network`, or throws `network_unavailable`.
 * @param {'depositEnabled' | 'withdrawEnabled'} [requiredFlag]
 */
export async function getAvailableNetwork(
  { pool, chainGateways },
  { asset, network },
  requiredFlag,
) {
  const assetNetwork = await findAssetNetwork(pool, { asset, network });
  const isEnabled = assetNetwork && (!requiredFlag || assetNetwork[requiredFlag]);
  if (!isEnabled || !hasGateway(chainGateways, assetNetwork)) {
    throw new ApiError(
      422,
      'network_unavailable',
      `asset=${asset} is not available on network=${network}`,
    );
  }
  return assetNetwork;
}
