import { bool, cleanEnv, makeValidator, num, str } from 'envalid';
import { english } from 'viem/accounts';
import { getAddress, isAddress } from 'viem/utils';
import { isValidSecret } from 'xrpl';
import { isLoopbackHost } from '../isLoopbackHost.js';
import { ADDRESS_FORMATS } from '../wallet/addresses/addressFormats.js';
import { ChainConfigError } from './chainGateway.js';

const NETWORK_DEFAULTS = {
  ERC20: { protocol: 'evm', maxFee: '0.02' },
  BEP20: { protocol: 'evm', maxFee: '0.005' },
  BTC: { protocol: 'bitcoin', maxFee: '0.001' },
  LTC: { protocol: 'bitcoin', maxFee: '0.02' },
  DOGE: { protocol: 'bitcoin', maxFee: '20' },
  XRP: { protocol: 'xrp', maxFee: '0.1' },
};

const TOKEN_PATTERN = /^(?<asset>[A-Z0-9]+):(?<contract>0x\w+):(?<decimals>\d{1,2})$/;

const createNodeUrlValidator = (scheme) =>
  makeValidator((text) => {
    const { protocol, hostname } = new URL(text);
    if (protocol !== `${scheme}s:` && !(protocol === `${scheme}:` && isLoopbackHost(hostname))) {
      throw new Error(`The scheme must be ${scheme}s, or ${scheme} on loopback`);
    }
    return text;
  });

const httpNodeUrl = createNodeUrlValidator('http');
const webSocketNodeUrl = createNodeUrlValidator('ws');

const decimal = makeValidator((text) => {
  if (!/^\d+(\.\d+)?$/.test(text)) {
    throw new Error(`value=${text} is not a plain decimal`);
  }
  return text;
});

const mnemonic = makeValidator((text) => {
  const words = text.toLowerCase().match(/\S+/g) ?? [];
  if (
    ![12, 15, 18, 21, 24].includes(words.length) ||
    !words.every((word) => english.includes(word))
  ) {
    throw new Error('The value is not 12 to 24 words of the English BIP 39 list');
  }
  return words.join(' ');
});

const xrpSeed = makeValidator((text) => {
  if (!isValidSecret(text)) {
    throw new Error('The value is not an XRP Ledger seed');
  }
  return text;
});

function parseTokenEntry(entry) {
  const { asset, contract, decimals } = entry.match(TOKEN_PATTERN)?.groups ?? {};
  if (!asset || !isAddress(contract)) {
    throw new Error(`entry=${entry} is not ASSET:contract:decimals with a valid contract address`);
  }
  return [asset, { contract: getAddress(contract), decimals: Number(decimals) }];
}

const tokenList = makeValidator((text) =>
  Object.fromEntries((text.match(/[^\s,]+/g) ?? []).map(parseTokenEntry)),
);

function readVariables(environment, validators) {
  return cleanEnv(environment, validators, {
    reporter({ errors }) {
      const problems = Object.entries(errors).map(
        ([name, error]) =>
          `${name}: ${environment[name] === undefined ? 'The variable is required' : error.message}`,
      );
      if (problems.length > 0) {
        throw new ChainConfigError(problems.join('; '));
      }
    },
  });
}

/** Lists `[variableName, validator]` by setting name. */
function listSettings(network) {
  const { protocol, maxFee } = NETWORK_DEFAULTS[network];
  const settingsByProtocol = {
    evm: {
      mnemonic: ['EVM_MNEMONIC', mnemonic()],
      chainId: [`${network}_CHAIN_ID`, num({ default: ADDRESS_FORMATS[network].chainId })],
      tokens: [`${network}_TOKENS`, tokenList({ default: {} })],
      tracesCalls: [`${network}_TRACE_CALLS`, bool({ default: true })],
    },
    bitcoin: {
      chain: [`${network}_CHAIN`, str({ default: 'main', choices: ['main', 'test', 'regtest'] })],
    },
    xrp: {
      seed: ['XRP_SEED', xrpSeed()],
      networkId: ['XRP_NETWORK_ID', num({ default: 0, choices: [0, 1, 2] })],
    },
  };
  return {
    rpcUrl: [`${network}_RPC_URL`, protocol === 'xrp' ? webSocketNodeUrl() : httpNodeUrl()],
    maxFee: [`${network}_MAX_FEE`, decimal({ default: maxFee })],
    pollIntervalMs: ['CHAIN_POLL_INTERVAL_MS', num({ default: 3000 })],
    ...settingsByProtocol[protocol],
  };
}

function loadNetworkConfig(environment, network) {
  const settings = listSettings(network);
  const variables = readVariables(environment, Object.fromEntries(Object.values(settings)));
  return {
    protocol: NETWORK_DEFAULTS[network].protocol,
    nativeAsset: ADDRESS_FORMATS[network].nativeAsset,
    ...Object.fromEntries(
      Object.entries(settings).map(([name, [variableName]]) => [name, variables[variableName]]),
    ),
  };
}

/** Returns the settings of each network whose `<NETWORK>_RPC_URL` is set, or throws `ChainConfigError`. */
export function loadChainConfig(environment) {
  const networks = Object.keys(NETWORK_DEFAULTS).filter(
    (network) => environment[`${network}_RPC_URL`],
  );
  return Object.fromEntries(
    networks.map((network) => [network, loadNetworkConfig(environment, network)]),
  );
}
