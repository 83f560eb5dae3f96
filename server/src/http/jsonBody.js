import express from 'express';
import { ApiError } from './ApiError.js';

// docs/api.md states these limits.
const MAX_BODY_SIZE = '64kb';
const MAX_DEPTH = 16;

const createBodyError = (detail) => new ApiError(400, 'invalid_request', `The body ${detail}`);

/** Refuses what JSON can express but PostgreSQL or a recursive function cannot take. */
function normalizeValue(value, key, depth) {
  if (typeof value === 'string') {
    if (value.includes('\0')) {
      throw createBodyError(`has a NUL character at key=${key}`);
    }
    // A text field's length limit can cut an emoji in half, which must not cost the whole text.
    return value.toWellFormed();
  }
  if (typeof value === 'number' && !Number.isFinite(value)) {
    throw createBodyError(`has a number out of range at key=${key}`);
  }
  if (typeof value === 'object' && value !== null) {
    if (depth > MAX_DEPTH) {
      throw createBodyError(`is nested deeper than maxDepth=${MAX_DEPTH}`);
    }
    for (const childKey of Object.keys(value)) {
      value[childKey] = normalizeValue(value[childKey], childKey, depth + 1);
    }
  }
  return value;
}

function normalizeBody(request, response, next) {
  normalizeValue(request.body, 'body', 1);
  next();
}

export const createJsonBodyMiddleware = () => [
  express.json({ limit: MAX_BODY_SIZE }),
  normalizeBody,
];
