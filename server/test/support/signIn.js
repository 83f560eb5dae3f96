import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { readEmailCode } from './emails.js';

export const createEmailAddress = () => `${randomUUID()}@example.com`;

export const getWrongCode = (code) => (code === '000000' ? '000001' : '000000');

export async function requestSignInCode(server, email) {
  const { code } = await readEmailCode(server, email, () =>
    server.api.post('/auth/code').send({ email }).expect(204),
  );
  return code;
}

/** Signs in with an e-mail code. The result is the response body, plus an `api` agent that sends its token. */
export async function signInByEmail(server, email, device) {
  const code = await requestSignInCode(server, email);
  const { body } = await server.api.post('/auth/verify').send({ email, code, device }).expect(200);
  return { ...body, api: supertest.agent(server.url).auth(body.token, { type: 'bearer' }) };
}
