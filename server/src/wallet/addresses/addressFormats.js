import { sha256 } from '@noble/hashes/sha2.js';
import { base58, createBase58check } from '@scure/base';
import { Address } from '@scure/btc-signer';
import { isValidClassicAddress, xAddressToClassicAddress } from 'ripple-address-codec';
import { getAddress } from 'viem/utils';

const TRON_VERSION_BYTE = 0x41;
const TRON_ADDRESS_BYTE_COUNT = 21;
const SOLANA_ADDRESS_BYTE_COUNT = 32;

// Other output types, such as pay-to-anchor, can be spent by anyone.
const PAYABLE_OUTPUT_TYPES = ['pkh', 'sh', 'wpkh', 'wsh', 'tr'];

const BITCOIN_PREFIXES = {
  main: { bech32: 'bc', pubKeyHash: 0, scriptHash: 5 },
  test: { bech32: 'tb', pubKeyHash: 111, scriptHash: 196 },
  regtest: { bech32: 'bcrt', pubKeyHash: 111, scriptHash: 196 },
};

// Litecoin's old script prefix, 5, is Bitcoin's too, so such an address counts as a Bitcoin address.
const LITECOIN_PREFIXES = {
  main: { bech32: 'ltc', pubKeyHash: 48, scriptHash: 50 },
  test: { bech32: 'tltc', pubKeyHash: 111, scriptHash: 58 },
  regtest: { bech32: 'rltc', pubKeyHash: 111, scriptHash: 58 },
};

const DOGECOIN_PREFIXES = {
  main: { pubKeyHash: 30, scriptHash: 22 },
  test: { pubKeyHash: 113, scriptHash: 196 },
  regtest: { pubKeyHash: 111, scriptHash: 196 },
};

function createBitcoinDecoder(prefixesByChain) {
  return (text, { chain = 'main' }) => {
    const codec = Address(prefixesByChain[chain]);
    const output = codec.decode(text);
    return PAYABLE_OUTPUT_TYPES.includes(output.type) ? { address: codec.encode(output) } : null;
  };
}

function decodeEvmAddress(text) {
  const address = getAddress(text.toLowerCase());
  const digits = text.slice(2);
  // EIP-55: only a mixed-case address carries a checksum.
  const hasChecksum = digits !== digits.toLowerCase() && digits !== digits.toUpperCase();
  return hasChecksum && digits !== address.slice(2) ? null : { address };
}

function decodeTronAddress(text) {
  const bytes = createBase58check(sha256).decode(text);
  const isValid = bytes.length === TRON_ADDRESS_BYTE_COUNT && bytes[0] === TRON_VERSION_BYTE;
  return isValid ? { address: text } : null;
}

function decodeSolanaAddress(text) {
  return base58.decode(text).length === SOLANA_ADDRESS_BYTE_COUNT ? { address: text } : null;
}

function decodeXrpAddress(text, { chain = 'main' }) {
  if (isValidClassicAddress(text)) {
    return { address: text };
  }
  const { classicAddress, tag, test: isTestAddress } = xAddressToClassicAddress(text);
  if (isTestAddress !== (chain !== 'main')) {
    return null;
  }
  return { address: classicAddress, memo: tag === false ? null : String(tag) };
}

/** Address and payment URI formats by network code. `decode` throws or returns null for invalid text. */
export const ADDRESS_FORMATS = {
  BTC: {
    nativeAsset: 'BTC',
    uriSchemes: ['bitcoin'],
    decode: createBitcoinDecoder(BITCOIN_PREFIXES),
  },
  LTC: {
    nativeAsset: 'LTC',
    uriSchemes: ['litecoin'],
    decode: createBitcoinDecoder(LITECOIN_PREFIXES),
  },
  DOGE: {
    nativeAsset: 'DOGE',
    uriSchemes: ['dogecoin'],
    decode: createBitcoinDecoder(DOGECOIN_PREFIXES),
  },
  ERC20: { nativeAsset: 'ETH', uriSchemes: ['ethereum'], chainId: 1, decode: decodeEvmAddress },
  BEP20: { nativeAsset: 'BNB', uriSchemes: ['ethereum'], chainId: 56, decode: decodeEvmAddress },
  TRC20: {
    nativeAsset: 'TRX',
    uriSchemes: ['tron'],
    tokenParameter: 'token',
    decode: decodeTronAddress,
  },
  SOL: {
    nativeAsset: 'SOL',
    uriSchemes: ['solana'],
    tokenParameter: 'spl-token',
    unsupportedParameters: ['reference', 'memo'],
    decode: decodeSolanaAddress,
  },
  XRP: {
    nativeAsset: 'XRP',
    uriSchemes: ['ripple', 'xrp', 'xrpl'],
    tokenParameter: 'currency',
    memoParameters: ['dt', 'tag', 'memo'],
    decode: decodeXrpAddress,
  },
};

/** Returns `{ address, memo }` with the address in canonical form, or null if `text` is invalid. */
export function decodeAddress(text, format) {
  try {
    const recipient = format.decode(text, format);
    return recipient && { memo: null, ...recipient };
  } catch {
    return null;
  }
}
