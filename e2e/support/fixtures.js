import { test as baseTest, expect } from '@playwright/test';
import { preview } from 'vite';
import { createApiProxy } from '../../dev/preview/vite.config.mjs';
import { createDevServer } from '../../server/dev/createDevServer.js';
import { dropDatabase } from '../../server/dev/database.js';
import { findFreePort } from '../../server/test/support/findFreePort.js';
import { createTestConfig } from '../../server/test/support/startTestServer.js';

export { expect };

export const TEST_PIN = '135790';

export function createApiClient(serverUrl, token) {
  async function sendRequest(method, path, body) {
    const response = await fetch(serverUrl + path, {
      method,
      headers: {
        ...(body && { 'Content-Type': 'application/json' }),
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: body && JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} returned status=${response.status}: ${text}`);
    }
    return text ? JSON.parse(text) : null;
  }
  return {
    get: (path) => sendRequest('GET', path),
    post: (path, body) => sendRequest('POST', path, body),
    put: (path, body) => sendRequest('PUT', path, body),
    patch: (path, body) => sendRequest('PATCH', path, body),
    delete: (path) => sendRequest('DELETE', path),
  };
}

export const test = baseTest.extend({
  isSimulationEnabled: [false, { scope: 'worker', option: true }],

  /** The dev server on a temporary database, behind the built preview. `api` calls it without a token. */
  server: [
    async ({ isSimulationEnabled }, use) => {
      const previewPort = await findFreePort();
      const previewUrl = `http://localhost:${previewPort}`;
      const config = await createTestConfig({
        publicUrl: previewUrl,
        isSimulationEnabled,
        isMarketSeedEnabled: true,
      });
      const server = await createDevServer({ config });
      const url = `http://127.0.0.1:${await server.start()}`;
      const previewServer = await preview({
        configFile: false,
        logLevel: 'silent',
        build: { outDir: process.env.PREVIEW_BUILD_DIRECTORY },
        preview: { port: previewPort, strictPort: true, proxy: createApiProxy(url) },
      });
      await use({ url, previewUrl, context: server.context, api: createApiClient(url) });
      await previewServer.close();
      await server.stop();
      await dropDatabase(config.databaseUrl);
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  baseURL: ({ server }, use) => use(server.previewUrl),

  /** Fails the test on an uncaught error in the page. */
  page: async ({ page }, use) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack));
    await use(page);
    expect(pageErrors).toEqual([]);
  },

  /** Creates a user from a POST /dev/users body and opens the app signed in. The result's `api` sends their token. */
  signInTrader: ({ page, server }, use) =>
    use(async (userOptions) => {
      const user = await server.api.post('/dev/users', { pin: TEST_PIN, ...userOptions });
      await page.goto(`/#token=${user.token}`);
      await expect(page.getByTestId('tab-bar')).toBeVisible();
      return { ...user, api: createApiClient(server.url, user.token) };
    }),
});

export const openTab = (page, name) =>
  page.getByTestId('tab-bar').getByRole('tab', { name }).click();

/** Like `getByText`, but skips the screens that stay mounted behind the focused one. */
export const getVisibleText = (page, text, options) =>
  page.getByText(text, options).filter({ visible: true });
