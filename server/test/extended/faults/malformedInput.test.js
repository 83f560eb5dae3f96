import { once } from 'node:events';
import http from 'node:http';
import { text as readText } from 'node:stream/consumers';
import fc from 'fast-check';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { WebSocket } from 'ws';
import { listOperations, loadApiContract } from '../../../src/http/apiContract.js';
import { createLogger } from '../../../src/logger.js';
import { SOCKET_LIMITS } from '../../../src/realtime/protocol.js';
import { connectTestSocket } from '../../support/connectTestSocket.js';
import { FAULT_COUNT, FAULT_SEED } from '../../support/faults/faultSettings.js';
import { listMalformedRequests } from '../../support/faults/malformedRequests.js';
import { MALFORMED_JSON_VALUES } from '../../support/faults/malformedValues.js';
import { createOperationFixture } from '../../support/faults/sampleRequests.js';
import { startTestServer } from '../../support/startTestServer.js';
import { expectReconciled } from '../../support/trading.js';

const REPORTED_TEXT_LENGTH = 300;

let server;
let errorLog = [];

beforeAll(async () => {
  server = await startTestServer({
    logger: createLogger({ logLevel: 'error' }, { write: (line) => errorLog.push(line) }),
    mailer: { sendMail: async () => {} },
  });
  await server.services.devMarkets.fundPools(['BTC']);
});

beforeEach(() => {
  errorLog = [];
});

afterAll(async () => {
  await expectReconciled(server);
  await server.stop();
});

// supertest and fetch would normalize the URL, and send no body with GET.
async function sendRawRequest({ method, path, headers, body = '' }, token) {
  const request = http.request(server.url, {
    method,
    path,
    headers: {
      ...headers,
      authorization: `Bearer ${token}`,
      'content-length': Buffer.byteLength(body),
    },
  });
  const [response] = await once(request.end(body), 'response');
  await readText(response);
  return response.statusCode;
}

test.each(listOperations(loadApiContract()))(
  'no malformed request to $operationId causes a server error',
  async (operation) => {
    const { token, values } = await createOperationFixture(server, operation);
    const failures = [];

    for (const request of listMalformedRequests(operation, values)) {
      const status = await sendRawRequest(request, token);
      if (status >= 500) {
        failures.push(JSON.stringify({ status, ...request }).slice(0, REPORTED_TEXT_LENGTH));
      }
    }

    expect({ failures, errorLog }).toEqual({ failures: [], errorLog: [] });
  },
);

describe('sockets', () => {
  test.each([
    ['the frame', (value) => value],
    ['op', (value) => `{"op":${value},"channel":"ticker"}`],
    ...['', 'book:', 'trades:', 'support:'].map((prefix) => [
      `the channel after "${prefix}"`,
      (value) => `{"op":"subscribe","channel":${value.replace(/^"/, `"${prefix}`)}}`,
    ]),
  ])('each malformed value of %s gets one error frame', async (name, buildFrame) => {
    const socket = await connectTestSocket(server, await server.createTestUser());
    const frames = MALFORMED_JSON_VALUES.map(buildFrame).filter(
      (frame) => frame.length <= SOCKET_LIMITS.maxFrameBytes,
    );

    frames.forEach((frame) => socket.webSocket.send(frame));
    await socket.waitForRoundTrip();

    expect(socket.listFrames('error')).toHaveLength(frames.length);
  });

  test('random bytes in place of frames end only their own socket', async () => {
    const otherSocket = await connectTestSocket(server);
    const payloads = fc.sample(fc.uint8Array({ minLength: 2, maxLength: 200, size: 'max' }), {
      seed: FAULT_SEED,
      numRuns: FAULT_COUNT * 50,
    });

    for (const payload of payloads) {
      const webSocket = new WebSocket(`${server.url.replace('http', 'ws')}/ws`);
      const [{ socket: tcpSocket }] = await once(webSocket, 'upgrade');
      tcpSocket.end(payload);
      await once(webSocket, 'close');
    }

    await otherSocket.waitForRoundTrip();
    expect(errorLog).toEqual([]);
  });
});
