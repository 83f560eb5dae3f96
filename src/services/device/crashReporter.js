import { makeFetchTransport } from '@sentry/react';
import * as Sentry from '@sentry/react-native';
import pick from 'lodash/pick';

// E-mail addresses; tokens and chain addresses; PINs and codes.
const SENSITIVE_TEXT_PATTERN = /\S+@\S+|[\w-]{25,}|\b\d{3} ?\d{3}\b/g;

const REPORTED_EVENT_FIELDS = [
  'event_id',
  'timestamp',
  'platform',
  'level',
  'release',
  'dist',
  'environment',
  'sdk',
  'debug_meta',
  'user.id',
];

/** Keeps the stack traces, the release and the user id. */
function scrubEvent(event) {
  const values = event.exception?.values.map((exception) => ({
    ...exception,
    value: exception.value?.replace(SENSITIVE_TEXT_PATTERN, '[redacted]'),
  }));
  return { ...pick(event, REPORTED_EVENT_FIELDS), exception: { values } };
}

export function createCrashReporter({ sentryDsn }) {
  if (sentryDsn) {
    Sentry.init({
      dsn: sentryDsn,
      sendDefaultPii: false,
      beforeSend: scrubEvent,
      // beforeSend does not run for native crashes, so breadcrumbs must not be recorded at all.
      maxBreadcrumbs: 0,
      enableAutoBreadcrumbTracking: false,
      enableNetworkBreadcrumbs: false,
      enableMemoryIntrospection: false,
      enableAutoSessionTracking: false,
      sendClientReports: false,
      // Unlike the native transport, this one drops an event that it cannot send.
      transport: makeFetchTransport,
      // A native crash is written to disk and sent on the next launch.
      maxCacheItems: 1,
    });
  }
  return {
    captureError: (error) => Sentry.captureException(error),
    setUserId: (userId) => Sentry.setUser(userId ? { id: userId } : null),
  };
}
