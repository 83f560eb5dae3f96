const getAuthHeaders = (token) => (token ? { Authorization: `Bearer ${token}` } : {});

export const transport = {
  fetch: (request) => fetch(request),
  // React Native takes handshake headers in a third argument.
  openWebSocket: (url, token) => new WebSocket(url, null, { headers: getAuthHeaders(token) }),
  // On Android, <Image> sends headers only for a source that is an array.
  getImageSource: (url, token) => [{ uri: url, headers: getAuthHeaders(token) }],
};
