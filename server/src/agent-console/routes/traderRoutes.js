import express from 'express';
import { createFormHandler } from '../http/forms.js';
import { PAGE_SIZE, parsePageQuery, parseUuid, readText } from '../http/inputs.js';
import { requireAdmin } from '../http/sessionMiddleware.js';
import { loadTraderOverview } from './traderOverview.js';

const RECENT_REQUEST_COUNT = 10;

export function createTraderRouter(context) {
  const { services, actions, renderPage } = context;

  /** The search is a POST, which keeps e-mail addresses out of URLs and access logs. */
  async function showSearch({ body = {} }, response) {
    const query = readText(body, 'query');
    const traders = query ? await services.accounts.searchUsers({ query, limit: PAGE_SIZE }) : [];
    await renderPage(response, 'traders', {
      title: 'Traders',
      query,
      traders,
      isTruncated: traders.length === PAGE_SIZE,
    });
  }

  async function showTrader({ params, query }, response) {
    const userId = parseUuid(params.id);
    const [overview, requests, verifications] = await Promise.all([
      loadTraderOverview(context, userId, parsePageQuery(query)),
      services.support.listRequestsOfUser({ userId, limit: RECENT_REQUEST_COUNT }),
      services.verification.listUserVerifications(userId),
    ]);
    await renderPage(response, 'trader', { title: 'Trader', ...overview, requests, verifications });
  }

  async function submitFreeze({ staff, params }) {
    await actions.freezeAccount(staff, parseUuid(params.id));
    return { location: `/console/traders/${params.id}`, noticeKey: 'account_frozen' };
  }

  async function submitUnfreeze({ staff, params }) {
    await actions.unfreezeAccount(staff, parseUuid(params.id));
    return { location: `/console/traders/${params.id}`, noticeKey: 'account_unfrozen' };
  }

  return express
    .Router()
    .get('/traders', showSearch)
    .post('/traders', showSearch)
    .get('/traders/:id', showTrader)
    .post('/traders/:id/freeze', requireAdmin, createFormHandler(showTrader, submitFreeze))
    .post('/traders/:id/unfreeze', requireAdmin, createFormHandler(showTrader, submitUnfreeze));
}
