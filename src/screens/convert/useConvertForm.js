import { countDecimalPlaces, Decimal } from '@daric/trading-rules/decimal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBalance } from '../../hooks/useBalance';
import { useAsset } from '../../hooks/useCatalog';

const getDefaultCounterpart = (asset) => (asset === 'USDT' ? 'BTC' : 'USDT');

function createInitialValues({ toAsset, fromAsset = getDefaultCounterpart(toAsset) }) {
  return {
    fromAsset,
    toAsset: toAsset && toAsset !== fromAsset ? toAsset : getDefaultCounterpart(fromAsset),
    fromAmount: '',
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

/** Holds the pair and the amount. `values` is the body of a quote request; each edit calls `onEdit`. */
export function useConvertForm(initialPair, onEdit) {
  const [values, setValues] = useState(() => createInitialValues(initialPair));
  const amountError = useAmountError(values);
  const { fromAsset, toAsset, fromAmount } = values;

  function updateValues(changes) {
    setValues({ ...values, ...changes });
    onEdit();
  }

  const flipPair = () => updateValues({ fromAsset: toAsset, toAsset: fromAsset });

  return {
    values,
    amountError,
    isValid: fromAmount !== '' && Decimal(fromAmount).gt(0) && !amountError,
    flipPair,
    setFromAsset: (asset) => (asset === toAsset ? flipPair() : updateValues({ fromAsset: asset })),
    setToAsset: (asset) => (asset === fromAsset ? flipPair() : updateValues({ toAsset: asset })),
    setFromAmount: (amount) => updateValues({ fromAmount: amount }),
  };
}
