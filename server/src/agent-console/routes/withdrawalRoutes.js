import express from 'express';
import { createFormHandler } from '../http/forms.js';
import { parseAmount, parsePageQuery, parseSerialId } from '../http/inputs.js';
import { getAsset } from './getAsset.js';

const QUEUE_PATH = '/console/withdrawals';

export function createWithdrawalRouter({ services, actions, renderPage }) {
  async function showQueue({ query }, response) {
    const page = await services.wallet.listWithdrawalsInReview(parsePageQuery(query));
    await renderPage(response, 'withdrawals', { title: 'Withdrawals', page });
  }

  async function showThresholds(request, response) {
    const thresholds = await services.wallet.listReviewThresholds();
    await renderPage(response, 'thresholds', { title: 'Withdrawals', thresholds });
  }

  async function submitApproval({ staff, params }) {
    await actions.approveWithdrawal(staff, parseSerialId(params.id));
    return { location: QUEUE_PATH, noticeKey: 'withdrawal_approved' };
  }

  async function submitRejection({ staff, params }) {
    await actions.rejectWithdrawal(staff, parseSerialId(params.id));
    return { location: QUEUE_PATH, noticeKey: 'withdrawal_rejected' };
  }

  async function submitThreshold({ staff, params, body }) {
    const { symbol, precision } = await getAsset(services, params.asset);
    const amount = parseAmount(body, 'amount', { precision, isZeroAllowed: true });
    await actions.setReviewThreshold(staff, symbol, amount);
    return { location: `${QUEUE_PATH}/thresholds`, noticeKey: 'threshold_set' };
  }

  return express
    .Router()
    .get('/', showQueue)
    .get('/thresholds', showThresholds)
    .post('/thresholds/:asset', createFormHandler(showThresholds, submitThreshold))
    .post('/:id/approve', createFormHandler(showQueue, submitApproval))
    .post('/:id/reject', createFormHandler(showQueue, submitRejection));
}
