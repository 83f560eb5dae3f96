const getAuthHeaders = (token) => (token ? { Authorization: `Bearer ${token}` } : {});

/**
 * React Native's fetch drops the abort reason, by which RTK Query tells a timeout from a network
 * failure. RTK Query discards the result of a cancelled request, so any abort can report a timeout.
 */
function mapAbortToTimeout(error) {
  if (error.name === 'AbortError') {
    throw Object.assign(new Error('The request timed out'), { name: 'TimeoutError' });
  }
  throw error;
}

export const transport = {
  fetch: (request) => fetch(request).catch(mapAbortToTimeout),
  // React Native takes handshake headers in a third argument.
  openWebSocket: (url, token) => new WebSocket(url, null, { headers: getAuthHeaders(token) }),
  // On Android, <Image> sends headers only for a source that is an array.
  getImageSource: (url, token) => [{ uri: url, headers: getAuthHeaders(token) }],
};
