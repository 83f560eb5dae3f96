import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import express from 'express';

const PUBLIC_DIRECTORY = fileURLToPath(new URL('../public', import.meta.url));
const FONT_DIRECTORY = path.dirname(
  createRequire(import.meta.url).resolve('@fontsource-variable/inter'),
);

export const createStaticRouter = () =>
  express
    .Router()
    .use('/inter', express.static(FONT_DIRECTORY, { maxAge: '7d' }))
    .use(express.static(PUBLIC_DIRECTORY));
