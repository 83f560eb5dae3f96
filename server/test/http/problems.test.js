import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../support/startTestServer.js';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

test('a private operation returns 401 without a token', async () => {
  const { body } = await server.api.get('/balances').expect(401);
  expect(body.code).toBe('invalid_session');
});

test('a private operation accepts a session token', async () => {
  const trader = await server.createTestUser();
  const { body } = await trader.api.get('/balances').expect(200);
  expect(body).toEqual({ items: [], nextCursor: null });
});

test('an unknown path returns a 404 problem document', async () => {
  const response = await server.api.get('/unknown').expect(404);
  expect(response.type).toBe('application/problem+json');
});
