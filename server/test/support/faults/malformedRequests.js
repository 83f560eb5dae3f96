import { createFaultRandom, FAULT_COUNT } from './faultSettings.js';
import {
  MALFORMED_BODIES,
  MALFORMED_JSON_VALUES,
  MALFORMED_URL_VALUES,
} from './malformedValues.js';
import { createSampleValue } from './sampleRequests.js';

const PAIR_COUNT = FAULT_COUNT * 5;

// The contract declares these optional, but a handler refuses the sample request without them.
const EXPECTED_OPTIONAL_KEYS = ['qty', 'price', 'leverage', 'pin', 'currentPin'];

const getBodySchema = ({ requestBody }) => requestBody?.content['application/json']?.schema;

/** Lists the dotted paths of a schema's properties, at any depth. */
function listFieldPaths(schema, parentPath) {
  return Object.entries(schema.properties ?? {}).flatMap(([key, property]) => [
    `${parentPath}.${key}`,
    ...listFieldPaths(property, `${parentPath}.${key}`),
  ]);
}

/** Serializes a sample of `schema`, with the source texts of `replacements` at their paths. */
function serializeSample(path, schema, { values, replacements }) {
  if (path in replacements) {
    return replacements[path];
  }
  if (!schema.properties) {
    return JSON.stringify(createSampleValue(path.split('.').at(-1), schema, values));
  }
  const isIncluded = (key) =>
    schema.required?.includes(key) ||
    EXPECTED_OPTIONAL_KEYS.includes(key) ||
    Object.keys(replacements).some((fieldPath) => `${fieldPath}.`.startsWith(`${path}.${key}.`));
  const members = Object.entries(schema.properties)
    .filter(([key]) => isIncluded(key))
    .map(
      ([key, property]) =>
        `"${key}":${serializeSample(`${path}.${key}`, property, { values, replacements })}`,
    );
  return `{${members.join(',')}}`;
}

function buildUrl(operation, { values, replacements }) {
  let { path } = operation;
  const queryPairs = [];
  for (const { name, in: location, required, schema } of operation.parameters) {
    const text = replacements[name] ?? encodeURIComponent(createSampleValue(name, schema, values));
    if (location === 'path') {
      path = path.replace(`{${name}}`, text);
    } else if (required || name in replacements) {
      queryPairs.push(`${name}=${text}`);
    }
  }
  return `${path}?${queryPairs.join('&')}`;
}

/** Builds a request that is valid except for `replacements`, source texts by parameter or field path. */
function buildRequest(operation, values, replacements = {}) {
  const bodySchema = getBodySchema(operation);
  return {
    method: operation.method,
    path: buildUrl(operation, { values, replacements }),
    headers: bodySchema && { 'content-type': 'application/json' },
    body: bodySchema && serializeSample('body', bodySchema, { values, replacements }),
  };
}

function listReplacements(operation) {
  const parameterReplacements = operation.parameters.flatMap(({ name }) =>
    [...MALFORMED_URL_VALUES, `1&${name}=2`, `1&${name}[a]=2`].map((text) => ({ [name]: text })),
  );
  const fieldReplacements = listFieldPaths(getBodySchema(operation) ?? {}, 'body').flatMap((path) =>
    MALFORMED_JSON_VALUES.map((text) => ({ [path]: text })),
  );
  return [...parameterReplacements, ...fieldReplacements];
}

/** Puts every malformed value in every field, then adds random pairs of them and malformed bodies. */
export function listMalformedRequests(operation, values) {
  const { sampleItem } = createFaultRandom(operation.operationId);
  const singles = listReplacements(operation);
  const pairs = Array.from({ length: singles.length > 0 ? PAIR_COUNT : 0 }, () => ({
    ...sampleItem(singles),
    ...sampleItem(singles),
  }));
  return [
    ...[...singles, ...pairs].map((replacements) => buildRequest(operation, values, replacements)),
    ...MALFORMED_BODIES.map(([headers, body]) => ({
      ...buildRequest(operation, values),
      headers,
      body,
    })),
  ];
}
