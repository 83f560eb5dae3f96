// Joins the src/<feature>/openapi.yaml fragments into openapi.yaml.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dump, load } from 'js-yaml';

const SOURCE_DIRECTORY = new URL('../src/', import.meta.url);
const BASE_FRAGMENT_PATH = 'http/openapi.yaml';
const HEADER = '# Generated from src/*/openapi.yaml by `npm run generate:api`. Do not edit.\n';

const readFragment = (path) => load(readFileSync(new URL(path, SOURCE_DIRECTORY), 'utf8'));

function mergeUniqueKeys(target, source, fragmentPath) {
  for (const [key, value] of Object.entries(source)) {
    if (key in target) {
      throw new Error(`key=${key} in ${fragmentPath} is already defined by another fragment`);
    }
    target[key] = value;
  }
}

const contract = readFragment(BASE_FRAGMENT_PATH);
const fragmentPaths = readdirSync(SOURCE_DIRECTORY, { recursive: true })
  .map((path) => path.replaceAll('\\', '/'))
  .filter((path) => path.endsWith('openapi.yaml') && path !== BASE_FRAGMENT_PATH)
  .sort();

for (const fragmentPath of fragmentPaths) {
  const { paths = {}, components = {} } = readFragment(fragmentPath);
  mergeUniqueKeys(contract.paths, paths, fragmentPath);
  for (const [section, definitions] of Object.entries(components)) {
    mergeUniqueKeys((contract.components[section] ??= {}), definitions, fragmentPath);
  }
}

writeFileSync(
  new URL('../openapi.yaml', import.meta.url),
  HEADER + dump(contract, { noRefs: true }),
);
