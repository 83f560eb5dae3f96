import { randomUUID } from 'node:crypto';
import { runTransaction } from '../db/queries.js';
import { buildPage } from '../http/pagination.js';
import { publishRequestChange } from './supportEvents.js';
import * as repository from './supportRepository.js';
import {
  assertAttachmentCount,
  assertHasText,
  assertOpenRequestCount,
  assertRequestVisible,
} from './supportRules.js';

/** Functions that take an optional `userId` refuse the requests of other traders. Staff omit it. */
export function createRequestService({ pool, clock, messageBus, services }) {
  async function changeRequest({ requestId, userId }, applyChange) {
    const request = await runTransaction(pool, async (client) => {
      const lockedRequest = await repository.lockRequest(client, requestId);
      assertRequestVisible(lockedRequest, { requestId, userId });
      await applyChange(client, lockedRequest);
      return repository.findRequest(client, requestId);
    });
    publishRequestChange(messageBus, request);
    return request;
  }

  /** Returns the order or transfer that `reference` names, or throws 404 unless it is the trader's own. */
  const getReferencedEntity = (userId, { type, id }) =>
    type === 'order'
      ? services.orders.getOrder(userId, id)
      : services.wallet.getTransfer(userId, id);

  return {
    getReferencedEntity,

    async createRequest({ userId, clientRequestId = randomUUID(), attachments = [], ...fields }) {
      assertHasText('subject', fields.subject);
      assertHasText('description', fields.description);
      assertAttachmentCount(attachments);
      if (fields.reference) {
        await getReferencedEntity(userId, fields.reference);
      }
      const description = fields.description.trim();
      const createdAt = clock.now();

      const request = await runTransaction(pool, async (client) => {
        const requestId = await repository.insertRequest(client, {
          ...fields,
          userId,
          clientRequestId,
          subject: fields.subject.trim().replaceAll(/\s+/g, ' '),
          description,
          attachments,
          createdAt,
        });
        if (requestId !== null) {
          assertOpenRequestCount(await repository.countOpenRequests(client, userId));
          await services.uploads.attachUploads(client, userId, attachments);
          await repository.insertMessage(client, {
            requestId,
            clientMessageId: clientRequestId,
            sender: 'trader',
            text: description,
            attachments,
            createdAt,
          });
        }
        return repository.findRequestByClientId(client, userId, clientRequestId);
      });
      publishRequestChange(messageBus, request);
      return request;
    },

    async getRequest({ requestId, userId }) {
      const request = await repository.findRequest(pool, requestId);
      assertRequestVisible(request, { requestId, userId });
      return request;
    },

    async listRequestsOfUser({ userId, cursor, limit }) {
      const rows = await repository.listRequestsOfUser(pool, { userId, cursor, limit: limit + 1 });
      return buildPage(rows, limit, (row) => row.lastMessageId);
    },

    async listRequestsByStatus({ status, cursor, limit }) {
      const rows = await repository.listRequestsByStatus(pool, {
        status,
        cursor,
        limit: limit + 1,
      });
      return buildPage(rows, limit, (row) => row.queueSequence);
    },

    markRead: ({ requestId, userId, messageId }) =>
      changeRequest({ requestId, userId }, (client) =>
        repository.updateReadMark(client, { requestId, messageId }),
      ),

    /** `onChange(client, { lastMessageId })` runs inside the transaction. */
    resolveRequest: ({ requestId, userId }, onChange) =>
      changeRequest({ requestId, userId }, async (client, { lastMessageId }) => {
        const changedAt = clock.now();
        await repository.updateStatus(client, { requestId, status: 'resolved', changedAt });
        await onChange?.(client, { lastMessageId });
      }),

    getSummary: (userId) => repository.getSummary(pool, userId),

    canReadChannel: async ({ userId, channelId }) =>
      /^[0-9a-f-]{36}$/.test(channelId) && repository.isChannelOwner(pool, { userId, channelId }),
  };
}
