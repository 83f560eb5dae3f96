import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import { ApiError } from './ApiError.js';

// Parameters arrive as text and are converted to their declared types. A JSON body never is.
// With `strictNumbers`, `1e999` would be converted to Infinity and then skip `maximum`.
const parameterAjv = addFormats(
  new Ajv({ coerceTypes: true, useDefaults: true, strictNumbers: false }),
);
const requestBodyAjv = addFormats(new Ajv({ useDefaults: true }));
const responseAjv = addFormats(new Ajv());

const NO_CONTENT_SCHEMA = { type: 'null' };

function describeViolation(location, { instancePath, message, params }) {
  const values = params.additionalProperty ?? params.allowedValues?.join(', ');
  return `${location}${instancePath} ${message}${values ? `: ${values}` : ''}`;
}

/**
 * Returns a function that describes how a value violates `schema`, or returns null.
 * The schema is compiled on first use, which keeps start-up short.
 */
function createViolationFinder(ajv, location, schema) {
  let validate;
  return function findViolation(value) {
    validate ??= ajv.compile(schema);
    return validate(value) ? null : describeViolation(location, validate.errors[0]);
  };
}

function createParameterViolationFinder(operation, location) {
  const parameters = operation.parameters.filter((parameter) => parameter.in === location);
  // An unknown parameter can be a misspelled filter, except in a read that has no filters.
  const isUnfilteredRead = operation.method === 'get' && parameters.length === 0;
  return createViolationFinder(parameterAjv, location, {
    type: 'object',
    properties: Object.fromEntries(parameters.map(({ name, schema }) => [name, schema])),
    required: parameters.filter(({ required }) => required).map(({ name }) => name),
    additionalProperties: isUnfilteredRead,
  });
}

/** Returns middleware that throws 400 unless the parameters and the JSON body fit `operation`. */
export function createRequestValidator(operation) {
  const bodySchema = operation.requestBody?.content['application/json']?.schema ?? {};
  const findPathViolation = createParameterViolationFinder(operation, 'path');
  const findQueryViolation = createParameterViolationFinder(operation, 'query');
  const findBodyViolation = createViolationFinder(requestBodyAjv, 'body', bodySchema);

  return function validateRequest(request, response, next) {
    const { params, query, body } = request;
    const violation =
      findPathViolation(params) ?? findQueryViolation(query) ?? findBodyViolation(body);
    if (violation) {
      throw new ApiError(400, 'invalid_request', violation);
    }
    // Express parses `query` anew on each read, which would lose the conversions and defaults.
    Object.defineProperty(request, 'query', { value: query });
    next();
  };
}

/** Wraps `handler` so that a result or refusal that `operation` does not declare becomes a 500. */
export function addResponseValidation({ operationId, responses }, handler) {
  function assertDeclaredResponse(status, body = null) {
    const { content } = responses[status] ?? responses.default;
    const schema = content ? Object.values(content)[0].schema : NO_CONTENT_SCHEMA;
    const findViolation = createViolationFinder(responseAjv, 'response', schema);
    const violation = findViolation(JSON.parse(JSON.stringify(body)));
    if (violation) {
      throw new Error(`operationId=${operationId} with status=${status}: ${violation}`);
    }
  }

  return async (request, response) => {
    try {
      const body = await handler(request, response);
      if (!response.headersSent) {
        assertDeclaredResponse(body === undefined ? 204 : response.statusCode, body);
      }
      return body;
    } catch (error) {
      if (error instanceof ApiError) {
        assertDeclaredResponse(error.status, error.toProblem());
      }
      throw error;
    }
  };
}
