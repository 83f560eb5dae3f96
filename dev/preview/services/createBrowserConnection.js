import { createFakeNetwork } from '../../fakes/createFakeServices';

/** The preview's proxy turns this cookie into the Authorization header of requests to `url`. */
function setTokenCookie(url, token) {
  document.cookie = `previewToken=${token ?? ''}; path=${new URL(url).pathname}; samesite=strict`;
}

/** Creates `network` and `transport`. `network.setHasNetwork(false)` cuts the traffic, like airplane mode. */
export function createBrowserConnection() {
  const network = createFakeNetwork();
  let hasNetwork = true;
  let socket;

  function closeSocketIfOffline() {
    if (!hasNetwork) {
      socket?.close();
    }
  }

  network.subscribe((nextHasNetwork) => {
    hasNetwork = nextHasNetwork;
    closeSocketIfOffline();
  });
  addEventListener('online', () => network.setHasNetwork(true));
  addEventListener('offline', () => network.setHasNetwork(false));

  const transport = {
    fetch: (request) =>
      hasNetwork ? fetch(request) : Promise.reject(new TypeError('Network request failed')),
    openWebSocket(url, token) {
      setTokenCookie(url, token);
      socket = new WebSocket(url);
      closeSocketIfOffline();
      return socket;
    },
    getImageSource(url, token) {
      setTokenCookie(url, token);
      return { uri: url };
    },
  };
  return { network, transport };
}
