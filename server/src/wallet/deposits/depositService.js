import { ChainNodeError } from '../../chains/chainGateway.js';
import { ApiError } from '../../http/ApiError.js';
import { buildPage } from '../../http/pagination.js';
import { getAvailableNetwork } from '../networkAvailability.js';
import { runTransferTransaction } from '../runTransferTransaction.js';
import { findChainCursor, loadChainCursor } from '../sync/chainCursor.js';
import { verifyGateway } from '../sync/verifyGateway.js';
import { lockTransfer } from '../transferRepository.js';
import { creditDeposit } from './creditDeposit.js';
import {
  findDepositAddress,
  insertDepositAddresses,
  reserveAddressIndex,
} from './depositAddressRepository.js';
import { listHeldDeposits } from './depositRepository.js';

// An address is watched on every network of its group, so a deposit on the wrong one is still credited.
function listAddressGroupNetworks(chainGateways, network) {
  const { addressGroup } = chainGateways[network];
  return addressGroup
    ? Object.keys(chainGateways).filter((code) => chainGateways[code].addressGroup === addressGroup)
    : [network];
}

export function createDepositService(context) {
  const { pool, chainGateways } = context;

  async function createDepositAddress(accountId, { network, confirmationCount }) {
    const gateway = chainGateways[network];
    try {
      await verifyGateway(pool, gateway, network);
      // The cursor must exist before an address is shown, or scanning could start after its first deposit.
      await loadChainCursor(pool, gateway, { code: network, confirmationCount });
      const networks = listAddressGroupNetworks(chainGateways, network);
      const addressIndex = await reserveAddressIndex(pool, { accountId, networks });
      const { address, memo } = await gateway.createDepositAddress(addressIndex);
      await insertDepositAddresses(pool, { accountId, networks, addressIndex, address, memo });
    } catch (error) {
      throw error instanceof ChainNodeError
        ? new ApiError(503, 'network_unavailable', `The node of network=${network} is unreachable`)
        : error;
    }
    // A concurrent request may have stored its address first.
    return findDepositAddress(pool, { accountId, network });
  }

  return {
    async getDepositAddress({ accountId, asset, network }) {
      const assetNetwork = await getAvailableNetwork(context, { asset, network }, 'depositEnabled');
      const depositAddress = await findDepositAddress(pool, { accountId, network });
      const isWatched = depositAddress && (await findChainCursor(pool, network));
      return isWatched ? depositAddress : createDepositAddress(accountId, assetNetwork);
    },

    async listHeldDeposits(page) {
      return buildPage(await listHeldDeposits(pool, page), page.limit);
    },

    /** @param {(client: object) => Promise<void>} [onChange] Runs in the same transaction. */
    assignDeposit(id, accountId, onChange) {
      return runTransferTransaction(context, async (transaction) => {
        const deposit = await lockTransfer(transaction.client, id);
        if (deposit?.type !== 'deposit' || deposit.status !== 'pending') {
          throw new ApiError(409, 'deposit_not_held', `transferId=${id} is not a held deposit`);
        }
        const transfer = await creditDeposit(transaction, deposit, accountId);
        if (!transfer) {
          throw new ApiError(
            422,
            'account_not_assignable',
            `accountId=${accountId} cannot receive deposits`,
          );
        }
        await onChange?.(transaction.client);
        return transfer;
      });
    },
  };
}
