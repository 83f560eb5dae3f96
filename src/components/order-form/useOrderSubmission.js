import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { api, isOutcomeUnknown, usePlaceOrderMutation } from '../../api';
import { useServices } from '../../services/ServicesContext';
import { hasEndedUnfilled } from '../../utils/orderClassification';

const RATE_LIMITED_STATUS = 429;

/** Tests whether an order sheet reports, or is about to report, this state of `order`. */
export function selectIsReportedBySheet(state, order) {
  if (!order.clientOrderId) {
    return false;
  }
  const submission = api.endpoints.placeOrder.select({ fixedCacheKey: order.clientOrderId })(state);
  return submission.isLoading || submission.data?.updatedAt === order.updatedAt;
}

/**
 * Places at most one order. Every attempt carries the same `clientOrderId`. After an attempt with
 * an unknown outcome, `isUnconfirmed` is true and `submitOrder` repeats that attempt's request.
 */
export function useOrderSubmission({ request, onPlaced }) {
  const { haptics } = useServices();
  const [clientOrderId] = useState(createUuid);
  const [unconfirmedRequest, setUnconfirmedRequest] = useState(null);
  const [placeOrder, { data: order, error, isLoading }] = usePlaceOrderMutation({
    fixedCacheKey: clientOrderId,
  });

  // A rate-limited retry does not reach the engine, so it does not resolve the earlier attempt.
  const isUnresolved = (attemptError) =>
    isOutcomeUnknown(attemptError) ||
    (unconfirmedRequest !== null && attemptError.status === RATE_LIMITED_STATUS);

  async function submitOrder() {
    const body = unconfirmedRequest ?? { ...request, clientOrderId };
    const result = await placeOrder({ body });
    const isPlaced = Boolean(result.data) && !hasEndedUnfilled(result.data);
    setUnconfirmedRequest(result.error && isUnresolved(result.error) ? body : null);
    haptics.trigger(isPlaced ? 'success' : 'error');
    if (isPlaced) {
      onPlaced?.();
    }
  }

  return {
    order,
    error,
    isSubmitting: isLoading,
    isUnconfirmed: unconfirmedRequest !== null,
    submitOrder,
  };
}
