import { useIsFocused } from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import { useCallback, useEffect, useState } from 'react';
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

// Confirm replaces "Get quote" in place, so a double tap would execute a quote that nobody has read.
const DOUBLE_TAP_GUARD_MS = 400;

function useCanRequote() {
  const isFocused = useIsFocused();
  const isOffline = useSelector(selectIsOffline);
  const isLocked = useSelector(selectIsLocked);
  return isFocused && !isOffline && !isLocked;
}

// A rate-limited retry does not reach the engine, so it tells nothing about the first attempt.
const mayHaveExecuted = (error) =>
  isOutcomeUnknown(error) || getErrorCode(error) === 'rate_limited';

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
 * Requests, renews and executes a quote for `request`, and discards it when `request` changes.
 * `status` is one of:
 * - 'idle': there is no quote.
 * - 'quoted': `quote` can be executed.
 * - 'expired': `quote` has expired and has no replacement yet.
 * - 'requoted': `quote` replaces an expired one, and needs `acceptQuote` before it is executed.
 * - 'submitted': the server may have executed `quote`, so it is retried and never replaced.
 */
export function useQuoteFlow(request) {
  const [createQuote, creation] = useCreateQuoteMutation();
  const [sendExecution, execution] = useExecuteQuoteMutation();
  const [expiredQuote, setExpiredQuote] = useState(null);
  const [quotedRequest, setQuotedRequest] = useState(null);
  const [requestedAtMs, setRequestedAtMs] = useState(0);
  const canRequote = useCanRequote();

  const liveQuote = creation.data;
  // The deadline is relative to the reply's arrival, so an offset in the device's clock cancels out.
  const remainingSeconds = useCountdown(
    liveQuote ? creation.fulfilledTimeStamp + liveQuote.expiresInMs : 0,
  );
  const isQuoteNew = useCountdown(requestedAtMs + DOUBLE_TAP_GUARD_MS) > 0;
  const isSubmitted =
    execution.isLoading || (execution.isError && mayHaveExecuted(execution.error));
  const isRefusedAsExpired = getErrorCode(execution.error) === 'quote_expired';
  const hasExpired =
    liveQuote !== undefined && !isSubmitted && (remainingSeconds === 0 || isRefusedAsExpired);

  const { reset: resetCreation } = creation;
  const { reset: resetExecution } = execution;
  const resetRequests = useCallback(() => {
    resetCreation();
    resetExecution();
  }, [resetCreation, resetExecution]);

  const isEdited = quotedRequest !== null && !isEqual(quotedRequest, request);
  const needsRequote = expiredQuote !== null && creation.isUninitialized && canRequote;
  useEffect(() => {
    if (isEdited) {
      setQuotedRequest(null);
      setExpiredQuote(null);
      resetRequests();
    } else if (hasExpired) {
      setExpiredQuote(liveQuote);
      resetRequests();
    }
  }, [isEdited, hasExpired, liveQuote, resetRequests]);

  useEffect(() => {
    if (needsRequote && !isEdited) {
      createQuote({ body: quotedRequest });
    }
  }, [needsRequote, isEdited, quotedRequest, createQuote]);

  return {
    status: getStatus({ liveQuote, expiredQuote, isSubmitted }),
    quote: liveQuote ?? expiredQuote,
    remainingSeconds,
    isQuoteNew,
    isQuoting: creation.isLoading,
    isExecuting: execution.isLoading,
    quoteError: creation.error,
    executionError: execution.error,
    acceptQuote: () => setExpiredQuote(null),
    requestQuote(body) {
      setQuotedRequest(body);
      setRequestedAtMs(Date.now());
      setExpiredQuote(null);
      createQuote({ body });
    },
    /** Resolves with `{ data }` or `{ error }`. */
    executeQuote: () => sendExecution({ body: { quoteId: liveQuote.id } }),
  };
}
