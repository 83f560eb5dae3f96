import { getCookieOptions, readCookie, RETURN_PATH_COOKIE } from './cookies.js';

const DEFAULT_PATH = '/console/requests';

/** Remembers the page that a signed-out browser navigated to. Scripts and images do not ask for HTML. */
export function saveReturnPath(request, response) {
  if (request.method === 'GET' && request.get('Accept')?.startsWith('text/html')) {
    response.cookie(RETURN_PATH_COOKIE, request.originalUrl, getCookieOptions(request));
  }
}

/** Returns the console page to open after sign-in. */
export function consumeReturnPath(request, response) {
  const path = readCookie(request, RETURN_PATH_COOKIE);
  response.clearCookie(RETURN_PATH_COOKIE, getCookieOptions(request));
  return path?.startsWith('/console/') ? path : DEFAULT_PATH;
}
