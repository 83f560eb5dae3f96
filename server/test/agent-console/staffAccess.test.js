import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { createConsoleClient, signInStaff } from '../support/consoleClient.js';
import { startTestServer } from '../support/startTestServer.js';

let server;
let staff;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  staff = await signInStaff(server, 'agent');
});
afterAll(() => server.stop());

const expectSignedOut = (agent) =>
  agent.get('/console/requests').expect(303).expect('Location', '/console/sign-in');

const runCreateAgent = (...args) =>
  promisify(execFile)(process.execPath, ['src/cli/createAgent.js', ...args], {
    env: { DATABASE_URL: server.config.databaseUrl },
  });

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
    await staff.submitForm('/sign-out');
    await expectSignedOut(staff.agent);
  });

  test('a session expires after 12 hours', async () => {
    server.clock.advanceBy(12 * 60 * 60 * 1000);
    await expectSignedOut(staff.agent);
  });

  test.each([
    ['/console/verifications', 'text/html', '/console/verifications'],
    ['/console/events', 'text/event-stream', '/console/requests'],
  ])('after GET %s with Accept=%s, signing in opens %s', async (path, accept, expectedPath) => {
    const client = createConsoleClient(server);
    await client.agent.get(path).set('Accept', accept).expect(303);
    const { signInResponse } = await signInStaff(server, 'agent', client);
    expect(signInResponse.headers.location).toBe(expectedPath);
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
    await runCreateAgent('--email', staff.email, '--disable');
    await expectSignedOut(staff.agent);
  });
});
