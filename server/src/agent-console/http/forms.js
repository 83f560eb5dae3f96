import { ApiError } from '../../http/ApiError.js';
import { describeRefusal } from './errors.js';
import { setNotice } from './notices.js';

/** Makes the rendered page show a refusal and the submitted values. Rethrows any other error. */
export function setFormFailure({ originalUrl, body }, response, error) {
  if (!(error instanceof ApiError)) {
    throw error;
  }
  response.status(error.status);
  response.locals.failure = { ...describeRefusal(error), action: originalUrl, values: body };
}

/**
 * Creates a POST handler. On success it redirects; on a refusal `showPage` renders the form again,
 * with the error and the submitted values.
 * @param {(request: object, response: object) => Promise<{ location: string, noticeKey?: string, isDuplicate?: boolean }>} submitForm
 */
export function createFormHandler(showPage, submitForm) {
  return async (request, response) => {
    try {
      const { location, noticeKey, isDuplicate } = await submitForm(request, response);
      if (noticeKey) {
        setNotice(response, isDuplicate ? 'duplicate_submission' : noticeKey);
      }
      response.redirect(303, location);
    } catch (error) {
      setFormFailure(request, response, error);
      await showPage(request, response);
    }
  };
}
