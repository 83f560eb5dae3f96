import supertest from 'supertest';
import { expect } from 'vitest';
import { createConsoleClient } from '../consoleClient.js';
import { readEmailCode } from '../emails.js';
import { signInByEmail } from '../signIn.js';
import { TEST_PIN } from '../transfers.js';
import { uploadTestImage } from '../uploads.js';

/** Signs in to the console over HTTPS. The result's `submitForm` expects the form to be accepted. */
export async function signInAdmin({ environment, certificate, smtpServer }, email) {
  const client = createConsoleClient({ url: environment.PUBLIC_URL });
  client.agent.ca(certificate.pem);

  async function submitForm(path, fields) {
    const { status } = await client.submitForm(path, fields);
    expect(status, `path=${path}`).toBe(303);
  }

  const { code } = await readEmailCode(smtpServer, email, () =>
    client.submitForm('/sign-in', { email }),
  );
  await submitForm('/sign-in/code', { email, code });
  return { getPage: client.getPage, submitForm };
}

/** Signs up over HTTPS, accepts the terms, sets a PIN and submits an identity for review. */
export async function signUpTrader({ environment, certificate, smtpServer }, email) {
  const url = environment.PUBLIC_URL;
  const api = supertest.agent(url).ca(certificate.pem);
  const { token } = await signInByEmail({ ...smtpServer, url, api }, email);
  const trader = { email, token, api: api.auth(token, { type: 'bearer' }) };

  await api.patch('/account').send({ hasAcceptedTerms: true }).expect(200);
  expect((await api.post('/auth/pin').send({ pin: TEST_PIN })).ok).toBe(true);
  const identity = {
    legalName: 'Test Trader',
    dateOfBirth: '1990-01-01',
    country: 'PT',
    documentUploadId: await uploadTestImage(trader),
    selfieUploadId: await uploadTestImage(trader),
  };
  await api.post('/account/verification').send(identity).expect(200);
  return trader;
}
