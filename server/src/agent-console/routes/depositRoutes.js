import { normalizeEmail } from '@daric/trading-rules/credentials';
import express from 'express';
import { SYSTEM_ACCOUNT_IDS } from '../../ledger/systemAccounts.js';
import { FormError } from '../http/errors.js';
import { createFormHandler } from '../http/forms.js';
import { parsePageQuery, parseSerialId, readText } from '../http/inputs.js';

const ASSIGNED_RESULT = { location: '/console/deposits', noticeKey: 'deposit_assigned' };

export function createDepositRouter({ services, actions, renderPage }) {
  async function showQueue({ query }, response) {
    const page = await services.wallet.listHeldDeposits(parsePageQuery(query));
    await renderPage(response, 'deposits', { title: 'Held deposits', page, cursor: query.cursor });
  }

  async function submitTraderAssignment({ staff, params, body }) {
    const query = normalizeEmail(readText(body, 'trader'));
    const [trader] = await services.accounts.searchUsers({ query, limit: 1 });
    // The search also matches a prefix, which is not enough to move money.
    if (trader?.email !== query && trader?.id !== query) {
      throw new FormError('No trader has this e-mail address or ID.', 'trader');
    }
    await actions.assignDeposit(staff, parseSerialId(params.id), trader.id);
    return ASSIGNED_RESULT;
  }

  async function submitOperatorAssignment({ staff, params }) {
    await actions.assignDeposit(staff, parseSerialId(params.id), SYSTEM_ACCOUNT_IDS.operator);
    return ASSIGNED_RESULT;
  }

  return express
    .Router()
    .get('/', showQueue)
    .post('/:id/assign', createFormHandler(showQueue, submitTraderAssignment))
    .post('/:id/assign-to-operator', createFormHandler(showQueue, submitOperatorAssignment));
}
