import helmet from 'helmet';
import { ApiError } from './ApiError.js';
import { createApiRouter } from './apiRouter.js';
import { createErrorHandler } from './errorHandler.js';

function throwNotFound({ method }) {
  throw new ApiError(404, 'not_found', `method=${method} has no route at this path`);
}

/**
 * @param {import('express').Express} app
 * @param {Record<string, Function>} options.handlers Handlers by the `operationId` in openapi.yaml.
 * @param {import('express').Router[]} options.routers Routes outside openapi.yaml.
 */
export function mountRoutes(
  app,
  { config, logger, services, admissionControl, handlers, routers },
) {
  app.use(helmet(), admissionControl.admitRequest);
  app.use(createApiRouter({ config, services, admissionControl, handlers }));
  app.use(...routers, throwNotFound);
  app.use(createErrorHandler(logger));
}
