import { Decimal } from '@daric/trading-rules/decimal';
import express from 'express';
import { listOpenAlerts } from '../../alerts/alertRepository.js';
import { SYSTEM_ACCOUNT_IDS } from '../../ledger/systemAccounts.js';
import { findHoldingsSnapshot } from '../holdingsSnapshot.js';
import { createFormHandler } from '../http/forms.js';

const hasFunds = ({ onChain, ledgerTotal }) => ledgerTotal !== '0' || (onChain ?? '0') !== '0';

/** Adds `surplus`: the holdings on chain less what is owed to traders, or null when unknown. */
const addSurplus = (holding) => ({
  ...holding,
  surplus: holding.onChain === null ? null : Decimal(holding.onChain).minus(holding.owedToTraders),
});

export function createSolvencyRouter({ pool, services, actions, renderPage }) {
  async function showLedger(request, response) {
    const [alerts, reconciliation] = await Promise.all([
      listOpenAlerts(pool),
      services.ledger.getLastReconciliation(),
    ]);
    const listTotals = (accountId) =>
      reconciliation?.systemTotals.filter((total) => total.accountId === accountId) ?? [];
    await renderPage(response, 'solvency', {
      title: 'Solvency',
      alerts,
      reconciliation,
      feeIncome: listTotals(SYSTEM_ACCOUNT_IDS.fees),
      badDebt: listTotals(SYSTEM_ACCOUNT_IDS.badDebt),
    });
  }

  async function showHoldings(request, response) {
    const { holdings = [], checkedAt } = (await findHoldingsSnapshot(pool)) ?? {};
    await renderPage(response, 'holdings', {
      title: 'Solvency',
      holdings: holdings.filter(hasFunds).map(addSurplus),
      checkedAt,
    });
  }

  async function submitHoldingsCheck({ staff }) {
    await actions.requestHoldingsCheck(staff);
    return { location: '/console/solvency/holdings', noticeKey: 'holdings_check_requested' };
  }

  async function submitReconciliation({ staff }) {
    await actions.requestReconciliation(staff);
    return { location: '/console/solvency', noticeKey: 'reconcile_requested' };
  }

  async function submitAlertDismissal({ staff, params }) {
    await actions.dismissAlert(staff, params.key);
    return { location: '/console/solvency', noticeKey: 'alert_dismissed' };
  }

  return express
    .Router()
    .get('/', showLedger)
    .get('/holdings', showHoldings)
    .post('/holdings', createFormHandler(showHoldings, submitHoldingsCheck))
    .post('/alerts/:key/dismiss', createFormHandler(showLedger, submitAlertDismissal))
    .post('/reconcile', createFormHandler(showLedger, submitReconciliation));
}
