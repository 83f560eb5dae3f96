import express from 'express';
import helmet from 'helmet';
import { ApiError } from './ApiError.js';
import { createApiRouter } from './apiRouter.js';
import { createErrorHandler } from './errorHandler.js';

function throwNotFound({ method }) {
  throw new ApiError(404, 'not_found', `method=${method} has no route at this path`);
}

/**
 * @param {Record<string, Function>} options.handlers Handlers by the `operationId` in openapi.yaml.
 * @param {import('express').Router[]} options.routers Routes outside openapi.yaml.
 */
export function createApp({ config, logger, services, admissionControl, handlers, routers }) {
  return express()
    .disable('etag')
    .disable('x-powered-by')
    .set('trust proxy', config.trustedProxyCount)
    .use(helmet(), admissionControl.admitRequest)
    .use(createApiRouter({ config, services, admissionControl, handlers }))
    .use(...routers, throwNotFound)
    .use(createErrorHandler(logger));
}
