import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { readEmailCode } from './emails.js';

const CSRF_TOKEN_PATTERN = /name="csrfToken" value="([^"]+)"/;

/** Opens the console as a browser does. `agent` keeps its cookies, and `submitForm` adds the form tokens. */
export function createConsoleClient(server) {
  const agent = supertest.agent(server.url);
  return {
    agent,
    async submitForm(path, fields) {
      const { text } = await agent.get('/console/traders').redirects(1);
      const csrfToken = text.match(CSRF_TOKEN_PATTERN)[1];
      return agent
        .post(`/console${path}`)
        .type('form')
        .send({ csrfToken, submissionId: randomUUID(), ...fields });
    },
    getPage: async (path) => (await agent.get(`/console${path}`).expect(200)).text,
  };
}

/** Creates a staff member and signs them in with their e-mail code. */
export async function signInStaff(server, role, client = createConsoleClient(server)) {
  const staff = await server.services.agentConsole.saveStaff({
    email: `${randomUUID()}@example.com`,
    role,
  });
  const { email } = staff;
  const { code } = await readEmailCode(server, email, () =>
    client.submitForm('/sign-in', { email }),
  );
  const signInResponse = await client.submitForm('/sign-in/code', { email, code });
  return { ...staff, ...client, signInResponse };
}
