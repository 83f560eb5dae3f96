import { timingSafeEqual } from 'node:crypto';
import { ApiError } from '../../http/ApiError.js';
import { createKeyedHasher } from '../../secrets.js';
import { getCookieOptions, readCookie, SESSION_COOKIE } from './cookies.js';
import { saveReturnPath } from './returnPath.js';

const SAFE_METHODS = ['GET', 'HEAD'];

/**
 * The cookie holds a random token, which is anonymous until sign-in replaces it. The CSRF token is
 * its keyed hash, so it also protects the sign-in forms.
 */
export function createSessionMiddleware({ config, staffSessions }) {
  const hashText = createKeyedHasher(config.secretKey, 'console-csrf');
  const isEqualText = (first, second) =>
    timingSafeEqual(Buffer.from(hashText(first)), Buffer.from(hashText(second)));

  return {
    async loadSession(request, response, next) {
      const token = readCookie(request, SESSION_COOKIE);
      if (token) {
        request.sessionToken = token;
        request.staff = await staffSessions.findStaff(token);
        response.locals.csrfToken = hashText(token);
      }
      next();
    },

    setSessionToken(request, response, token) {
      const secure = request.secure || config.publicUrl.startsWith('https:');
      response.cookie(SESSION_COOKIE, token, { ...getCookieOptions(request), secure });
      response.locals.csrfToken = hashText(token);
    },

    verifyCsrfToken(request, response, next) {
      const expectedToken = response.locals.csrfToken;
      const isAllowed =
        SAFE_METHODS.includes(request.method) ||
        (expectedToken !== undefined &&
          isEqualText(String(request.body?.csrfToken), expectedToken));
      if (!isAllowed) {
        throw new ApiError(
          403,
          'invalid_csrf_token',
          'csrfToken does not match the session cookie',
        );
      }
      next();
    },

    requireStaff(request, response, next) {
      if (request.staff) {
        return next();
      }
      saveReturnPath(request, response);
      return response.redirect(303, '/console/sign-in');
    },
  };
}

export function requireAdmin({ staff }, response, next) {
  if (staff.role !== 'admin') {
    throw new ApiError(403, 'admin_required', `role=${staff.role} is not admin`);
  }
  next();
}
