import { formatEther, formatUnits, parseUnits } from 'viem';
import { assertFeeWithinLimit } from '../assertions.js';
import { SigningDeferredError } from '../chainGateway.js';
import { buildTransferRequest, getMaxFee, signRequest } from './evmTransactions.js';
import { signHotWalletTransfer } from './signHotWalletTransfer.js';

// Fees can rise while the funding transaction confirms.
const GAS_FUNDING_PERCENT = 125n;

/** @returns {import('../chainGateway.js').Sweeper} */
export function createEvmSweeper(chain) {
  const { node, keys, assets, settings } = chain;
  return {
    async getAddressBalance({ asset, address, blockHeight }) {
      const { contract, decimals } = assets[asset];
      return formatUnits(
        await node.getBalance({ contract, address, blockNumber: BigInt(blockHeight) }),
        decimals,
      );
    },

    async signSweepStep({ asset, addressIndex, amount }, pendingTransactions) {
      const account = keys.getDepositAccount(addressIndex);
      const { address } = account;
      const { contract, decimals } = assets[asset];
      const units = parseUnits(amount, decimals);
      const request = {
        ...(await buildTransferRequest(node, {
          from: address,
          to: keys.hotAccount.address,
          contract,
          units,
        })),
        nonce: await node.callAction('getTransactionCount', { address }),
        chainId: settings.chainId,
      };
      const maxFee = getMaxFee(request);
      assertFeeWithinLimit(formatEther(maxFee), settings.maxFee);

      if (!contract) {
        if (maxFee >= units) {
          throw new SigningDeferredError(
            `The network fee=${formatEther(maxFee)} is not below amount=${amount}`,
          );
        }
        return signRequest(
          account,
          { ...request, value: units - maxFee },
          { addressIndex, paysFeeFromValue: true },
        );
      }

      const gasBalance = await node.getBalance({ address });
      if (gasBalance < maxFee) {
        const funding = {
          asset: settings.nativeAsset,
          to: address,
          units: (maxFee * GAS_FUNDING_PERCENT) / 100n - gasBalance,
        };
        return signHotWalletTransfer(chain, funding, pendingTransactions);
      }
      return signRequest(account, request, { addressIndex, tokenContract: contract });
    },
  };
}
