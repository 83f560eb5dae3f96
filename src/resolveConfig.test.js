import { resolveConfig } from './resolveConfig';

const SETTINGS = {
  debugApiUrl: 'http://localhost:4000',
  releaseApiUrl: 'https://api.daric.test',
  sentryDsn: 'https://key@sentry.test/1',
};

test('a debug build uses the dev server and reports no crashes', () => {
  expect(resolveConfig(SETTINGS, true)).toEqual({ apiUrl: SETTINGS.debugApiUrl, sentryDsn: '' });
});

test('a release build uses the release server and the Sentry DSN', () => {
  expect(resolveConfig(SETTINGS, false)).toEqual({
    apiUrl: SETTINGS.releaseApiUrl,
    sentryDsn: SETTINGS.sentryDsn,
  });
});

test('a release build refuses a cleartext server URL', () => {
  expect(() =>
    resolveConfig({ ...SETTINGS, releaseApiUrl: 'http://api.daric.test' }, false),
  ).toThrow('must use https');
});
