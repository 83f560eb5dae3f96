import express from 'express';
import { buildPage } from '../../http/pagination.js';
import { AUDIT_ACTION_TYPES } from '../audit/auditActionTypes.js';
import { listAuditEntries } from '../audit/auditRepository.js';
import { parsePageQuery } from '../http/inputs.js';

export function createAuditRouter({ pool, renderPage }) {
  return express.Router().get('/', async ({ query }, response) => {
    const { cursor, limit } = parsePageQuery(query);
    const action = Object.keys(AUDIT_ACTION_TYPES).find((name) => name === query.action);
    const entries = await listAuditEntries(pool, { action, cursor, limit: limit + 1 });
    await renderPage(response, 'audit', {
      title: 'Audit log',
      actionTypes: AUDIT_ACTION_TYPES,
      selectedAction: action ?? '',
      page: buildPage(entries, limit),
    });
  });
}
