import express from 'express';
import { createFormHandler, setFormFailure } from '../http/forms.js';
import { readText } from '../http/inputs.js';
import { consumeReturnPath } from '../http/returnPath.js';
import { generateToken } from '../staff/staffSessionService.js';

export function createSignInRouter({ staffSessions, session, renderPage }) {
  function showEmailPage(request, response) {
    if (request.staff) {
      return response.redirect(303, '/console');
    }
    if (!request.sessionToken) {
      session.setSessionToken(request, response, generateToken());
    }
    return renderPage(response, 'signIn', { title: 'Sign in' });
  }

  const showCodePage = ({ body }, response) =>
    renderPage(response, 'signInCode', {
      title: 'Enter your code',
      email: readText(body, 'email'),
    });

  /** Renders instead of redirecting, which keeps the e-mail address out of the URL. */
  async function sendCode(request, response) {
    const { body, ip } = request;
    try {
      await staffSessions.sendSignInCode({ email: readText(body, 'email'), address: ip });
    } catch (error) {
      setFormFailure(request, response, error);
      if (error.code === 'invalid_email') {
        return showEmailPage(request, response);
      }
    }
    return showCodePage(request, response);
  }

  async function submitCode(request, response) {
    const token = await staffSessions.signIn({
      email: readText(request.body, 'email'),
      code: readText(request.body, 'code'),
      address: request.ip,
    });
    session.setSessionToken(request, response, token);
    return { location: consumeReturnPath(request, response) };
  }

  async function signOut({ staff, sessionToken }, response) {
    await staffSessions.signOut(staff, sessionToken);
    response.redirect(303, '/console/sign-in');
  }

  return express
    .Router()
    .get('/sign-in', showEmailPage)
    .post('/sign-in', sendCode)
    .post('/sign-in/code', createFormHandler(showCodePage, submitCode))
    .post('/sign-out', session.requireStaff, signOut);
}
