import { sumDecimals } from '@daric/trading-rules/decimal';
import { ChainNodeError } from '../chains/chainGateway.js';
import { listLiabilities } from './holdingsRepository.js';
import { listAvailableNetworks } from './networkAvailability.js';
import { getUnsweptFunds } from './sync/sweepRepository.js';

export function createHoldingsService(context) {
  const { pool, chainGateways } = context;

  async function listUnsweptAmounts(gateway, { asset, network }) {
    const { dustAmount, dueAddresses } = await getUnsweptFunds(pool, { asset, network });
    const blockHeight = await gateway.getTipHeight();
    const amounts = [dustAmount];
    for (const address of dueAddresses) {
      amounts.push(await gateway.sweeper.getAddressBalance({ asset, address, blockHeight }));
    }
    return amounts;
  }

  /** Returns the hot wallet balance plus unswept deposits, or null if the node is unreachable. */
  async function getOnChainAmount({ asset, network }) {
    const gateway = chainGateways[network];
    try {
      const unsweptAmounts = gateway.sweeper
        ? await listUnsweptAmounts(gateway, { asset, network })
        : [];
      return sumDecimals([await gateway.getHotWalletBalance(asset), ...unsweptAmounts]).toString();
    } catch (error) {
      if (error instanceof ChainNodeError) {
        return null;
      }
      throw error;
    }
  }

  return {
    async listHoldings() {
      const assetNetworks = await listAvailableNetworks(context);
      const amounts = await Promise.all(assetNetworks.map(getOnChainAmount));
      const liabilities = await listLiabilities(pool);

      return [...new Set(assetNetworks.map(({ asset }) => asset))].map((asset) => {
        const networks = assetNetworks.flatMap((assetNetwork, index) =>
          assetNetwork.asset === asset
            ? { network: assetNetwork.network, amount: amounts[index] }
            : [],
        );
        const networkAmounts = networks.map(({ amount }) => amount);
        const { owedToTraders = '0', ledgerTotal = '0' } =
          liabilities.find((row) => row.asset === asset) ?? {};
        const onChain = networkAmounts.includes(null)
          ? null
          : sumDecimals(networkAmounts).toString();
        return { asset, onChain, owedToTraders, ledgerTotal, networks };
      });
    },
  };
}
