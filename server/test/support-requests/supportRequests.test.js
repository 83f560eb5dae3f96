import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { SEND_MAIL_JOB } from '../../src/mail/mailService.js';
import { REPLY_EMAIL_JOB } from '../../src/support/messageService.js';
import { connectTestSocket } from '../support/connectTestSocket.js';
import { startTestServer } from '../support/startTestServer.js';
import { uploadTestImage } from '../support/uploads.js';
import { waitUntil } from '../support/waitUntil.js';

let server;
let trader;

beforeAll(async () => {
  server = await startTestServer({ config: { areRateLimitsEnabled: true } });
});
afterAll(() => server.stop());
beforeEach(async () => {
  trader = await server.createTestUser();
});

const REQUEST_FIELDS = {
  category: 'deposit',
  subject: 'Deposit not showing',
  description: 'I sent 500 USDT.',
};

const postRequest = (fields) =>
  trader.api.post('/support-requests').send({ ...REQUEST_FIELDS, ...fields });
const createRequest = async (fields) => (await postRequest(fields).expect(200)).body;
const getBody = async (path) => (await trader.api.get(path).expect(200)).body;
const postMessage = ({ id }, fields) =>
  trader.api
    .post(`/support-requests/${id}/messages`)
    .send({ clientMessageId: randomUUID(), text: 'Any news?', ...fields });
const markRead = ({ id }, message) =>
  trader.api.put(`/support-requests/${id}/read-mark`).send({ messageId: message.id }).expect(200);
const replyAsAgent = async ({ id }, text = 'We are on it.') =>
  (await server.api.post('/dev/support-replies').send({ requestId: id, text }).expect(200)).body;

describe('POST /support-requests', () => {
  test('opens a request whose first message is its description', async () => {
    const attachments = [await uploadTestImage(trader)];
    const request = await createRequest({ attachments });
    expect(request).toMatchObject({ ...REQUEST_FIELDS, status: 'open', attachments });
    const { items } = await getBody(`/support-requests/${request.id}/messages`);
    expect(items).toMatchObject([{ sender: 'trader', text: 'I sent 500 USDT.', attachments }]);
  });

  test('returns one request for concurrent repeats of a clientRequestId', async () => {
    const fields = { clientRequestId: randomUUID() };
    const [first, second] = await Promise.all([createRequest(fields), createRequest(fields)]);
    expect(second.id).toBe(first.id);
  });

  test.each([
    ['a blank subject', { subject: ' \n' }, 'empty_text'],
    ['an overlong description', { description: 'a'.repeat(4001) }, 'invalid_request'],
    ['a NUL character', { description: 'a\0' }, 'invalid_request'],
    [
      'a fourth attachment',
      { attachments: Array.from({ length: 4 }, () => randomUUID()) },
      'too_many_attachments',
    ],
  ])('refuses %s', async (_, fields, expectedCode) => {
    expect((await postRequest(fields)).body.code).toBe(expectedCode);
  });

  test("refuses another trader's upload", async () => {
    const attachments = [await uploadTestImage(await server.createTestUser())];
    expect((await postRequest({ attachments })).body.code).toBe('upload_not_found');
  });

  test.each(['order', 'transfer'])('refuses a reference to an unknown %s', async (type) => {
    await postRequest({ reference: { type, id: '999' } }).expect(404);
  });

  test('refuses an eleventh open request', async () => {
    await Promise.all(Array.from({ length: 10 }, () => createRequest()));
    expect((await postRequest()).body.code).toBe('too_many_open_requests');
  });
});

describe('messages', () => {
  test("an agent's reply sets awaiting_user and counts as unread", async () => {
    await replyAsAgent(await createRequest());
    expect((await getBody('/support-requests')).items).toMatchObject([
      { status: 'awaiting_user', unreadCount: 1 },
    ]);
  });

  test("a trader's message reopens a resolved request", async () => {
    const request = await createRequest();
    const { body } = await trader.api.post(`/support-requests/${request.id}/resolution`);
    expect(body.status).toBe('resolved');
    await postMessage(request).expect(200);
    expect((await getBody(`/support-requests/${request.id}`)).status).toBe('open');
  });

  test('concurrent repeats of a clientMessageId store one message', async () => {
    const request = await createRequest();
    const fields = { clientMessageId: randomUUID() };
    await Promise.all([
      postMessage(request, fields).expect(200),
      postMessage(request, fields).expect(200),
    ]);
    expect((await getBody(`/support-requests/${request.id}/messages`)).items).toHaveLength(2);
  });

  test('are paged newest first', async () => {
    const request = await createRequest();
    await replyAsAgent(request, 'Second');
    const path = `/support-requests/${request.id}/messages?limit=1`;
    const firstPage = await getBody(path);
    expect(firstPage.items).toMatchObject([{ text: 'Second' }]);
    expect(await getBody(`${path}&cursor=${firstPage.nextCursor}`)).toMatchObject({
      items: [{ text: 'I sent 500 USDT.' }],
      nextCursor: null,
    });
  });

  test('the 31st message in a minute is rate limited', async () => {
    const request = await createRequest();
    await Promise.all(Array.from({ length: 30 }, () => postMessage(request).expect(200)));
    await postMessage(request).expect(429);
  });

  test('a read mark leaves later replies unread', async () => {
    const request = await createRequest();
    const firstReply = await replyAsAgent(request);
    await replyAsAgent(request);
    await markRead(request, firstReply);
    expect(await getBody('/support-summary')).toEqual({ unreadCount: 1 });
  });

  test("every route returns 404 for another trader's request", async () => {
    const path = `/support-requests/${(await createRequest()).id}`;
    const { api } = await server.createTestUser();
    await api.get(path).expect(404);
    await api.get(`${path}/messages`).expect(404);
    await api
      .post(`${path}/messages`)
      .send({ clientMessageId: randomUUID(), text: 'Hi' })
      .expect(404);
    await api.put(`${path}/read-mark`).send({ messageId: '1' }).expect(404);
    await api.post(`${path}/resolution`).expect(404);
  });
});

describe('the support channel', () => {
  test('delivers a reply to the owner', async () => {
    const request = await createRequest();
    const socket = await connectTestSocket(server, { token: trader.token });
    await socket.subscribe(`support:${request.channelId}`);
    await replyAsAgent(request, 'It has arrived.');
    const frame = await socket.waitForFrame(({ t }) => t === 'support_message');
    expect(frame).toMatchObject({
      channelId: request.channelId,
      sender: 'agent',
      text: 'It has arrived.',
    });
    expect(frame).not.toHaveProperty('agentName');
  });

  test('is not readable by another trader', async () => {
    const { channelId } = await createRequest();
    const { userId } = await server.createTestUser();
    expect(await server.services.support.canReadChannel({ userId, channelId })).toBe(false);
  });
});

describe('the reply e-mail', () => {
  /** Runs the delayed jobs now, and returns the trader's e-mails once the mail queue is empty. */
  async function deliverReplyEmails() {
    await server.pool.query(
      `SELECT graphile_worker.reschedule_jobs(array_agg(id), run_at => now())
       FROM graphile_worker.jobs WHERE task_identifier = $1`,
      [REPLY_EMAIL_JOB],
    );
    await waitUntil(async () => {
      const { rowCount } = await server.pool.query(
        'SELECT FROM graphile_worker.jobs WHERE task_identifier = ANY($1)',
        [[REPLY_EMAIL_JOB, SEND_MAIL_JOB]],
      );
      return rowCount === 0;
    });
    return server.services.devInbox.listEmails(trader.email);
  }

  test('is sent once for consecutive unread replies', async () => {
    const request = await createRequest();
    await replyAsAgent(request);
    await replyAsAgent(request);
    expect(await deliverReplyEmails()).toMatchObject([
      { subject: 'Daric Support replied to your request' },
    ]);
  });

  test('is not sent for a reply that the trader has read', async () => {
    const request = await createRequest();
    await markRead(request, await replyAsAgent(request));
    expect(await deliverReplyEmails()).toEqual([]);
  });

  test('shows markup in the subject as text', async () => {
    await replyAsAgent(await createRequest({ subject: '<b>Help</b> {{requestId}}' }));
    const [{ text, html }] = await deliverReplyEmails();
    expect(text).toContain('<b>Help</b> {{requestId}}');
    expect(html).toContain('&lt;b&gt;Help&lt;/b&gt;');
  });
});
