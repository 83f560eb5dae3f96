import express from 'express';
import { ApiError } from './ApiError.js';
import { listOperations, loadApiContract } from './apiContract.js';
import { addResponseValidation, createRequestValidator } from './contractValidation.js';
import { listBodyMiddleware } from './requestBody.js';

const OPERATIONS = listOperations(loadApiContract());

const toExpressPath = (openApiPath) => openApiPath.replaceAll(/{(\w+)}/g, ':$1');

const getFirstSegment = (path) => path.split('/', 2)[1];

/** Sends the handler's result as JSON, or 204 when it returns nothing and has not responded. */
function toMiddleware(handler) {
  return async (request, response) => {
    const body = await handler(request, response);
    if (body !== undefined) {
      response.json(body);
    } else if (!response.headersSent) {
      response.status(204).end();
    }
  };
}

// The iOS URL cache would otherwise keep tokens and private responses on disk after sign-out.
function forbidCaching(request, response, next) {
  response.setHeader('Cache-Control', 'no-store');
  next();
}

function createMethodRefusal(operations) {
  const allowedMethods = operations.map(({ method }) => method.toUpperCase()).join(', ');
  return ({ method }, response) => {
    response.setHeader('Allow', allowedMethods);
    throw new ApiError(
      405,
      'method_not_allowed',
      `method=${method} is not one of ${allowedMethods}`,
    );
  };
}

/** Returns middleware that routes, authenticates and validates as openapi.yaml declares. */
export function createApiRouter({ config, services, admissionControl, handlers }) {
  async function authenticateRequest(request, response, next) {
    request.session = await services.auth.authenticate(request.headers.authorization);
    next();
  }

  // Authentication comes first, so an anonymous client cannot make the server buffer an upload.
  function listMiddleware(operation) {
    const handler = handlers[operation.operationId];
    return [
      ...(operation.isPublic && operation.method === 'get' ? [] : [forbidCaching]),
      ...(operation.isPublic ? [] : [authenticateRequest]),
      ...listBodyMiddleware(operation, admissionControl),
      createRequestValidator(operation),
      toMiddleware(config.validateResponses ? addResponseValidation(operation, handler) : handler),
    ];
  }

  function addRoute(router, path) {
    const operations = OPERATIONS.filter((operation) => operation.path === path);
    const route = router.route(toExpressPath(path));
    operations.forEach((operation) => route[operation.method](listMiddleware(operation)));
    route.all(createMethodRefusal(operations));
  }

  // A router tests its routes one by one, so each first path segment gets its own.
  const routersBySegment = new Map();
  for (const path of new Set(OPERATIONS.map((operation) => operation.path))) {
    const segment = getFirstSegment(path);
    routersBySegment.set(segment, routersBySegment.get(segment) ?? express.Router());
    addRoute(routersBySegment.get(segment), path);
  }

  return function routeRequest(request, response, next) {
    const router = routersBySegment.get(getFirstSegment(request.path));
    return router ? router(request, response, next) : next();
  };
}
