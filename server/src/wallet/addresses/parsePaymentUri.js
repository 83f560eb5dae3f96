import { Decimal } from '@daric/trading-rules/decimal';
import { parseDestinationTag } from '@daric/trading-rules/withdrawals';
import {
  createAddressError,
  createNetworkMismatchError,
  parseAddress,
  removeIgnoredCharacters,
} from './parseAddress.js';
import { parseEthereumUri } from './parseEthereumUri.js';
import {
  createWrongAssetError,
  getParameter,
  parseQuery,
  toRequestedAmount,
} from './uriParameters.js';

const URI_PATTERN = /^(?:(?<scheme>[a-z]+):(?:\/\/)?)?(?<path>[^?]*)(?<query>.*)$/i;
const AMOUNT_PATTERN = /^(\d+(\.\d*)?|\.\d+)$/;

// BIP 21: a wallet must refuse a URI with a `req-` parameter that it does not implement.
function assertSupportedParameters(parameters, { unsupportedParameters = [] }) {
  const isUnsupported = (name) => name.startsWith('req-') || unsupportedParameters.includes(name);
  if ([...parameters.keys()].some(isUnsupported)) {
    throw createAddressError(
      'unsupported_request',
      'The URI has a required parameter that is not supported',
    );
  }
}

function parseAmount(parameters, format) {
  const text = getParameter(parameters, 'amount');
  if (!text) {
    return null;
  }
  if (!AMOUNT_PATTERN.test(text)) {
    throw createAddressError('invalid_amount', 'The amount is not a plain decimal');
  }
  return toRequestedAmount(Decimal(text), format);
}

function parseMemo(parameters, { memoParameters = [] }, embeddedMemo) {
  const text = getParameter(parameters, ...memoParameters);
  if (!text) {
    return embeddedMemo;
  }
  const memo = parseDestinationTag(text);
  if (memo === null || (embeddedMemo !== null && memo !== embeddedMemo)) {
    throw createAddressError(
      'invalid_memo',
      "The tag is not a 32-bit integer or differs from the address's tag",
    );
  }
  return memo;
}

// A URI without a token states its amount in the native asset.
function assertRequestedAsset(parameters, format, amount) {
  const token = format.tokenParameter ? getParameter(parameters, format.tokenParameter) : null;
  const isMatch = token
    ? [format.asset, format.tokens[format.asset]?.contract].includes(token)
    : amount === null || format.asset === format.nativeAsset;
  if (!isMatch) {
    throw createWrongAssetError(format);
  }
}

/**
 * Parses a bare address or a payment URI, or throws `invalid_address`.
 * @param {object} format The result of `getAddressFormat`.
 * @returns {{ address: string, memo: string | null, amount: string | null }}
 */
export function parsePaymentUri(text, format) {
  const { scheme, path, query } = removeIgnoredCharacters(text).match(URI_PATTERN).groups;
  const acceptsScheme = ({ uriSchemes }) => uriSchemes.includes(scheme.toLowerCase());
  if (scheme && !acceptsScheme(format)) {
    throw createNetworkMismatchError(format, acceptsScheme, 'unsupported_request');
  }

  const parameters = parseQuery(query);
  assertSupportedParameters(parameters, format);
  if (format.uriSchemes.includes('ethereum')) {
    return parseEthereumUri(path, parameters, format);
  }

  const { address, memo } = parseAddress(path, format);
  const amount = parseAmount(parameters, format);
  assertRequestedAsset(parameters, format, amount);
  return { address, memo: parseMemo(parameters, format, memo), amount };
}
