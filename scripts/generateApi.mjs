// Generates the RTK Query endpoints and the API types from server/openapi.yaml.
import { mkdir, writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { generateEndpoints } from '@rtk-query/codegen-openapi';
import generateTypes, { astToString } from 'openapi-typescript';
import ts from 'typescript';

const CONTRACT_URL = new URL('../server/openapi.yaml', import.meta.url);
const OUTPUT_DIRECTORY = new URL('../src/api/generated/', import.meta.url);
const HEADER = '// Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.\n';

const endpointsSource = await generateEndpoints({
  schemaFile: fileURLToPath(CONTRACT_URL),
  apiFile: '../baseApi',
  apiImport: 'baseApi',
  exportName: 'api',
  hooks: { queries: true, lazyQueries: true, mutations: true },
  tag: true,
  encodePathParams: true,
});
// The generator emits only TypeScript.
const { outputText } = ts.transpileModule(endpointsSource, {
  compilerOptions: { target: ts.ScriptTarget.ESNext, module: ts.ModuleKind.ESNext },
});

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
await writeFile(new URL('endpoints.js', OUTPUT_DIRECTORY), HEADER + outputText);
await writeFile(
  new URL('types.d.ts', OUTPUT_DIRECTORY),
  HEADER + astToString(await generateTypes(CONTRACT_URL)),
);
