import { readFileSync } from 'node:fs';
import { parse } from 'yaml';

export function loadApiContract() {
  return parse(readFileSync(new URL('../../openapi.yaml', import.meta.url), 'utf8'));
}

/** Lists the operations of `contract`. An operation is private unless it declares `security: []`. */
export function listOperations(contract) {
  return Object.entries(contract.paths).flatMap(([path, pathItem]) =>
    Object.entries(pathItem)
      .filter(([key]) => key !== 'parameters')
      .map(([method, operation]) => ({
        ...operation,
        path,
        method,
        isPublic: operation.security?.length === 0,
      })),
  );
}
