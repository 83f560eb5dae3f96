import {
  calculateMaxWithdrawal,
  findWithdrawalViolation,
  parseDestinationTag,
} from '@daric/trading-rules/withdrawals';
import { useCallback, useState } from 'react';
import { useBalance } from '../../../hooks/useBalance';
import { resolveNetwork } from '../networks';
import { useAddressCheck } from './useAddressCheck';

const EMPTY_FIELDS = {
  networkCode: null,
  addressText: '',
  tagText: '',
  isTagFromAddress: false,
  amount: '',
  isMaxAmount: false,
};

const toTagFields = (memo) => ({ tagText: memo ?? '', isTagFromAddress: memo !== null });

/** Holds the fields of a withdrawal of `asset`. `withdrawal` is null until all of them are valid. */
export function useWithdrawForm(asset) {
  const { available } = useBalance(asset.symbol);
  const [fields, setFields] = useState(EMPTY_FIELDS);
  const updateFields = useCallback(
    (changes) => setFields((current) => ({ ...current, ...changes })),
    [],
  );
  const { addressText, tagText } = fields;

  const network = resolveNetwork(asset, 'withdrawal', fields.networkCode);
  const rules = network && { ...network, precision: asset.precision };

  const applyRecipient = useCallback(
    ({ address, memo, amount }) =>
      updateFields({
        addressText: address,
        ...(memo !== null && toTagFields(memo)),
        ...(amount !== null && { amount, isMaxAmount: false }),
      }),
    [updateFields],
  );
  const addressCheck = useAddressCheck({
    symbol: asset.symbol,
    networkCode: network?.code,
    addressText,
    onParsed: applyRecipient,
  });

  const hasTag = Boolean(network?.usesMemo && tagText.trim());
  const memo = hasTag ? parseDestinationTag(tagText) : null;
  const isTagInvalid = hasTag && memo === null;

  const canCheckAmount = Boolean(rules) && available !== undefined;
  const hasAmount = canCheckAmount && fields.amount !== '';
  const amountViolation = hasAmount
    ? findWithdrawalViolation({ amount: fields.amount, available }, rules)
    : null;
  const isComplete = addressCheck.isValid && !isTagInvalid && hasAmount && !amountViolation;

  function getMaxAmount(networkCode) {
    const maxRules = {
      ...resolveNetwork(asset, 'withdrawal', networkCode),
      precision: asset.precision,
    };
    return calculateMaxWithdrawal(available, maxRules).toString();
  }

  // Each network has its own fee, so Max follows the network.
  function setNetworkCode(networkCode) {
    updateFields({ networkCode, ...(fields.isMaxAmount && { amount: getMaxAmount(networkCode) }) });
  }

  return {
    ...fields,
    network,
    rules,
    available,
    addressCheck,
    isTagInvalid,
    canCheckAmount,
    amountViolation,
    isEdited: addressText !== '' || fields.amount !== '',
    withdrawal: isComplete
      ? {
          asset: asset.symbol,
          network: network.code,
          address: addressText,
          memo,
          amount: fields.amount,
          fee: network.withdrawFee,
        }
      : null,

    setNetworkCode,
    // A tag that came with the previous address must not be sent with another.
    setAddressText: (text) =>
      updateFields({ addressText: text, ...(fields.isTagFromAddress && toTagFields(null)) }),
    setTagText: (text) => updateFields({ tagText: text, isTagFromAddress: false }),
    setAmount: (amount) => updateFields({ amount, isMaxAmount: false }),
    setMaxAmount: () => updateFields({ amount: getMaxAmount(network.code), isMaxAmount: true }),
    selectRecentAddress(recentAddress) {
      setNetworkCode(recentAddress.network);
      updateFields({ addressText: recentAddress.address, ...toTagFields(recentAddress.memo) });
    },
  };
}
