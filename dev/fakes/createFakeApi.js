/** Builds the response of a refused request. */
export function createProblemResponse(status, code, extensions) {
  return Response.json({ status, code, ...extensions }, { status });
}

/** A route that fails as `fetch` does without a connection. */
export const rejectWithNetworkError = () => Promise.reject(new TypeError('Network request failed'));

/**
 * Creates a `fetch` that answers from `routes` and records its `requests`.
 * @param {object} routes By "METHOD /path": a JSON body, or a function of `{ body, query }` that
 *   returns a JSON body or a Response. An unknown route gets 404.
 */
export function createFakeApi(routes = {}) {
  const requests = [];

  async function fetch(request) {
    const url = new URL(request.url);
    const bodyText = await request.text();
    const recordedRequest = {
      route: `${request.method} ${url.pathname}`,
      query: Object.fromEntries(url.searchParams),
      body: bodyText ? JSON.parse(bodyText) : undefined,
      headers: request.headers,
      signal: request.signal,
    };
    requests.push(recordedRequest);

    const route = routes[recordedRequest.route] ?? createProblemResponse(404, 'not_found');
    const result = typeof route === 'function' ? await route(recordedRequest) : route;
    return result instanceof Response ? result.clone() : Response.json(result ?? null);
  }

  const listRequests = (route) => requests.filter((request) => request.route === route);

  return {
    fetch,
    routes,
    requests,
    listRequests,
    listBodies: (route) => listRequests(route).map(({ body }) => body),
  };
}
