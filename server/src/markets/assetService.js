import { listAssetNetworks, listAssets } from './assetRepository.js';

export function createAssetService({ pool, chainGateways }) {
  function toNetwork({ asset, ...network }) {
    const hasGateway = chainGateways[network.code]?.supportsAsset(asset) ?? false;
    return {
      ...network,
      depositEnabled: hasGateway && network.depositEnabled,
      withdrawEnabled: hasGateway && network.withdrawEnabled,
    };
  }

  return {
    async listAssets() {
      const [assets, networks] = await Promise.all([listAssets(pool), listAssetNetworks(pool)]);
      return assets.map((asset) => ({
        ...asset,
        networks: networks.filter((network) => network.asset === asset.symbol).map(toNetwork),
      }));
    },
  };
}
