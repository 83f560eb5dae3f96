import { Decimal } from '@daric/trading-rules/decimal';
import { MAX_DESTINATION_TAG } from '@daric/trading-rules/withdrawals';
import { bech32 } from '@scure/base';
import fc from 'fast-check';
import { classicAddressToXAddress } from 'ripple-address-codec';
import { describe, expect, test } from 'vitest';
import { createFakeAddress, FAKE_NETWORKS } from '../../dev/chain/fakeAddresses.js';
import { ADDRESS_FORMATS } from '../../src/wallet/addresses/addressFormats.js';
import { getAddressFormat } from '../../src/wallet/addresses/parseAddress.js';
import { parsePaymentUri } from '../../src/wallet/addresses/parsePaymentUri.js';

const BTC_ADDRESS = createFakeAddress('BTC', 'recipient');
const EVM_ADDRESS = createFakeAddress('ERC20', 'recipient');
const XRP_ADDRESS = createFakeAddress('XRP', 'recipient');
const SOL_ADDRESS = createFakeAddress('SOL', 'recipient');
const USDT_CONTRACT = createFakeAddress('ERC20', 'contract');
const USDT_TRANSFER_URI = `ethereum:${USDT_CONTRACT}/transfer?address=${EVM_ADDRESS}&uint256=2e7`;

function parseOn(network, text, asset = ADDRESS_FORMATS[network].nativeAsset) {
  const contract = createFakeAddress(network, 'contract');
  const addressOptions = {
    tokens: { USDT: { contract, decimals: 6 } },
    blockedAddresses: [contract],
  };
  return parsePaymentUri(text, getAddressFormat({ asset, network, decimals: 8 }, addressOptions));
}

/** Returns the members of the `invalid_address` problem, or null if `text` is accepted. */
function getRefusal(network, text, asset) {
  try {
    parseOn(network, text, asset);
    return null;
  } catch (error) {
    expect(error.code).toBe('invalid_address');
    return error.extensions;
  }
}

const assertProperty = (...propertyArguments) =>
  fc.assert(fc.property(...propertyArguments), { seed: 681, numRuns: 200 });
const atomicUnits = fc.bigInt({ min: 1n, max: 10n ** 24n });

describe('an address', () => {
  test('is accepted on its own network', () => {
    assertProperty(fc.constantFrom(...FAKE_NETWORKS), fc.nat(), (network, seed) => {
      const address = createFakeAddress(network, seed);
      expect(parseOn(network, address)).toEqual({ address, memo: null, amount: null });
    });
  });

  test('with a checksum is refused after one character changes', () => {
    const networks = fc.constantFrom('BTC', 'LTC', 'DOGE', 'TRC20', 'XRP');
    assertProperty(networks, fc.nat(), fc.nat(30), (network, seed, index) => {
      const characters = [...createFakeAddress(network, seed)];
      const mistypedAddress = characters
        .with(index, characters[index] === 'q' ? 'p' : 'q')
        .join('');
      expect(getRefusal(network, mistypedAddress)).not.toBeNull();
    });
  });

  test('is accepted with spaces, line breaks and zero-width characters', () => {
    const pastedText = ` ${EVM_ADDRESS.slice(0, 6)} ${EVM_ADDRESS.slice(6)}\u200b\n`;
    expect(parseOn('ERC20', pastedText).address).toBe(EVM_ADDRESS);
  });

  test('in lower case gains its EIP-55 checksum', () => {
    expect(parseOn('ERC20', EVM_ADDRESS.toLowerCase()).address).toBe(EVM_ADDRESS);
  });

  test('in mixed case is refused if its EIP-55 checksum fails', () => {
    const mistypedAddress = EVM_ADDRESS.replace(/[a-f]/, (letter) => letter.toUpperCase());
    expect(getRefusal('ERC20', mistypedAddress)).toEqual({ reason: 'malformed' });
  });

  test('of a testnet is refused', () => {
    const testnetAddress = bech32.encode('tb', bech32.decode(BTC_ADDRESS).words);
    expect(getRefusal('BTC', testnetAddress)).toEqual({ reason: 'malformed' });
  });

  test('of another network names that network', () => {
    expect(getRefusal('TRC20', EVM_ADDRESS)).toEqual({
      reason: 'wrong_network',
      detectedNetworks: ['ERC20', 'BEP20'],
    });
  });

  test('of a token contract is refused', () => {
    expect(getRefusal('ERC20', USDT_CONTRACT, 'USDT')).toEqual({ reason: 'blocked' });
  });

  test('in X-address form gives the classic address and its tag', () => {
    assertProperty(fc.integer({ min: 0, max: MAX_DESTINATION_TAG }), (tag) => {
      const xAddress = classicAddressToXAddress(XRP_ADDRESS, tag, false);
      expect(parseOn('XRP', xAddress)).toMatchObject({ address: XRP_ADDRESS, memo: String(tag) });
    });
  });
});

describe('a payment URI', () => {
  test('is accepted in capitals', () => {
    expect(parseOn('BTC', `bitcoin:${BTC_ADDRESS}?amount=0.50`.toUpperCase())).toEqual({
      address: BTC_ADDRESS,
      memo: null,
      amount: '0.5',
    });
  });

  test('keeps every digit of a decimal amount', () => {
    assertProperty(atomicUnits, (units) => {
      const amount = Decimal(String(units)).div(1e8);
      expect(parseOn('BTC', `bitcoin:${BTC_ADDRESS}?amount=${amount.toFixed(8)}`).amount).toBe(
        amount.toString(),
      );
    });
  });

  test('keeps every digit of an ERC-681 value in scientific notation', () => {
    assertProperty(atomicUnits, (units) => {
      const value = Decimal(String(units)).toExponential().replace('+', '');
      const { amount } = parseOn('ERC20', `ethereum:${EVM_ADDRESS}?value=${value}`);
      expect(Decimal(amount).times(1e18).toString()).toBe(String(units));
    });
  });

  test('for an ERC-20 transfer gives the recipient and not the contract', () => {
    expect(parseOn('ERC20', USDT_TRANSFER_URI, 'USDT')).toEqual({
      address: EVM_ADDRESS,
      memo: null,
      amount: '20',
    });
  });

  test('for an SPL token is accepted for that asset', () => {
    const uri = `solana:${SOL_ADDRESS}?amount=3&spl-token=${createFakeAddress('SOL', 'contract')}`;
    expect(parseOn('SOL', uri, 'USDT').amount).toBe('3');
  });

  test('keeps the tag 0', () => {
    expect(parseOn('XRP', `ripple:${XRP_ADDRESS}?dt=0`).memo).toBe('0');
  });

  test.each([
    ['a token transfer when the asset is ETH', 'wrong_asset', 'ERC20', USDT_TRANSFER_URI, 'ETH'],
    [
      'an ETH value when the asset is USDT',
      'wrong_asset',
      'ERC20',
      `ethereum:${EVM_ADDRESS}?value=1e18`,
      'USDT',
    ],
    [
      'a SOL amount when the asset is USDT',
      'wrong_asset',
      'SOL',
      `solana:${SOL_ADDRESS}?amount=1`,
      'USDT',
    ],
    ['the chain id of BEP20', 'wrong_network', 'ERC20', `ethereum:${EVM_ADDRESS}@56`, 'ETH'],
    ['the scheme of Litecoin', 'wrong_network', 'BTC', `litecoin:${BTC_ADDRESS}`, 'BTC'],
    [
      'an approve call',
      'unsupported_request',
      'ERC20',
      USDT_TRANSFER_URI.replace('transfer', 'approve'),
      'USDT',
    ],
    [
      'a required parameter',
      'unsupported_request',
      'BTC',
      `bitcoin:${BTC_ADDRESS}?req-escrow=1`,
      'BTC',
    ],
    [
      'two amounts',
      'unsupported_request',
      'BTC',
      `bitcoin:${BTC_ADDRESS}?amount=1&amount=2`,
      'BTC',
    ],
    ['a grouped amount', 'invalid_amount', 'BTC', `bitcoin:${BTC_ADDRESS}?amount=1,000`, 'BTC'],
    [
      'a fraction of a satoshi',
      'invalid_amount',
      'BTC',
      `bitcoin:${BTC_ADDRESS}?amount=0.000000001`,
      'BTC',
    ],
    ['a huge exponent', 'invalid_amount', 'ERC20', `ethereum:${EVM_ADDRESS}?value=1e999999`, 'ETH'],
    [
      'a 33-bit tag',
      'invalid_memo',
      'XRP',
      `xrp:${XRP_ADDRESS}?dt=${MAX_DESTINATION_TAG + 1}`,
      'XRP',
    ],
    [
      'two tags',
      'invalid_memo',
      'XRP',
      `xrp:${classicAddressToXAddress(XRP_ADDRESS, 1, false)}?dt=2`,
      'XRP',
    ],
  ])('with %s is refused with reason=%s', (_description, expectedReason, network, uri, asset) => {
    expect(getRefusal(network, uri, asset).reason).toBe(expectedReason);
  });

  test('with an arbitrary query is refused or keeps its recipient', () => {
    const parameterNames = fc.constantFrom(
      'amount',
      'value',
      'dt',
      'address',
      'label',
      'spl-token',
    );
    assertProperty(
      fc.constantFrom(...FAKE_NETWORKS),
      parameterNames,
      fc.string({ unit: 'binary' }),
      (network, name, value) => {
        const address = createFakeAddress(network, 'recipient');
        const uri = `${ADDRESS_FORMATS[network].uriSchemes[0]}:${address}?${name}=${value}`;
        fc.pre(getRefusal(network, uri) === null);
        expect(parseOn(network, uri).address).toBe(address);
      },
    );
  });
});
