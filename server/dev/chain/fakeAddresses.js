import { sha256 } from '@noble/hashes/sha2.js';
import { base58, bech32, createBase58check } from '@scure/base';
import { encodeAccountID } from 'ripple-address-codec';
import { bytesToHex, getAddress } from 'viem/utils';

const encodeBase58Check = (versionByte, hash) =>
  createBase58check(sha256).encode(Uint8Array.of(versionByte, ...hash));
const encodeSegwit = (prefix, hash) => bech32.encode(prefix, [0, ...bech32.toWords(hash)]);
const encodeEvm = (hash) => getAddress(bytesToHex(hash));

const ENCODERS_BY_NETWORK = {
  BTC: (hash) => encodeSegwit('bc', hash),
  LTC: (hash) => encodeSegwit('ltc', hash),
  DOGE: (hash) => encodeBase58Check(0x1e, hash),
  TRC20: (hash) => encodeBase58Check(0x41, hash),
  ERC20: encodeEvm,
  BEP20: encodeEvm,
  XRP: encodeAccountID,
  SOL: (hash) => base58.encode(sha256(hash)),
};

export const FAKE_NETWORKS = Object.keys(ENCODERS_BY_NETWORK);

/** Derives a well-formed mainnet address from `seed`. Nobody has its key. */
export function createFakeAddress(network, seed) {
  return ENCODERS_BY_NETWORK[network](sha256(Buffer.from(`${network}:${seed}`)).slice(0, 20));
}
