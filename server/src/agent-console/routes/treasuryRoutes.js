import express from 'express';
import { listBalances } from '../../ledger/ledgerRepository.js';
import { SYSTEM_ACCOUNT_IDS } from '../../ledger/systemAccounts.js';
import { createFormHandler } from '../http/forms.js';
import { parseAmount, parseChoice, parseUuid } from '../http/inputs.js';
import { getAsset } from './getAsset.js';

const DESTINATIONS = ['insuranceFund', 'futuresMarketMaker'];

export function createTreasuryRouter({ pool, services, actions, renderPage }) {
  async function loadDepositAddress(selectedKey) {
    const depositOptions = (await services.wallet.listAvailableNetworks())
      .filter((option) => option.depositEnabled)
      .map((option) => ({ ...option, key: `${option.asset}-${option.network}` }));
    const selectedOption = depositOptions.find((option) => option.key === selectedKey);
    const depositAddress =
      selectedOption &&
      (await services.wallet.getDepositAddress({
        accountId: SYSTEM_ACCOUNT_IDS.operator,
        asset: selectedOption.asset,
        network: selectedOption.network,
      }));
    return { depositOptions, selectedOption, depositAddress };
  }

  async function showTreasury({ query }, response) {
    const [operatorBalances, insuranceBalances, marketMakerBalances, deposit] = await Promise.all([
      listBalances(pool, SYSTEM_ACCOUNT_IDS.operator),
      listBalances(pool, SYSTEM_ACCOUNT_IDS.insuranceFund),
      listBalances(pool, SYSTEM_ACCOUNT_IDS.futuresMarketMaker),
      loadDepositAddress(query.deposit),
    ]);
    await renderPage(response, 'treasury', {
      title: 'Treasury',
      destinations: DESTINATIONS,
      operatorBalances,
      insuranceBalances,
      marketMakerBalances,
      ...deposit,
    });
  }

  async function submitAllocation({ staff, body }) {
    const { symbol, precision } = await getAsset(services, body.asset);
    const { isDuplicate } = await actions.allocateFunds(staff, {
      submissionId: parseUuid(body.submissionId),
      destination: parseChoice(body, 'destination', DESTINATIONS),
      asset: symbol,
      amount: parseAmount(body, 'amount', { precision }),
    });
    return { location: '/console/treasury', noticeKey: 'funds_allocated', isDuplicate };
  }

  return express
    .Router()
    .get('/', showTreasury)
    .post('/allocations', createFormHandler(showTreasury, submitAllocation));
}
