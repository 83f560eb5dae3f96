import { ApiError } from '../../http/ApiError.js';
import { ADDRESS_FORMATS, decodeAddress } from './addressFormats.js';

const MAX_ADDRESS_LENGTH = 90;

// Copied text often carries spaces, line breaks and invisible format characters.
const IGNORED_CHARACTERS = /[\s\p{Cf}]/gu;

export const removeIgnoredCharacters = (text) => text.replaceAll(IGNORED_CHARACTERS, '');

export function createAddressError(reason, detail, extensions) {
  return new ApiError(422, 'invalid_address', detail, { reason, ...extensions });
}

/** Creates the error for input of another network, naming those whose format satisfies `isMatch`. */
export function createNetworkMismatchError(format, isMatch, fallbackReason) {
  const detectedNetworks = Object.keys(ADDRESS_FORMATS).filter(
    (network) => network !== format.network && isMatch(ADDRESS_FORMATS[network]),
  );
  if (detectedNetworks.length === 0) {
    return createAddressError(
      fallbackReason,
      `The address is not valid on network=${format.network}`,
    );
  }
  return createAddressError(
    'wrong_network',
    `The address belongs to network=${detectedNetworks.join('|')}, not network=${format.network}`,
    { detectedNetworks },
  );
}

/** Returns the format of `network` for one asset, with the gateway's overrides applied. */
export function getAddressFormat({ asset, network, decimals }, addressOptions) {
  return {
    asset,
    network,
    decimals,
    tokens: {},
    blockedAddresses: [],
    ...ADDRESS_FORMATS[network],
    ...addressOptions,
  };
}

/** Returns `{ address, memo }` for a bare address, or throws `invalid_address`. */
export function parseAddress(text, format) {
  const address = removeIgnoredCharacters(text);
  if (address.length > MAX_ADDRESS_LENGTH) {
    throw createAddressError(
      'malformed',
      `length=${address.length} exceeds maxLength=${MAX_ADDRESS_LENGTH}`,
    );
  }
  const recipient = decodeAddress(address, format);
  if (!recipient) {
    throw createNetworkMismatchError(format, (other) => decodeAddress(address, other), 'malformed');
  }
  if (format.blockedAddresses.includes(recipient.address)) {
    throw createAddressError(
      'blocked',
      `The address cannot receive withdrawals on network=${format.network}`,
    );
  }
  return recipient;
}
