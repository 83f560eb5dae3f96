import { isLoopbackHost } from '../isLoopbackHost.js';
import { createKeyedHasher } from '../secrets.js';

const NAMESPACE_LENGTH = 12;

/** The client ignores credentials in a URL. A user name without a password is a token. */
function getCredentials({ username, password }) {
  return password
    ? { user: decodeURIComponent(username), pass: decodeURIComponent(password) }
    : { token: decodeURIComponent(username) || undefined };
}

export function getNatsConnectionOptions(natsUrl) {
  const url = new URL(natsUrl);
  const isTlsRequired = url.protocol === 'tls:' || !isLoopbackHost(url.hostname);
  return {
    name: 'daric',
    servers: url.host,
    ...getCredentials(url),
    tls: isTlsRequired ? {} : undefined,
    // A cleartext connection must not move to a cluster member on another machine.
    ignoreClusterUpdates: !isTlsRequired,
    // The system's resolver also reads the hosts file.
    resolve: false,
    noEcho: true,
    noAsyncTraces: true,
    timeout: 5000,
    pingInterval: 2000,
    maxReconnectAttempts: -1,
    reconnectTimeWait: 250,
    ignoreAuthErrorAbort: true,
  };
}

/** Keeps exchanges that share a NATS server, such as staging and production, from exchanging orders. */
export function getSubjectPrefix({ secretKey, databaseUrl }) {
  const hashText = createKeyedHasher(secretKey, 'message-bus');
  return `daric.${hashText(new URL(databaseUrl).pathname).slice(0, NAMESPACE_LENGTH)}.`;
}
