import { Decimal, getMax, roundUp, sumDecimals } from '@daric/trading-rules/decimal';
import { xrpToDrops } from 'xrpl';
import { assertFeeWithinLimit, assertHotWalletCovers } from '../assertions.js';
import { findFreeNonce } from '../findFreeNonce.js';

const DROPS_PER_XRP = 1e6;
const FEE_MARGIN = '1.2';
const VALIDITY_LEDGER_COUNT = 20;

// xrpl's `dropsToXrp` returns a Number.
export const convertDropsToXrp = (drops) => Decimal(drops).div(DROPS_PER_XRP).toString();

async function getSpendableDrops(node, account, pendingTransactions) {
  const { validated_ledger: ledger } = (await node.sendCommand('server_state')).state;
  const reserveDrops = ledger.reserve_base + ledger.reserve_inc * account.OwnerCount;
  const unvalidatedTransactions = pendingTransactions.filter(
    ({ nonce }) => nonce >= account.Sequence,
  );
  return Decimal(account.Balance)
    .minus(reserveDrops)
    .minus(sumDecimals(unvalidatedTransactions.map(({ costDrops }) => costDrops)));
}

/** Signs a payment that can be included only in the ledgers from `firstLedger` to `lastLedger`. */
export async function signXrpWithdrawal(
  { node, wallet, maxFee },
  { address, memo, amount },
  pendingTransactions,
) {
  const { account_data: account, ledger_index: validatedLedger } = await node.sendCommand(
    'account_info',
    { account: wallet.address, ledger_index: 'validated' },
  );
  const { drops: feeLevels } = await node.sendCommand('fee');
  const feeDrops = roundUp(
    getMax(feeLevels.base_fee, feeLevels.open_ledger_fee).times(FEE_MARGIN),
    0,
  );
  const costDrops = feeDrops.plus(xrpToDrops(amount)).toString();
  assertFeeWithinLimit(convertDropsToXrp(feeDrops), maxFee);
  assertHotWalletCovers({
    asset: 'XRP',
    spendable: convertDropsToXrp(await getSpendableDrops(node, account, pendingTransactions)),
    required: convertDropsToXrp(costDrops),
  });

  const nonce = findFreeNonce(account.Sequence, pendingTransactions);
  const lastLedger = validatedLedger + VALIDITY_LEDGER_COUNT;
  const { hash: txHash, tx_blob: rawTransaction } = wallet.sign({
    TransactionType: 'Payment',
    Account: wallet.address,
    Destination: address,
    ...(memo !== null && { DestinationTag: Number(memo) }),
    Amount: xrpToDrops(amount),
    Fee: feeDrops.toString(),
    Sequence: nonce,
    LastLedgerSequence: lastLedger,
  });
  return { txHash, rawTransaction, nonce, costDrops, firstLedger: validatedLedger + 1, lastLedger };
}
