import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { useParseAddressMutation } from '../../../api';
import { selectIsOffline } from '../../../store/connectionSlice';

const DEBOUNCE_DELAY_MS = 300;

/**
 * Validates `addressText` on the server after each change.
 * @param {(recipient: object) => void} options.onParsed A stable callback that must replace
 *   `addressText` with `recipient.address`.
 */
export function useAddressCheck({ symbol, networkCode, addressText, onParsed }) {
  const isOffline = useSelector(selectIsOffline);
  const [parseAddress] = useParseAddressMutation();
  const [result, setResult] = useState(null);
  const isResultCurrent =
    result !== null && result.networkCode === networkCode && result.addressText === addressText;
  const needsCheck = Boolean(networkCode && addressText.trim()) && !isResultCurrent && !isOffline;

  useEffect(() => {
    if (!needsCheck) {
      return undefined;
    }
    let isStale = false;
    const timer = setTimeout(async () => {
      const { data: recipient, error } = await parseAddress({
        body: { asset: symbol, network: networkCode, addressOrUri: addressText },
      });
      if (isStale) {
        return;
      }
      setResult({ networkCode, addressText: recipient?.address ?? addressText, error });
      if (recipient) {
        onParsed(recipient);
      }
    }, DEBOUNCE_DELAY_MS);
    return () => {
      isStale = true;
      clearTimeout(timer);
    };
  }, [addressText, needsCheck, networkCode, onParsed, parseAddress, symbol]);

  return {
    isValid: isResultCurrent && !result.error,
    error: isResultCurrent ? result.error : undefined,
    retry: () => setResult(null),
  };
}
