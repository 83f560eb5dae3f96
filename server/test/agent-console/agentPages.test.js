import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { signInStaff } from '../support/consoleClient.js';
import { waitForEmail } from '../support/emails.js';
import { startTestServer } from '../support/startTestServer.js';
import { createTestImage, uploadTestImage } from '../support/uploads.js';

const MARKUP = '<img src=x onerror=alert(1)>';
const ESCAPED_MARKUP = '&lt;img src=x onerror=alert(1)&gt;';

let server;
let staff;

beforeAll(async () => {
  server = await startTestServer();
  staff = await signInStaff(server, 'agent');
});
afterAll(() => server.stop());

async function createRequest(trader, fields) {
  const { body } = await trader.api
    .post('/support-requests')
    .send({ category: 'other', subject: 'Help', description: 'Please', ...fields })
    .expect(200);
  return body;
}

const sendTraderMessage = (trader, requestId) =>
  trader.api
    .post(`/support-requests/${requestId}/messages`)
    .send({ clientMessageId: crypto.randomUUID(), text: 'Hello?' })
    .expect(200);

async function submitVerification(legalName = 'Ada Example') {
  const trader = await server.createTestUser({ kycStatus: 'none' });
  await server.services.verification.submitVerification(trader.userId, {
    legalName,
    dateOfBirth: '1990-05-17',
    country: 'PT',
    documentUploadId: await uploadTestImage(trader),
    selfieUploadId: await uploadTestImage(trader),
  });
  const [verification] = await server.services.verification.listUserVerifications(trader.userId);
  return { trader, verification };
}

describe('resolving', () => {
  /** Loads the request's page, and returns a function that submits its Resolve form. */
  async function loadResolveForm(requestId) {
    const html = await staff.getPage(`/requests/${requestId}`);
    const [, lastSeenMessageId] = html.match(/name="lastSeenMessageId" value="(\d+)"/);
    return () => staff.submitForm(`/requests/${requestId}/resolve`, { lastSeenMessageId });
  }

  const getStatus = async (requestId) =>
    (await server.services.support.getRequest({ requestId })).status;

  test('sets the status to resolved', async () => {
    const { id } = await createRequest(await server.createTestUser());
    const submitResolveForm = await loadResolveForm(id);
    await submitResolveForm();
    expect(await getStatus(id)).toBe('resolved');
  });

  test('is refused when a message arrived after the page was loaded', async () => {
    const trader = await server.createTestUser();
    const { id } = await createRequest(trader);
    const submitResolveForm = await loadResolveForm(id);
    await sendTraderMessage(trader, id);
    expect((await submitResolveForm()).text).toContain('A new message has arrived.');
    expect(await getStatus(id)).toBe('open');
  });
});

describe('requests', () => {
  test('the title of the inbox starts with the number of open requests', async () => {
    await createRequest(await server.createTestUser());
    const { items } = await server.services.support.listRequestsByStatus({
      status: 'open',
      limit: 20,
    });
    expect(await staff.getPage('/requests')).toContain(`<title>(${items.length}) Inbox`);
  });

  test("the chat shows the trader's language", async () => {
    const trader = await server.createTestUser();
    await server.pool.query(`UPDATE users SET language = 'tr' WHERE id = $1`, [trader.userId]);
    const { id } = await createRequest(trader);
    expect(await staff.getPage(`/requests/${id}`)).toContain('Turkish');
  });

  test('the inbox keeps a request first when its trader writes again', async () => {
    const trader = await server.createTestUser();
    const { id } = await createRequest(trader, { subject: 'Older request' });
    await createRequest(trader, { subject: 'Newer request' });
    await sendTraderMessage(trader, id);
    expect(await staff.getPage('/requests')).toMatch(/Older request.*Newer request/s);
  });

  test('a reply that is submitted twice is stored once', async () => {
    const { id } = await createRequest(await server.createTestUser());
    const fields = { submissionId: crypto.randomUUID(), text: 'On it.' };
    await staff.submitForm(`/requests/${id}/reply`, fields);
    await staff.submitForm(`/requests/${id}/reply`, fields);
    expect(await server.services.support.getRequest({ requestId: id })).toMatchObject({
      unreadCount: 1,
    });
  });

  test('an overlong reply is refused and stays in the form', async () => {
    const { id } = await createRequest(await server.createTestUser());
    const reply = 'a'.repeat(4001);
    const { text } = await staff.submitForm(`/requests/${id}/reply`, { text: reply });
    expect(text).toContain('This is too long: 4001 of 4000 characters.');
    expect(text).toContain(`${reply}</textarea>`);
  });

  test('markup in a subject, message and file name is shown as text', async () => {
    const trader = await server.createTestUser();
    const image = await createTestImage().png().toBuffer();
    const { body: upload } = await trader.api
      .post('/uploads')
      .attach('file', image, `File ${MARKUP}.png`);
    const { id } = await createRequest(trader, {
      subject: `Subject ${MARKUP}`,
      description: `Message ${MARKUP}`,
      attachments: [upload.id],
    });
    const html = (await staff.getPage('/requests')) + (await staff.getPage(`/requests/${id}`));
    expect(html).not.toContain(MARKUP);
    for (const prefix of ['Subject', 'Message', 'File']) {
      expect(html).toContain(`${prefix} ${ESCAPED_MARKUP}`);
    }
  });
});

describe('verifications', () => {
  test('markup in a legal name is shown as text', async () => {
    const { verification } = await submitVerification(MARKUP);
    for (const path of ['/verifications', `/verifications/${verification.id}`]) {
      const html = await staff.getPage(path);
      expect(html).toContain(ESCAPED_MARKUP);
      expect(html).not.toContain(MARKUP);
    }
  });

  test('a rejection e-mails its reason as text', async () => {
    const { trader, verification } = await submitVerification();
    await staff.submitForm(`/verifications/${verification.id}/reject`, { reason: MARKUP });
    expect((await waitForEmail(server, trader.email)).html).toContain(ESCAPED_MARKUP);
  });

  test('the audit entry of a document view survives the purge of the trader', async () => {
    const { trader, verification } = await submitVerification();
    await staff.agent.get(`/console/verifications/${verification.id}/document`).expect(200);
    await server.pool.query('DELETE FROM users WHERE id = $1', [trader.userId]);
    const { rows } = await server.pool.query(
      `SELECT staff_id, target_id, details FROM audit_entries WHERE action = 'document_viewed'`,
    );
    expect(rows).toEqual([
      { staff_id: staff.id, target_id: verification.id, details: { photo: 'document' } },
    ]);
  });

  test('the unaudited attachment route does not serve an identity document', async () => {
    const { trader, verification } = await submitVerification();
    const { id } = await createRequest(trader);
    await staff.agent
      .get(`/console/requests/${id}/attachments/${verification.documentUploadId}`)
      .expect(404);
  });
});
