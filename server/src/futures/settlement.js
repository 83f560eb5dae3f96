import { getMax, ZERO } from '@daric/trading-rules/decimal';
import { QUOTE_ASSET } from '@daric/trading-rules/notional';
import { raiseAlert } from '../alerts/alertRepository.js';
import { SYSTEM_ACCOUNT_IDS } from '../ledger/systemAccounts.js';

const { futuresSettlement, insuranceFund, badDebt } = SYSTEM_ACCOUNT_IDS;

/** Pays a positive `amount` from the futures settlement account, or collects a negative one. */
export function settleWithAccount({ ledger }, accountId, { amount, type, referenceId }) {
  const isPayout = amount.gt(ZERO);
  ledger.transferFunds({
    fromAccountId: isPayout ? futuresSettlement : accountId,
    toAccountId: isPayout ? accountId : futuresSettlement,
    asset: QUOTE_ASSET,
    amount: amount.abs(),
    type,
    referenceId,
  });
}

/**
 * Pays a surplus (a positive `amount`) to the insurance fund, or covers a deficit from it.
 * What the fund cannot cover becomes bad debt and raises an alert.
 */
export function settleWithInsuranceFund(batch, { symbol }, entry) {
  const { available } = batch.ledger.getBalance(insuranceFund, QUOTE_ASSET);
  const fundAmount = getMax(entry.amount, available.neg());
  settleWithAccount(batch, insuranceFund, { ...entry, amount: fundAmount });

  const shortfall = fundAmount.minus(entry.amount);
  if (shortfall.gt(ZERO)) {
    settleWithAccount(batch, badDebt, { ...entry, amount: shortfall.neg() });
    const message = `The insurance fund is empty: shortfall=${shortfall} ${QUOTE_ASSET} in symbol=${symbol} was booked as bad debt`;
    batch.addWrite((db) =>
      raiseAlert(db, { key: `bad_debt:${symbol}`, message, raisedAt: batch.now }),
    );
  }
}
