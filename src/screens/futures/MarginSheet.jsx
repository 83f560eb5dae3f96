import { Decimal, roundDown, roundHalfUp } from '@daric/trading-rules/decimal';
import { calculateLiquidationPrice } from '@daric/trading-rules/liquidation';
import { calculateRemovableMargin } from '@daric/trading-rules/margin';
import { QUOTE_PRECISION } from '@daric/trading-rules/notional';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdatePositionMutation } from '../../api';
import { Card, ChipGroup, DecimalField, DetailRow, TextButton } from '../../components';
import { isPositive } from '../../components/order-form/orderInput';
import { Note } from '../../components/order-form/OrderNotes';
import { SaveSheet } from '../../components/order-form/SaveSheet';
import { useBalance } from '../../hooks/useBalance';
import { useFormatters } from '../../hooks/useFormatters';
import { useTickerField } from '../../hooks/useMarketData';
import { useMarketFormatters } from '../../hooks/useMarketFormatters';
import { getMarginRatioColor, measurePosition } from './measurePosition';
import { PositionTag } from './PositionTag';

const DIRECTIONS = ['add', 'remove'];

/** Compares `position` with `nextPosition`, which is null until a valid amount is entered. */
function MarginPreview({ market, position, nextPosition, markPrice }) {
  const { t } = useTranslation();
  const { formatQty } = useFormatters();
  const { formatPrice, formatRate } = useMarketFormatters(market.symbol);
  const getMarginRatio = (subject) => measurePosition(subject, markPrice, market).marginRatio;
  const formatChange = (formatFigure) =>
    [position, nextPosition].filter(Boolean).map(formatFigure).join(' → ');
  return (
    <Card>
      <DetailRow
        label={t('futures.position.margin', { asset: market.quote })}
        value={formatChange((subject) => formatQty(roundHalfUp(subject.margin, 2), market.quote))}
      />
      <DetailRow
        label={t('futures.marginRatio')}
        value={formatChange((subject) => formatRate(getMarginRatio(subject)))}
        valueColor={getMarginRatioColor(getMarginRatio(nextPosition ?? position))}
      />
      <DetailRow
        label={t('futures.liqPrice')}
        value={formatChange((subject) => formatPrice(calculateLiquidationPrice(subject, market)))}
        valueColor="accentText"
      />
    </Card>
  );
}

/**
 * Returns the position that the entered amount applies to. It follows fills and funding, but not the
 * sheet's own request, so that a retry after a lost reply sends the same `targetMargin`.
 */
function useInitialPosition(position, [, { originalArgs }]) {
  const [initialPosition, setInitialPosition] = useState(position);
  if (position !== initialPosition && position.margin !== originalArgs?.body.targetMargin) {
    setInitialPosition(position);
  }
  return initialPosition;
}

export function MarginSheet({ market, position, onClose }) {
  const { t } = useTranslation();
  const { formatQuoteAmount } = useMarketFormatters(market.symbol);
  const { available } = useBalance(market.quote);
  const markPrice = useTickerField(market.symbol, 'markPrice');
  const [direction, setDirection] = useState('add');
  const [enteredAmount, setEnteredAmount] = useState('');
  const mutation = useUpdatePositionMutation();
  const initialPosition = useInitialPosition(position, mutation);

  const isAdding = direction === 'add';
  const amount = roundDown(enteredAmount || 0, QUOTE_PRECISION);
  const maxAmount = isAdding
    ? available
    : markPrice && calculateRemovableMargin(initialPosition, markPrice);
  const isAboveMax = Boolean(maxAmount) && amount.gt(maxAmount);
  const isValid = amount.gt(0) && !isAboveMax;
  const targetMargin = Decimal(initialPosition.margin)
    .plus(isAdding ? amount : amount.neg())
    .toString();
  const maxAmountText = t(`futures.margin.max.${direction}`, {
    amount: formatQuoteAmount(maxAmount, { decimals: 2 }),
  });

  function handleChangeDirection(nextDirection) {
    setDirection(nextDirection);
    setEnteredAmount('');
  }

  return (
    <SaveSheet
      title={t('futures.margin.title')}
      titleAccessory={<PositionTag position={position} />}
      mutation={mutation}
      request={isValid ? { id: position.id, body: { targetMargin } } : null}
      saveLabel={t(`futures.margin.submit.${direction}`)}
      savedMessage={t(`futures.margin.saved.${direction}`)}
      onClose={onClose}
    >
      <ChipGroup
        label={t('futures.margin.title')}
        options={DIRECTIONS.map((value) => ({
          value,
          label: t(`futures.margin.direction.${value}`),
        }))}
        value={direction}
        onChange={handleChangeDirection}
      />
      <DecimalField
        label={t('orders.field.amount')}
        placeholder="0"
        unit={market.quote}
        value={enteredAmount}
        hint={maxAmountText}
        error={isAboveMax && maxAmountText}
        accessory={
          <TextButton
            label={t('futures.margin.useMax')}
            isDisabled={!isPositive(maxAmount)}
            onPress={() => setEnteredAmount(roundDown(maxAmount, 2).toString())}
          />
        }
        onChangeValue={setEnteredAmount}
      />
      <MarginPreview
        market={market}
        position={initialPosition}
        nextPosition={isValid ? { ...initialPosition, margin: targetMargin } : null}
        markPrice={markPrice}
      />
      <Note icon={Info} text={t(`futures.margin.note.${direction}`)} />
    </SaveSheet>
  );
}
