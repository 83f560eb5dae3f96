import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { ApiError } from '../../../src/http/ApiError.js';
import { createLogger } from '../../../src/logger.js';
import { connectNatsMessageBus } from '../../../src/messaging/natsMessageBus.js';
import { getNatsConnectionOptions } from '../../../src/messaging/natsOptions.js';
import { startNatsServer } from '../../support/cluster/startNatsServer.js';
import { createTestCertificate } from '../../support/createTestCertificate.js';
import { waitUntil } from '../../support/waitUntil.js';

// 3 MB of three-byte characters, against a `max_payload` of 1 MiB.
const LARGE_TEXT = '€'.repeat(1_000_000);

let nats;
beforeAll(async () => {
  nats = await startNatsServer();
});
afterAll(() => nats.stop());

async function connectBus(overrides) {
  const config = {
    natsUrl: nats.url,
    databaseUrl: 'postgres:///daric',
    secretKey: 'key',
    ...overrides,
  };
  const bus = await connectNatsMessageBus(config, createLogger({ logLevel: 'silent' }));
  onTestFinished(bus.close);
  return bus;
}

/** Resolves once `receiver` has its subscriptions in place and has all earlier messages of `sender`. */
async function waitForRoundTrip(sender, receiver) {
  const subject = randomUUID();
  receiver.reply(subject, () => true);
  await waitUntil(() => sender.request(subject, {}).catch(() => false));
}

async function requestFrom(responder, overrides) {
  const [sender, receiver] = [await connectBus(overrides), await connectBus(overrides)];
  receiver.reply('test', responder);
  await waitForRoundTrip(sender, receiver);
  return sender.request('test', {});
}

async function publishTo(listener, messages) {
  const [sender, receiver] = [await connectBus(), await connectBus()];
  receiver.subscribe('test', listener);
  await waitForRoundTrip(sender, receiver);
  messages.forEach((message) => sender.publish('test', message));
  await waitForRoundTrip(sender, receiver);
}

describe('publish', () => {
  test('delivers a message above max_payload whole and in order', async () => {
    const receivedMessages = [];

    await publishTo((message) => receivedMessages.push(message), [LARGE_TEXT, 'next']);

    expect(receivedMessages).toEqual([LARGE_TEXT, 'next']);
  });

  test('continues after a listener throws', async () => {
    const listener = vi.fn(() => {
      throw new Error('Listener failure');
    });

    await publishTo(listener, [1, 2]);

    expect(listener).toHaveBeenCalledTimes(2);
  });

  test("calls a listener in the publisher's process once", async () => {
    const [bus, otherBus] = [await connectBus(), await connectBus()];
    const listener = vi.fn();
    bus.subscribe('test', listener);

    bus.publish('test', {});
    await waitForRoundTrip(bus, otherBus);

    expect(listener).toHaveBeenCalledOnce();
  });
});

describe('request', () => {
  test('resolves with a reply above max_payload', async () => {
    expect(await requestFrom(() => LARGE_TEXT)).toBe(LARGE_TEXT);
  });

  test("rejects with the responder's ApiError", async () => {
    const refusal = new ApiError(422, 'insufficient_balance', 'asset=BTC', { asset: 'BTC' });

    const error = await requestFrom(() => Promise.reject(refusal)).catch((reason) => reason);

    expect(error.toProblem()).toEqual(refusal.toProblem());
  });

  test('rejects with internal_error for any other error', async () => {
    await expect(requestFrom(() => Promise.reject(new TypeError()))).rejects.toMatchObject({
      code: 'internal_error',
    });
  });

  test('does not reach an exchange with another database', async () => {
    await requestFrom(() => 'reply');
    const stagingBus = await connectBus({ databaseUrl: 'postgres:///staging' });

    await expect(stagingBus.request('test', {})).rejects.toMatchObject({ status: 503 });
  });
});

describe('TLS', () => {
  test('is required off loopback', () => {
    expect(getNatsConnectionOptions('nats://nats.daric.test').tls).toEqual({});
  });

  test('once required, refuses a server without it', async () => {
    await expect(connectBus({ natsUrl: `tls://127.0.0.1:${nats.port}` })).rejects.toThrow(
      "does not support 'tls'",
    );
  });

  test('refuses an untrusted certificate', async () => {
    const { certFile, keyFile } = await createTestCertificate();
    const tlsNats = await startNatsServer(['--tls', '--tlscert', certFile, '--tlskey', keyFile]);
    onTestFinished(tlsNats.stop);

    await expect(connectBus({ natsUrl: `tls://localhost:${tlsNats.port}` })).rejects.toThrow(
      'self-signed',
    );
  });
});

test('the credentials in the URL are percent-decoded and sent', async () => {
  const privateNats = await startNatsServer(['--user', 'daric', '--pass', 'p@ss']);
  onTestFinished(privateNats.stop);
  const natsUrl = `nats://daric:p%40ss@127.0.0.1:${privateNats.port}`;

  expect(await requestFrom(() => 'reply', { natsUrl })).toBe('reply');
});
