import { createFakeNetwork, createFakeServices } from '../fakes/createFakeServices';

function createBrowserStorage(keyPrefix) {
  return {
    getItem: async (key) => localStorage.getItem(keyPrefix + key),
    setItem: async (key, value) => localStorage.setItem(keyPrefix + key, value),
    removeItem: async (key) => localStorage.removeItem(keyPrefix + key),
  };
}

/** The preview's proxy turns this cookie into the Authorization header of requests to `url`. */
function setTokenCookie(url, token) {
  document.cookie = `previewToken=${token ?? ''}; path=${new URL(url).pathname}; samesite=strict`;
}

const browserTransport = {
  fetch: (request) => fetch(request),
  openWebSocket(url, token) {
    setTokenCookie(url, token);
    return new WebSocket(url);
  },
  getImageSource(url, token) {
    setTokenCookie(url, token);
    return { uri: url };
  },
};

export function createBrowserServices() {
  const network = createFakeNetwork();
  addEventListener('online', () => network.setHasNetwork(true));
  addEventListener('offline', () => network.setHasNetwork(false));
  return createFakeServices({
    network,
    storage: createBrowserStorage('storage:'),
    secureStorage: createBrowserStorage('keychain:'),
    transport: browserTransport,
    crashReporter: { captureError: (error) => reportError(error), setUserId() {} },
  });
}
