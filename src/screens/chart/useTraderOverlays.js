import { Decimal } from '@daric/trading-rules/decimal';
import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import uniq from 'lodash/uniq';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useListFillsQuery, useListOrdersQuery, useListPositionsQuery } from '../../api';
import { selectIsSignedIn } from '../../store/sessionSlice';
import { getCandleOpenTime } from './candles/liveCandles';

// The server's limit of open orders per trader and market.
const ITEM_LIMIT = 200;

const ORDER_LINE_TYPES = {
  buy: { limit: 'limitBuy', stop: 'stopBuy' },
  sell: { limit: 'limitSell', stop: 'stopSell' },
};

function createPositionLines(position) {
  return [
    { type: position.side, price: position.entryPrice, tone: 'neutral' },
    { type: 'liquidation', price: position.liqPrice, tone: 'accent' },
    { type: 'takeProfit', price: position.tp, tone: 'buy' },
    { type: 'stopLoss', price: position.sl, tone: 'sell' },
    { type: 'trailingStop', price: position.trailingStopPrice, tone: 'sell' },
  ]
    .filter((line) => line.price)
    .map((line) => ({ ...line, key: `${line.type}:${position.id}`, qty: position.qty }));
}

function createOrderLine(order) {
  const isPendingStop = order.status === 'pending';
  return {
    key: `order:${order.id}`,
    type: ORDER_LINE_TYPES[order.side][isPendingStop ? 'stop' : 'limit'],
    price: isPendingStop ? order.triggerPrice : order.price,
    qty: Decimal(order.qty).minus(order.filledQty),
    tone: order.side,
  };
}

const groupFillSides = (fills, interval) =>
  mapValues(
    groupBy(fills, (fill) => getCandleOpenTime(fill.createdAt, interval)),
    (candleFills) => uniq(candleFills.map((fill) => fill.side)),
  );

/** Returns the trader's price lines and the sides that they traded in each candle. A visitor has none. */
export function useTraderOverlays({ symbol, kind }, interval) {
  const isVisitor = !useSelector(selectIsSignedIn);
  const openItemsArgument = { symbol, status: 'open', limit: ITEM_LIMIT };
  const { currentData: orders } = useListOrdersQuery(openItemsArgument, { skip: isVisitor });
  const { currentData: positions } = useListPositionsQuery(openItemsArgument, {
    skip: isVisitor || kind !== 'futures',
  });
  const { currentData: fills } = useListFillsQuery(
    { symbol, limit: ITEM_LIMIT },
    { skip: isVisitor },
  );

  return useMemo(
    () => ({
      lines: [
        ...(positions?.items ?? []).flatMap(createPositionLines),
        ...(orders?.items ?? []).map(createOrderLine),
      ],
      fillSidesByOpenTime: groupFillSides(fills?.items ?? [], interval),
    }),
    [orders, positions, fills, interval],
  );
}
