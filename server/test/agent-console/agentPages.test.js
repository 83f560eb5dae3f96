import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createConsoleClient, signInStaff } from '../support/consoleClient.js';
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

const expectSignedOut = (agent) =>
  agent.get('/console/requests').expect(303).expect('Location', '/console/sign-in');

const runCreateAgent = (...args) =>
  promisify(execFile)(process.execPath, ['src/cli/createAgent.js', ...args], {
    env: { DATABASE_URL: server.config.databaseUrl },
  });

async function createRequest(trader, fields) {
  const { body } = await trader.api
    .post('/support-requests')
    .send({ category: 'other', subject: 'Help', description: 'Please', ...fields })
    .expect(200);
  return body;
}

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

describe('access', () => {
  test('the session cookie is HttpOnly, SameSite and limited to the console', () => {
    expect(staff.signInResponse.headers['set-cookie'][0]).toMatch(
      /; Path=\/console; HttpOnly; SameSite=Lax$/,
    );
  });

  test('pages allow no inline script and are not cached', async () => {
    const { headers } = await staff.agent.get('/console/requests').expect(200);
    expect(headers['content-security-policy']).toMatch(/^default-src 'none';.*script-src 'self';/);
    expect(headers['cache-control']).toBe('no-store');
  });

  test("a trader's token opens nothing, as a header or as the cookie", async () => {
    const { api, token } = await server.createTestUser();
    await expectSignedOut(api).set('Cookie', `console_session=${token}`);
  });

  test('an unknown address gets the same code page as a staff member', async () => {
    const response = await createConsoleClient(server).submitForm('/sign-in', {
      email: 'nobody@example.com',
    });
    expect(response).toMatchObject({ status: 200, text: expect.stringContaining('6-digit code') });
  });

  test('a wrong code is refused', async () => {
    const client = createConsoleClient(server);
    await client.submitForm('/sign-in', { email: staff.email });
    const { text } = await client.submitForm('/sign-in/code', { email: staff.email, code: '1' });
    expect(text).toContain('This code is wrong or has expired.');
    await expectSignedOut(client.agent);
  });

  test('a POST without the CSRF token is refused', async () => {
    await staff.agent
      .post('/console/sign-out')
      .type('form')
      .send({ csrfToken: 'wrong' })
      .expect(403);
    await staff.agent.post('/console/sign-out').expect(403);
  });

  test('signing out ends the session', async () => {
    const otherStaff = await signInStaff(server, 'agent');
    await otherStaff.submitForm('/sign-out');
    await expectSignedOut(otherStaff.agent);
  });

  test.each(['withdrawals', 'deposits', 'markets', 'treasury', 'solvency', 'audit'])(
    'an agent cannot open /console/%s',
    async (path) => {
      await staff.agent.get(`/console/${path}`).expect(403);
    },
  );

  test('an agent cannot freeze an account', async () => {
    const { userId } = await server.createTestUser();
    expect((await staff.submitForm(`/traders/${userId}/freeze`)).status).toBe(403);
  });

  test.each([
    'requests/abc',
    'requests/1',
    'requests?cursor=x',
    'traders/1',
    'verifications/999',
    'unknown',
  ])('/console/%s is a 404 page', async (path) => {
    await staff.agent.get(`/console/${path}`).expect(404, /Not found/);
  });
});

describe('create-agent', () => {
  test('creates an admin from an address as typed', async () => {
    const { stdout } = await runCreateAgent('--email', ' Lead@Example.com ', '--role', 'Admin');
    expect(stdout).toBe('lead@example.com can sign in at /console as an admin.\n');
  });

  test('--disable ends the sessions of a staff member', async () => {
    const otherStaff = await signInStaff(server, 'agent');
    await runCreateAgent('--email', otherStaff.email, '--disable');
    await expectSignedOut(otherStaff.agent);
  });
});

describe('requests', () => {
  test('the inbox keeps a request first when its trader writes again', async () => {
    const trader = await server.createTestUser();
    const { id } = await createRequest(trader, { subject: 'Older request' });
    await createRequest(trader, { subject: 'Newer request' });
    await trader.api
      .post(`/support-requests/${id}/messages`)
      .send({ clientMessageId: crypto.randomUUID(), text: 'Hello?' })
      .expect(200);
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

// Last, because it also expires the shared session.
test('a session expires after 12 hours', async () => {
  server.clock.advanceBy(12 * 60 * 60 * 1000);
  await expectSignedOut(staff.agent);
});
