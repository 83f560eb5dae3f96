import { readFileSync } from 'node:fs';
import { load } from 'js-yaml';

export function loadApiContract() {
  return load(readFileSync(new URL('../../openapi.yaml', import.meta.url), 'utf8'));
}

/** Copies `node` with each `$ref` replaced by its target. No schema may refer to itself. */
function resolveReferences(contract, node) {
  if (Array.isArray(node)) {
    return node.map((item) => resolveReferences(contract, item));
  }
  if (typeof node !== 'object' || node === null) {
    return node;
  }
  if (node.$ref) {
    const [, , section, name] = node.$ref.split('/');
    return resolveReferences(contract, contract.components[section][name]);
  }
  return Object.fromEntries(
    Object.entries(node).map(([key, value]) => [key, resolveReferences(contract, value)]),
  );
}

/**
 * Lists the operations of `contract`, without references and with the parameters of their paths.
 * An operation is private unless it declares `security: []`.
 */
export function listOperations(contract) {
  const pathItems = Object.entries(resolveReferences(contract, contract.paths));
  return pathItems.flatMap(([path, { parameters: pathParameters = [], ...operations }]) =>
    Object.entries(operations).map(([method, operation]) => ({
      ...operation,
      path,
      method,
      parameters: [...pathParameters, ...(operation.parameters ?? [])],
      isPublic: operation.security?.length === 0,
    })),
  );
}
