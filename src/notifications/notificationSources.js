import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { selectIsReportedBySheet } from '../components/order-form/useOrderSubmission';
import { useChannel } from '../hooks/useChannel';
import { useFormatters } from '../hooks/useFormatters';
import { useOpenOrders, useOpenPositions } from '../hooks/useTradingQueries';
import { selectMarket } from '../store/catalogSlice';
import { createMarketFormatters } from '../utils/marketFormatters';
import { isOrderOpen } from '../utils/orderClassification';
import {
  describeDeposit,
  describeLiquidation,
  describeMarginCall,
  describeOrderChange,
} from './describeEvents';

const CHANNEL_OPTIONS = { isAlwaysOn: true };

/** Returns a function that gives `{ t, marketFormatters }` for a symbol. */
function useGetTextContext() {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const store = useStore();
  return (symbol) => {
    const market = selectMarket(store.getState(), symbol);
    return { t, marketFormatters: createMarketFormatters({ formatters, symbol, market }) };
  };
}

export function useOrderNotifications(addNotification) {
  const store = useStore();
  const getTextContext = useGetTextContext();
  const loadedOrders = useOpenOrders().items;
  const lastFramesById = useRef(new Map()).current;

  function handleOrder(order) {
    const previousOrder =
      lastFramesById.get(order.id) ?? loadedOrders?.find(({ id }) => id === order.id);
    if (isOrderOpen(order)) {
      lastFramesById.set(order.id, order);
    } else {
      lastFramesById.delete(order.id);
    }
    const notification = describeOrderChange({
      ...getTextContext(order.symbol),
      order,
      previousOrder,
    });
    if (notification && !selectIsReportedBySheet(store.getState(), order)) {
      addNotification(notification);
    }
  }

  useChannel('orders', handleOrder, CHANNEL_OPTIONS);
}

export function usePositionNotifications(addNotification) {
  const getTextContext = useGetTextContext();
  const openPositions = useOpenPositions().items;
  const reportedMarginCallsById = useRef(new Map()).current;

  function handlePosition(position) {
    if (position.status === 'liquidated') {
      addNotification(describeLiquidation({ ...getTextContext(position.symbol), position }));
    }
  }

  useChannel('positions', handlePosition, CHANNEL_OPTIONS);

  // The query, unlike the channel, also has a margin call that began while the app was closed.
  useEffect(() => {
    for (const position of openPositions ?? []) {
      const { id, symbol, marginCallAt } = position;
      if (marginCallAt && reportedMarginCallsById.get(id) !== marginCallAt) {
        reportedMarginCallsById.set(id, marginCallAt);
        addNotification(describeMarginCall({ ...getTextContext(symbol), position }));
      }
    }
  });
}

export function useDepositNotifications(addNotification) {
  const { t } = useTranslation();
  const formatters = useFormatters();

  function handleTransfer(transfer) {
    if (transfer.type === 'deposit' && transfer.status === 'completed') {
      addNotification(describeDeposit({ t, formatters, transfer }));
    }
  }

  useChannel('transfers', handleTransfer, CHANNEL_OPTIONS);
}
