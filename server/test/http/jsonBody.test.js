import express from 'express';
import supertest from 'supertest';
import { expect, test } from 'vitest';
import { createErrorHandler } from '../../src/http/errorHandler.js';
import { createJsonBodyMiddleware } from '../../src/http/jsonBody.js';
import { createLogger } from '../../src/logger.js';

const echoApp = express()
  .use(createJsonBodyMiddleware(), (request, response) => response.json(request.body))
  .use(createErrorHandler(createLogger({ logLevel: 'error' })));

const postJson = (text) => supertest(echoApp).post('/').type('json').send(text);

test.each([
  ['{"text":"a\\u0000"}', 'The body has a NUL character at key=text'],
  ['{"leverage":1e999}', 'The body has a number out of range at key=leverage'],
  ['['.repeat(17) + ']'.repeat(17), 'The body is nested deeper than maxDepth=16'],
])('%s is refused with its cause', async (text, detail) => {
  expect((await postJson(text)).body).toMatchObject({ status: 400, detail });
});

test('a lone surrogate becomes the replacement character', async () => {
  expect((await postJson('{"text":"a\\ud83d"}')).body).toEqual({ text: 'a\ufffd' });
});
