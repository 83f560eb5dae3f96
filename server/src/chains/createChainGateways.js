import { createBitcoinGateway } from './bitcoin/createBitcoinGateway.js';
import { createEvmGateway } from './evm/createEvmGateway.js';
import { createXrpGateway } from './xrp/createXrpGateway.js';

const FACTORIES_BY_PROTOCOL = {
  evm: createEvmGateway,
  bitcoin: createBitcoinGateway,
  xrp: createXrpGateway,
};

/** Creates the `chainGateways` for the result of `loadChainConfig`. It contacts no node. */
export function createChainGateways(chainConfig) {
  return Object.fromEntries(
    Object.entries(chainConfig).map(([network, settings]) => [
      network,
      FACTORIES_BY_PROTOCOL[settings.protocol](settings),
    ]),
  );
}
