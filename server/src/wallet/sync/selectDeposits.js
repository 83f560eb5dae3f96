import { Decimal, roundDown } from '@daric/trading-rules/decimal';
import { listPaymentOwners } from '../deposits/depositAddressRepository.js';
import { listAssetNetworks } from '../networkRepository.js';
import { countConfirmations } from './confirmations.js';
import { listSweepTxHashes } from './outgoingTransactionRepository.js';

// On a network with tags every payment reaches our one address, so one without an owner is kept too.
async function selectOwnPayments(pool, network, payments) {
  const owners = await listPaymentOwners(pool, network.code, payments);
  const accountIdsByIndex = new Map(
    owners.map(({ paymentIndex, accountId }) => [paymentIndex, accountId]),
  );
  return payments
    .map((payment, index) => ({ ...payment, accountId: accountIdsByIndex.get(index) ?? null }))
    .filter(({ accountId }) => accountId !== null || network.usesMemo);
}

// Spam payments of a few drops reach every XRP account, and would fill the list of held deposits.
const isDust = ({ accountId, amount }, { withdrawFee }) =>
  amount === '0' || (accountId === null && Decimal(amount).lt(withdrawFee));

/** Returns the `payments` that are deposits, with their owners, confirmations and ledger amounts. */
export async function selectDeposits({ pool }, { network, tipHeight }, payments) {
  const ownPayments = await selectOwnPayments(pool, network, payments);
  if (ownPayments.length === 0) {
    return [];
  }
  const assetNetworks = await listAssetNetworks(pool, network.code);
  const rulesByAsset = new Map(assetNetworks.map((rules) => [rules.asset, rules]));
  // The hot wallet sends gas to a deposit address before a token sweep; that is not a deposit.
  const sweepTxHashes = await listSweepTxHashes(
    pool,
    network.code,
    ownPayments.map(({ address }) => address),
  );

  return ownPayments
    .filter(({ asset, txHash }) => rulesByAsset.has(asset) && !sweepTxHashes.includes(txHash))
    .map((payment) => ({
      ...payment,
      network: network.code,
      amount: roundDown(payment.amount, rulesByAsset.get(payment.asset).precision).toString(),
      confirmations: countConfirmations(payment.blockHeight, tipHeight, network),
      requiredConfirmations: network.confirmationCount,
    }))
    .filter((deposit) => !isDust(deposit, rulesByAsset.get(deposit.asset)));
}
