import { parse } from 'cookie';

export const SESSION_COOKIE = 'console_session';
export const NOTICE_COOKIE = 'console_notice';
export const RETURN_PATH_COOKIE = 'console_return_path';

export const readCookie = (request, name) => parse(request.headers.cookie ?? '')[name];

export const getCookieOptions = (request) => ({
  path: '/console',
  httpOnly: true,
  sameSite: 'lax',
  secure: request.secure,
});
