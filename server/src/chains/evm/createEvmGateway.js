import { countDecimalPlaces } from '@daric/trading-rules/decimal';
import { formatUnits, parseUnits, zeroAddress } from 'viem';
import {
  assertIssuedAddressIsOwned,
  assertNodeIsSynced,
  assertSettingMatchesNode,
} from '../assertions.js';
import { SigningDeferredError, WithdrawalRefusedError } from '../chainGateway.js';
import { createEvmKeys } from './createEvmKeys.js';
import { createEvmNode } from './createEvmNode.js';
import { createEvmSweeper } from './createEvmSweeper.js';
import { createPaymentLister } from './createPaymentLister.js';
import { isSuccessfulReceipt } from './evmTransactions.js';
import { signEvmReplacement } from './signEvmReplacement.js';
import { signHotWalletTransfer } from './signHotWalletTransfer.js';

const NATIVE_DECIMALS = 18;
const STALL_TIMEOUT_MS = 10 * 60_000;

/** @returns {import('../chainGateway.js').ChainGateway} */
export function createEvmGateway(settings) {
  const { nativeAsset, chainId, tokens } = settings;
  const node = createEvmNode(settings.rpcUrl);
  const keys = createEvmKeys(settings.mnemonic);
  const assets = { ...tokens, [nativeAsset]: { decimals: NATIVE_DECIMALS } };
  const chain = { node, keys, assets, settings };
  const tokenContracts = Object.values(tokens).map(({ contract }) => contract);

  return {
    pollIntervalMs: settings.pollIntervalMs,
    stallTimeoutMs: STALL_TIMEOUT_MS,
    addressGroup: 'evm',
    addressOptions: {
      chainId,
      tokens,
      blockedAddresses: [zeroAddress, keys.hotAccount.address, ...tokenContracts],
    },
    supportsAsset: (asset) => asset in assets,

    async verifyNode(issuedAddress) {
      if (issuedAddress) {
        const { address } = keys.getDepositAccount(issuedAddress.addressIndex);
        assertIssuedAddressIsOwned(address === issuedAddress.address, issuedAddress);
      }
      assertSettingMatchesNode('chainId', chainId, await node.callAction('getChainId'));
      assertNodeIsSynced(
        'eth_syncing',
        await node.callAction('request', { method: 'eth_syncing' }),
      );
      for (const [asset, { contract, decimals }] of Object.entries(tokens)) {
        assertSettingMatchesNode(
          `${asset}.decimals`,
          decimals,
          await node.findTokenDecimals(contract),
        );
      }
    },

    createDepositAddress: async (addressIndex) => ({
      address: keys.getDepositAccount(addressIndex).address,
      memo: null,
    }),

    getTipHeight: async () => Number(await node.callAction('getBlockNumber')),

    async getBlockHash(height) {
      const { hash } = await node.callAction('getBlock', { blockNumber: BigInt(height) });
      return hash;
    },

    listPayments: createPaymentLister(chain),

    async getHotWalletBalance(asset) {
      const { contract, decimals } = assets[asset];
      return formatUnits(
        await node.getBalance({ contract, address: keys.hotAccount.address }),
        decimals,
      );
    },

    async signWithdrawal({ asset, address, amount }, pendingTransactions) {
      if (!(asset in assets)) {
        throw new SigningDeferredError(`asset=${asset} has no configured token contract`);
      }
      const { decimals } = assets[asset];
      if (countDecimalPlaces(amount) > decimals) {
        throw new WithdrawalRefusedError(
          `amount=${amount} does not fit the token's decimals=${decimals}`,
        );
      }
      return signHotWalletTransfer(
        chain,
        { asset, to: address, units: parseUnits(amount, decimals) },
        pendingTransactions,
      );
    },

    broadcastTransaction: ({ rawTransaction }) => node.sendRawTransaction(rawTransaction),

    async findOutcome(transaction) {
      const receipt = await node.findReceipt(transaction.txHash);
      if (!receipt) {
        return null;
      }
      return {
        status: isSuccessfulReceipt(receipt, transaction) ? 'succeeded' : 'failed',
        blockHeight: Number(receipt.blockNumber),
      };
    },

    signReplacement: (transaction) => signEvmReplacement(chain, transaction),

    sweeper: createEvmSweeper(chain),
  };
}
