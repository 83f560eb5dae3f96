import { fetchBaseQuery } from '@reduxjs/toolkit/query';
import { transport } from './transport';

const SOCKET_URL = 'wss://api.daric.test/ws';

beforeEach(() => {
  global.WebSocket = jest.fn();
});

test('openWebSocket sends the token in the handshake header', () => {
  transport.openWebSocket(SOCKET_URL, 'token');
  expect(WebSocket).toHaveBeenCalledWith(SOCKET_URL, null, {
    headers: { Authorization: 'Bearer token' },
  });
});

test('openWebSocket sends no header for a visitor', () => {
  transport.openWebSocket(SOCKET_URL, null);
  expect(WebSocket).toHaveBeenCalledWith(SOCKET_URL, null, { headers: {} });
});

test.each([
  { errorName: 'AbortError', expectedStatus: 'TIMEOUT_ERROR' },
  { errorName: 'TypeError', expectedStatus: 'FETCH_ERROR' },
])('RTK Query reports $errorName as $expectedStatus', async ({ errorName, expectedStatus }) => {
  global.fetch = jest.fn().mockRejectedValue(Object.assign(new Error(), { name: errorName }));
  const sendRequest = fetchBaseQuery({ fetchFn: transport.fetch });
  const { error } = await sendRequest('https://api.daric.test/balances', {});
  expect(error.status).toBe(expectedStatus);
});

test('getImageSource returns an array whose entry has the token', () => {
  expect(transport.getImageSource('https://api.daric.test/uploads/1', 'token')).toEqual([
    { uri: 'https://api.daric.test/uploads/1', headers: { Authorization: 'Bearer token' } },
  ]);
});
