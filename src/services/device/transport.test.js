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

test('getImageSource returns an array whose entry has the token', () => {
  expect(transport.getImageSource('https://api.daric.test/uploads/1', 'token')).toEqual([
    { uri: 'https://api.daric.test/uploads/1', headers: { Authorization: 'Bearer token' } },
  ]);
});
