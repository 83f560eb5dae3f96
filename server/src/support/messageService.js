import { randomUUID } from 'node:crypto';
import { runTransaction } from '../db/queries.js';
import { buildPage } from '../http/pagination.js';
import { enqueueJob } from '../jobs/enqueueJob.js';
import { publishRequestChange } from './supportEvents.js';
import * as repository from './supportRepository.js';
import { assertAttachmentCount, assertHasText, assertRequestVisible } from './supportRules.js';

export const REPLY_EMAIL_JOB = 'send_support_reply_email';

// Long enough for an open thread to send its read mark, also while it polls.
const REPLY_EMAIL_DELAY_MS = 15_000;

const STATUS_BY_SENDER = { trader: 'open', agent: 'awaiting_user' };

export function createMessageService({ pool, clock, messageBus, services }) {
  /** Stores `draft` once per `clientMessageId`; `onInsert(client, message)` runs only that once. */
  async function addMessage(draft, onInsert) {
    const { requestId, userId, clientMessageId, sender, attachments } = draft;
    assertAttachmentCount(attachments);
    if (attachments.length === 0) {
      assertHasText('text', draft.text);
    }

    const { message, changedRequest } = await runTransaction(pool, async (client) => {
      assertRequestVisible(await repository.lockRequest(client, requestId), { requestId, userId });
      const duplicate = await repository.findMessageByClientId(client, requestId, clientMessageId);
      if (duplicate) {
        return { message: duplicate };
      }
      const createdAt = clock.now();
      const text = draft.text.trim();
      const message = await repository.insertMessage(client, { ...draft, text, createdAt });
      const status = STATUS_BY_SENDER[sender];
      await repository.updateStatus(client, { requestId, status, changedAt: createdAt });
      await onInsert(client, message);
      return { message, changedRequest: await repository.findRequest(client, requestId) };
    });

    if (changedRequest) {
      publishRequestChange(messageBus, changedRequest, message);
    }
    return message;
  }

  return {
    addTraderMessage: ({ attachments = [], ...draft }) =>
      addMessage({ ...draft, attachments, sender: 'trader' }, (client) =>
        services.uploads.attachUploads(client, draft.userId, attachments),
      ),

    /** `onChange(client)` runs inside the transaction. */
    addAgentReply: ({ clientMessageId = randomUUID(), ...draft }, onChange) =>
      addMessage(
        { ...draft, clientMessageId, attachments: [], sender: 'agent' },
        async (client, { id, requestId }) => {
          const payload = { requestId, messageId: id };
          await enqueueJob(client, REPLY_EMAIL_JOB, payload, { delayMs: REPLY_EMAIL_DELAY_MS });
          await onChange?.(client);
        },
      ),

    async listMessages({ requestId, cursor, limit }) {
      const rows = await repository.listMessages(pool, { requestId, cursor, limit: limit + 1 });
      return buildPage(rows, limit);
    },

    hasAttachment: (requestId, uploadId) => repository.hasAttachment(pool, requestId, uploadId),

    /** Sends one e-mail for each run of unread replies. */
    sendReplyEmail: ({ requestId, messageId }) =>
      runTransaction(pool, async (client) => {
        const request = await repository.claimReplyEmail(client, { requestId, messageId });
        if (request) {
          await services.mail.enqueueMail(client, {
            userId: request.userId,
            template: 'support.reply',
            values: { requestId, subject: request.subject },
          });
        }
      }),
  };
}
