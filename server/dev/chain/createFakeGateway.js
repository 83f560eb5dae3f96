import { randomBytes } from 'node:crypto';
import { toDestinationTag } from '../../src/chains/xrp/toDestinationTag.js';
import { SYSTEM_ACCOUNT_IDS } from '../../src/ledger/systemAccounts.js';
import { createFakeAddress } from './fakeAddresses.js';
import {
  findTransaction,
  getHotWalletBalance,
  getTipHeight,
  listOutputs,
  mineTransaction,
} from './fakeChainRepository.js';

const POLL_INTERVAL_MS = 500;
const EVM_NETWORKS = ['ERC20', 'BEP20'];

// Mainnet contracts, so that real payment URIs parse in development.
const TOKENS_BY_NETWORK = {
  ERC20: {
    USDT: { contract: '0xdAC17F958D2ee523a2206206994597C13D831ec7', decimals: 6 },
    USDC: { contract: '0xA0b86991c6218b36c1d19D4a2e9Eb0cE3606eB48', decimals: 6 },
  },
  BEP20: { USDT: { contract: '0x55d398326f99059fF775485246999027B3197955', decimals: 18 } },
  TRC20: { USDT: { contract: 'TR7NHqjeKQxGTCi8q8ZY4pL8otSzgjLj6t', decimals: 6 } },
  SOL: {
    USDT: { contract: 'Es9vMFrzaCERmJfrF4H2FYD4KCoNkY11McCe8BenwNYB', decimals: 6 },
    USDC: { contract: 'EPjFWdd5AufqSSqeM2qN1xzybapC8G4wEGGkZwyTDt1v', decimals: 6 },
  },
};

export function createFakeTxHash(network) {
  const prefix = EVM_NETWORKS.includes(network) ? '0x' : '';
  return prefix + randomBytes(32).toString('hex');
}

/** @returns {import('../../src/chains/chainGateway.js').ChainGateway} */
export function createFakeGateway(db, network) {
  const tokens = TOKENS_BY_NETWORK[network] ?? {};
  const hotWalletAddress = createFakeAddress(network, 'hot-wallet');
  const usesMemo = network === 'XRP';
  const addressGroup = EVM_NETWORKS.includes(network) ? 'ERC20' : network;

  return {
    pollIntervalMs: POLL_INTERVAL_MS,
    addressGroup,
    addressOptions: {
      tokens,
      blockedAddresses: [
        hotWalletAddress,
        ...Object.values(tokens).map(({ contract }) => contract),
      ],
    },
    supportsAsset: () => true,

    async createDepositAddress(addressIndex) {
      return usesMemo
        ? { address: hotWalletAddress, memo: toDestinationTag(addressIndex) }
        : { address: createFakeAddress(addressGroup, `deposit:${addressIndex}`), memo: null };
    },

    getTipHeight: () => getTipHeight(db, network),
    getBlockHash: async (height) => `${network}:${height}`,

    async listPayments(range) {
      const outputs = await listOutputs(db, network, range);
      return outputs.filter(({ address }) => !usesMemo || address === hotWalletAddress);
    },

    getHotWalletBalance: (asset) =>
      getHotWalletBalance(db, { network, asset, externalAccountId: SYSTEM_ACCOUNT_IDS.external }),

    async signWithdrawal({ asset, address, memo, amount }) {
      return {
        txHash: createFakeTxHash(network),
        rawTransaction: JSON.stringify([{ asset, address, memo, amount }]),
      };
    },

    broadcastTransaction: ({ txHash, rawTransaction }) =>
      mineTransaction(db, { network, txHash, outputs: JSON.parse(rawTransaction) }),

    async findOutcome({ txHash }) {
      const transaction = await findTransaction(db, txHash);
      return transaction && { status: 'succeeded', blockHeight: transaction.blockHeight };
    },
  };
}
