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
