import { MAX_MESSAGE_LENGTH } from '@daric/trading-rules/support';
import express from 'express';
import { throwNotFound } from '../http/errors.js';
import { createFormHandler } from '../http/forms.js';
import { parsePageQuery, parseRequiredText, parseSerialId, parseUuid } from '../http/inputs.js';
import { loadTraderOverview } from './traderOverview.js';

const STATUSES = ['open', 'awaiting_user', 'resolved'];
const RECENT_TRANSFER_COUNT = 5;

export function createRequestRouter(context) {
  const { services, actions, renderPage } = context;

  async function showInbox({ query }, response) {
    const status = STATUSES.includes(query.status) ? query.status : 'open';
    const page = await services.support.listRequestsByStatus({ status, ...parsePageQuery(query) });
    await renderPage(response, 'inbox', { title: 'Inbox', statuses: STATUSES, status, page });
  }

  async function showRequest({ params, query }, response) {
    const requestId = parseSerialId(params.id);
    const request = await services.support.getRequest({ requestId });
    const [messages, overview, referencedEntity] = await Promise.all([
      services.support.listMessages({ requestId, ...parsePageQuery(query) }),
      loadTraderOverview(context, request.userId, { limit: RECENT_TRANSFER_COUNT }),
      request.reference && services.support.getReferencedEntity(request.userId, request.reference),
    ]);
    const uploads = await services.uploads.listUploadDetails(
      messages.items.flatMap((message) => message.attachments),
    );
    await renderPage(response, 'request', {
      title: `Request ${requestId}`,
      // A refused form renders this page at the address of its action.
      canonicalPath: response.locals.failure && `/console/requests/${requestId}`,
      request,
      messages,
      referencedEntity,
      fileNamesByUploadId: new Map(uploads.map(({ id, fileName }) => [id, fileName])),
      ...overview,
    });
  }

  /** Serves only the request's own attachments, so an identity photo cannot bypass the audit log. */
  async function sendAttachment({ params }, response) {
    const uploadId = parseUuid(params.uploadId);
    if (!(await services.support.hasAttachment(parseSerialId(params.id), uploadId))) {
      throwNotFound();
    }
    const { contentType, content } = await services.uploads.findUpload(uploadId);
    response.type(contentType).send(content);
  }

  async function submitReply({ staff, params, body }) {
    await actions.replyToRequest(staff, {
      requestId: parseSerialId(params.id),
      clientMessageId: parseUuid(body.submissionId),
      text: parseRequiredText(body, 'text', {
        maxLength: MAX_MESSAGE_LENGTH,
        emptyMessage: 'Write a reply first.',
      }),
    });
    return { location: `/console/requests/${params.id}` };
  }

  async function submitResolution({ staff, params, body }) {
    await actions.resolveRequest(staff, {
      requestId: parseSerialId(params.id),
      lastSeenMessageId: parseSerialId(body.lastSeenMessageId),
    });
    return { location: '/console/requests', noticeKey: 'request_resolved' };
  }

  return express
    .Router()
    .get('/', (request, response) => response.redirect(303, '/console/requests'))
    .get('/requests', showInbox)
    .get('/requests/:id', showRequest)
    .get('/requests/:id/attachments/:uploadId', sendAttachment)
    .post('/requests/:id/reply', createFormHandler(showRequest, submitReply))
    .post('/requests/:id/resolve', createFormHandler(showRequest, submitResolution));
}
