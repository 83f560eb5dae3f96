import { isIPv4 } from 'node:net';

/** Tells whether traffic to a URL's `hostname` stays on this machine, and so may skip TLS. */
export function isLoopbackHost(hostname) {
  return (
    ['localhost', '[::1]', '::1'].includes(hostname) ||
    (isIPv4(hostname) && hostname.startsWith('127.'))
  );
}
