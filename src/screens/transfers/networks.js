import { useAssets } from '../../hooks/useCatalog';
import { TRANSFER_TYPES } from './transferTypes';

export const isNetworkEnabled = (network, type) => network[TRANSFER_TYPES[type].enabledFlag];

export const listEnabledNetworks = (asset, type) =>
  asset.networks.filter((network) => isNetworkEnabled(network, type));

/** Returns the chosen network, or the only enabled one. There is no default: a wrong network loses funds. */
export function resolveNetwork(asset, type, chosenCode) {
  const networks = listEnabledNetworks(asset, type);
  return !chosenCode && networks.length === 1
    ? networks[0]
    : networks.find(({ code }) => code === chosenCode);
}

export const estimateArrivalMinutes = ({ confirmationCount, blockTimeMs }) =>
  Math.ceil((confirmationCount * blockTimeMs) / 60_000);

/** Returns the name of the network `code`, or the code itself until the catalog has loaded. */
export function useNetworkName(code) {
  const assets = useAssets().currentData ?? [];
  return (
    assets.flatMap(({ networks }) => networks).find((network) => network.code === code)?.name ??
    code
  );
}
