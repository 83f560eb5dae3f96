import { useIsFocused } from '@react-navigation/native';
import pick from 'lodash/pick';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import {
  getErrorCode,
  isOutcomeUnknown,
  useCreateQuoteMutation,
  useExecuteQuoteMutation,
} from '../../api';
import { useCountdown } from '../../hooks/useCountdown';
import { selectIsOffline } from '../../store/connectionSlice';
import { selectIsLocked } from '../../store/sessionSlice';

function useCanRequote() {
  const isFocused = useIsFocused();
  const isOffline = useSelector(selectIsOffline);
  const isLocked = useSelector(selectIsLocked);
  return isFocused && !isOffline && !isLocked;
}

function getStatus({ liveQuote, expiredQuote, isSubmitted }) {
  if (isSubmitted) {
    return 'submitted';
  }
  if (liveQuote) {
    return expiredQuote ? 'requoted' : 'quoted';
  }
  return expiredQuote ? 'expired' : 'idle';
}

/**
 * Requests, renews and executes a quote. `status` is one of:
 * - 'idle': there is no quote.
 * - 'quoted': `quote` can be executed.
 * - 'expired': `quote` has expired and has no replacement yet.
 * - 'requoted': `quote` replaces an expired one, and needs `acceptQuote` before it is executed.
 * - 'submitted': the server may have executed `quote`, so it is retried and never replaced.
 */
export function useQuoteFlow() {
  const [createQuote, creation] = useCreateQuoteMutation();
  const [sendExecution, execution] = useExecuteQuoteMutation();
  const [expiredQuote, setExpiredQuote] = useState(null);
  const canRequote = useCanRequote();

  const liveQuote = creation.data;
  // The deadline is relative to the reply's arrival, so an offset in the device's clock cancels out.
  const remainingSeconds = useCountdown(
    liveQuote ? creation.fulfilledTimeStamp + liveQuote.expiresInMs : 0,
  );
  const isSubmitted =
    execution.isLoading || (execution.isError && isOutcomeUnknown(execution.error));
  const isRefusedAsExpired = getErrorCode(execution.error) === 'quote_expired';
  const hasExpired =
    liveQuote !== undefined && !isSubmitted && (remainingSeconds === 0 || isRefusedAsExpired);

  const { reset: resetCreation } = creation;
  const { reset: resetExecution } = execution;
  useEffect(() => {
    if (hasExpired) {
      setExpiredQuote(liveQuote);
      resetCreation();
      resetExecution();
    }
  }, [hasExpired, liveQuote, resetCreation, resetExecution]);

  useEffect(() => {
    if (expiredQuote && creation.isUninitialized && canRequote) {
      createQuote({ body: pick(expiredQuote, 'fromAsset', 'toAsset', 'fromAmount') });
    }
  }, [expiredQuote, creation.isUninitialized, canRequote, createQuote]);

  function discardQuote() {
    setExpiredQuote(null);
    resetCreation();
    resetExecution();
  }

  return {
    status: getStatus({ liveQuote, expiredQuote, isSubmitted }),
    quote: liveQuote ?? expiredQuote,
    remainingSeconds,
    isQuoting: creation.isLoading,
    isExecuting: execution.isLoading,
    quoteError: creation.error,
    executionError: execution.error,
    discardQuote,
    acceptQuote: () => setExpiredQuote(null),
    requestQuote(body) {
      discardQuote();
      createQuote({ body });
    },
    /** Resolves with `{ data }` or `{ error }`. */
    executeQuote: () => sendExecution({ body: { quoteId: liveQuote.id } }),
  };
}
