import { english, generateMnemonic } from 'viem/accounts';
import { expect, test } from 'vitest';
import { Wallet } from 'xrpl';
import { createFakeAddress } from '../../dev/chain/fakeAddresses.js';
import { loadChainConfig } from '../../src/chains/chainConfig.js';
import { createChainGateways } from '../../src/chains/createChainGateways.js';

const CONTRACT = createFakeAddress('ERC20', 'contract');
const EVM_VARIABLES = {
  ERC20_RPC_URL: 'https://node.invalid',
  EVM_MNEMONIC: generateMnemonic(english),
};

test('a network without an RPC URL has no gateway', () => {
  expect(Object.keys(createChainGateways(loadChainConfig(EVM_VARIABLES)))).toEqual(['ERC20']);
});

test('an EVM gateway supports its native asset and the configured tokens', () => {
  const { ERC20 } = createChainGateways(
    loadChainConfig({ ...EVM_VARIABLES, ERC20_TOKENS: ` USDT:${CONTRACT}:6, ` }),
  );
  expect(['ETH', 'USDT', 'USDC', 'BNB'].filter(ERC20.supportsAsset)).toEqual(['ETH', 'USDT']);
});

test('a node on loopback needs no TLS', () => {
  expect(loadChainConfig({ BTC_RPC_URL: 'http://user:password@127.0.0.1:8332' }).BTC).toMatchObject(
    { chain: 'main' },
  );
});

test.each([
  [
    'ERC20_RPC_URL: The scheme must be https, or http on loopback',
    { ERC20_RPC_URL: 'http://node.invalid' },
  ],
  [
    'XRP_RPC_URL: The scheme must be wss, or ws on loopback',
    { XRP_RPC_URL: 'ws://node.invalid', XRP_SEED: Wallet.generate().seed },
  ],
  ['XRP_SEED: The variable is required', { XRP_RPC_URL: 'wss://node.invalid' }],
  [
    'XRP_SEED: The value is not an XRP Ledger seed',
    { XRP_RPC_URL: 'wss://node.invalid', XRP_SEED: 'sMistyped' },
  ],
  [
    'EVM_MNEMONIC: The value is not 12 to 24 words of the English BIP 39 list',
    { EVM_MNEMONIC: 'abandon ability' },
  ],
  ['ERC20_TOKENS: entry=USDT:6 is not ASSET:contract:decimals', { ERC20_TOKENS: 'USDT:6' }],
  ['ERC20_MAX_FEE: value=0,02 is not a plain decimal', { ERC20_MAX_FEE: '0,02' }],
])('loadChainConfig reports "%s"', (expectedMessage, variables) => {
  expect(() => loadChainConfig({ ...EVM_VARIABLES, ...variables })).toThrow(expectedMessage);
});
