import * as Sentry from '@sentry/react-native';
import { createCrashReporter } from './crashReporter';

jest.mock('@sentry/react', () => ({ makeFetchTransport: jest.fn() }));
jest.mock('@sentry/react-native', () => ({ init: jest.fn() }));

function getSentryOptions() {
  createCrashReporter({ sentryDsn: 'https://key@sentry.test/1' });
  return Sentry.init.mock.lastCall[0];
}

test('no breadcrumbs are recorded', () => {
  expect(getSentryOptions().maxBreadcrumbs).toBe(0);
});

test('an event keeps only the user id of its user and request data', () => {
  const event = getSentryOptions().beforeSend({
    user: { id: 'user-1', email: 'trader@example.com' },
    request: { headers: { Authorization: 'Bearer token' } },
    extra: { pin: '135790' },
    contexts: { device: { name: 'Personal phone' } },
  });
  expect(event).toEqual({ user: { id: 'user-1' }, exception: {} });
});

test.each([
  ['PIN', '135790'],
  ['e-mail address', 'trader@example.com'],
  ['chain address', `0x${'ab'.repeat(20)}`],
  ['session token', 'aB3_-'.repeat(8) + 'xyz'],
])('a %s is redacted from the exception message', (_kind, sensitiveText) => {
  const event = getSentryOptions().beforeSend({
    exception: { values: [{ value: `Failed for ${sensitiveText}` }] },
  });
  expect(event.exception.values[0].value).toBe('Failed for [redacted]');
});
