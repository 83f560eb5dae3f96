import { randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import ejs from 'ejs';
import { createNavigationLoader } from './navigation.js';
import { consumeNotice } from './notices.js';
import * as viewHelpers from './viewHelpers.js';

const LAYOUT_FILE = fileURLToPath(new URL('../views/layout.ejs', import.meta.url));

/** Creates a function that sends views/pages/<pageName>.ejs inside the layout. */
export function createPageRenderer(context) {
  const loadNavigation = createNavigationLoader(context);

  return async function renderPage(response, pageName, pageData) {
    const { staff, originalUrl, query } = response.req;
    // The sidebar queries the database, which may be the cause of a server error.
    const hasSidebar = Boolean(staff) && !(pageName === 'error' && response.statusCode >= 500);
    const data = {
      ...viewHelpers,
      randomUUID,
      pageName,
      title: null,
      staff,
      isFirstPage: query.cursor === undefined,
      now: context.clock.now(),
      navigation: hasSidebar ? await loadNavigation(staff, originalUrl) : null,
      notice: consumeNotice(response),
      csrfToken: response.locals.csrfToken,
      failure: response.locals.failure,
      ...pageData,
    };
    response.send(await ejs.renderFile(LAYOUT_FILE, data, { cache: true }));
  };
}
