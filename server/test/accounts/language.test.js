import { afterAll, beforeAll, expect, test } from 'vitest';
import { readEmailCode, waitForEmail } from '../support/emails.js';
import { createEmailAddress, requestSignInCode, signInByEmail } from '../support/signIn.js';
import { startTestServer } from '../support/startTestServer.js';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

test.each([
  ['es', 'Tu código de inicio de sesión'],
  ['pt-BR', 'Seu código de acesso'],
  ['tr', 'Giriş kodunuz'],
  ['zh-Hans', '您的登录验证码'],
])(
  'the first sign-in code is sent in the requested language %s',
  async (language, expectedHeading) => {
    const email = createEmailAddress();
    await server.api.post('/auth/code').send({ email, language }).expect(204);
    const { text } = await waitForEmail(server, email);
    expect(text).toContain(expectedHeading);
  },
);

test('a new account stores the language of its first sign-in', async () => {
  const email = createEmailAddress();
  const code = await requestSignInCode(server, email);
  const { body } = await server.api
    .post('/auth/verify')
    .send({ email, code, language: 'pt-BR' })
    .expect(200);
  expect(body.user.language).toBe('pt-BR');
});

test('an e-mail follows the language stored on the account', async () => {
  const email = createEmailAddress();
  const { api } = await signInByEmail(server, email);
  await api.patch('/account').send({ language: 'tr' }).expect(200);
  const code = await requestSignInCode(server, email);
  const { subject } = await waitForEmail(server, email, new RegExp(code));
  expect(subject).toBe(`Daric giriş kodunuz: ${code}`);
});

test.each([
  ['İREM@MAİL.EXAMPLE.COM', 'irem@mail.example.com'],
  ['ılgaz@maıl.example.com', 'ilgaz@mail.example.com'],
])('the Turkish-cased address %s signs in to the account of %s', async (typedEmail, email) => {
  const { user } = await signInByEmail(server, email);
  const { code } = await readEmailCode(server, email, () =>
    server.api.post('/auth/code').send({ email: typedEmail }).expect(204),
  );
  const { body } = await server.api
    .post('/auth/verify')
    .send({ email: typedEmail, code })
    .expect(200);
  expect(body).toMatchObject({ isNewUser: false, user: { id: user.id } });
});
