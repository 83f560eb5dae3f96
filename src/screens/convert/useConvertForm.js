import { countDecimalPlaces, Decimal } from '@daric/trading-rules/decimal';
import { QUOTE_ASSET } from '@daric/trading-rules/notional';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBalance } from '../../hooks/useBalance';
import { useAsset } from '../../hooks/useCatalog';

const getDefaultCounterpart = (asset) => (asset === QUOTE_ASSET ? 'BTC' : QUOTE_ASSET);

function completePair({ toAsset, fromAsset = getDefaultCounterpart(toAsset) }) {
  return {
    fromAsset,
    toAsset: toAsset && toAsset !== fromAsset ? toAsset : getDefaultCounterpart(fromAsset),
  };
}

function useAmountError({ fromAsset, fromAmount }) {
  const { t } = useTranslation();
  const { available } = useBalance(fromAsset);
  const precision = useAsset(fromAsset)?.precision;
  const problem = { asset: fromAsset, precision };
  if (fromAmount === '') {
    return undefined;
  }
  if (available !== undefined && Decimal(fromAmount).gt(available)) {
    return t('apiErrors.insufficient_balance', { problem });
  }
  if (precision !== undefined && countDecimalPlaces(fromAmount) > precision) {
    return t('apiErrors.convert_amount_too_precise', { problem });
  }
  return undefined;
}

/** Holds the amount, and keeps the pair in the route's params. `values` is the body of a quote request. */
export function useConvertForm(routePair) {
  const navigation = useNavigation();
  const [fromAmount, setFromAmount] = useState('');
  const { fromAsset, toAsset } = completePair(routePair);
  const values = { fromAsset, toAsset, fromAmount };
  const amountError = useAmountError(values);

  const updatePair = (changes) => navigation.setParams({ fromAsset, toAsset, ...changes });
  const flipPair = () => updatePair({ fromAsset: toAsset, toAsset: fromAsset });

  return {
    values,
    amountError,
    isValid: fromAmount !== '' && Decimal(fromAmount).gt(0) && !amountError,
    flipPair,
    setFromAsset: (asset) => (asset === toAsset ? flipPair() : updatePair({ fromAsset: asset })),
    setToAsset: (asset) => (asset === fromAsset ? flipPair() : updatePair({ toAsset: asset })),
    setFromAmount,
  };
}
