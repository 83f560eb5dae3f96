import { Decimal } from '@daric/trading-rules/decimal';
import { createAddressError, createNetworkMismatchError, parseAddress } from './parseAddress.js';
import { createWrongAssetError, getParameter, toRequestedAmount } from './uriParameters.js';

const NATIVE_DECIMALS = 18;
const PATH_PATTERN =
  /^(?:pay-)?(?<target>[^@/]*)(?:@(?<chainId>\w+))?(?:\/(?<functionName>\w*))?$/i;
const NUMBER_PATTERN = /^\d{1,78}(\.\d{1,78})?(e\d{1,2})?$/i;

function parseAtomicAmount(text, decimals) {
  if (text === null) {
    return null;
  }
  if (!NUMBER_PATTERN.test(text)) {
    throw createAddressError('invalid_amount', 'The amount is not an ERC-681 number');
  }
  return toRequestedAmount(Decimal(text).times(`1e-${decimals}`), { decimals });
}

function parseNativeRequest(target, parameters, format) {
  const recipient = parseAddress(target, format);
  const amount = parseAtomicAmount(getParameter(parameters, 'value'), NATIVE_DECIMALS);
  if (amount !== null && format.asset !== format.nativeAsset) {
    throw createWrongAssetError(format);
  }
  return { ...recipient, amount };
}

function parseTokenRequest(contract, parameters, format) {
  const token = format.tokens[format.asset];
  if (contract.toLowerCase() !== token?.contract.toLowerCase()) {
    throw createWrongAssetError(format);
  }
  return {
    ...parseAddress(getParameter(parameters, 'address') ?? '', format),
    amount: parseAtomicAmount(getParameter(parameters, 'uint256'), token.decimals),
  };
}

/** Parses an ERC-681 request. In a token request, the path holds the contract and not the recipient. */
export function parseEthereumUri(path, parameters, format) {
  const { target = '', chainId, functionName } = path.match(PATH_PATTERN)?.groups ?? {};
  if (chainId && Number(chainId) !== format.chainId) {
    throw createNetworkMismatchError(
      format,
      (other) => other.chainId === Number(chainId),
      'unsupported_request',
    );
  }
  if (!functionName) {
    return parseNativeRequest(target, parameters, format);
  }
  if (functionName !== 'transfer') {
    throw createAddressError('unsupported_request', 'The URI calls a function other than transfer');
  }
  return parseTokenRequest(target, parameters, format);
}
