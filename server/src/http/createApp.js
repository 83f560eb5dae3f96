import { MAX_UPLOAD_BYTES } from '@daric/trading-rules/uploads';
import express from 'express';
import { middleware as createValidator } from 'express-openapi-validator';
import helmet from 'helmet';
import { ApiError } from './ApiError.js';
import { listOperations, loadApiContract } from './apiContract.js';
import { createErrorHandler } from './errorHandler.js';

const MAX_JSON_BODY_SIZE = '64kb';

const toExpressPath = (openApiPath) => openApiPath.replaceAll(/{(\w+)}/g, ':$1');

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

/**
 * Creates the Express app. openapi.yaml drives routing, authentication and validation.
 * @param {Record<string, Function>} options.handlers Handlers by `operationId`.
 * @param {import('express').Router[]} options.routers Routes outside the contract.
 */
export function createApp({ config, logger, services, handlers, routers }) {
  const contract = loadApiContract();
  const operations = listOperations(contract);
  const app = express().set('etag', false).set('trust proxy', config.trustedProxyCount);

  async function authenticateRequest(request, response, next) {
    request.session = await services.auth.authenticate(request.headers.authorization);
    // The iOS URL cache would otherwise keep private responses on disk after sign-out.
    response.setHeader('Cache-Control', 'no-store');
    next();
  }

  app.use(helmet(), ...routers);
  // Authentication precedes body parsing, so an anonymous client cannot make the server buffer an upload.
  for (const { method, path } of operations.filter(({ isPublic }) => !isPublic)) {
    app[method](toExpressPath(path), authenticateRequest);
  }
  app.use(express.json({ limit: MAX_JSON_BODY_SIZE }));
  app.use(
    createValidator({
      apiSpec: contract,
      validateSecurity: false,
      fileUploader: { limits: { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 0 } },
      validateResponses: config.validateResponses,
    }),
  );
  for (const { method, path, operationId } of operations) {
    app[method](toExpressPath(path), toMiddleware(handlers[operationId]));
  }
  app.use((request) => {
    throw new ApiError(404, 'not_found', `method=${request.method} has no route at this path`);
  });
  app.use(createErrorHandler(logger));
  return app;
}
