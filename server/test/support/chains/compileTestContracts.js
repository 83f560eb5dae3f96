import { readFileSync } from 'node:fs';
import solc from 'solc';

let cachedContracts;

function runCompiler() {
  const input = {
    language: 'Solidity',
    sources: {
      main: { content: readFileSync(new URL('TestContracts.sol', import.meta.url), 'utf8') },
    },
    settings: {
      evmVersion: 'cancun',
      outputSelection: { main: { '*': ['abi', 'evm.bytecode.object'] } },
    },
  };
  const { contracts, errors } = JSON.parse(solc.compile(JSON.stringify(input)));
  if (!contracts) {
    throw new Error(errors.map(({ formattedMessage }) => formattedMessage).join('\n'));
  }
  return contracts.main;
}

/** Returns `{ abi, evm }` by contract name for TestContracts.sol. It compiles once per process. */
export function compileTestContracts() {
  cachedContracts ??= runCompiler();
  return cachedContracts;
}
