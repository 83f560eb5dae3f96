import {
  calculateTrailingStopPrice,
  isValidTrailingStopPct,
  TRAILING_STOP_PCT_RANGE,
} from '@daric/trading-rules/exitPrices';
import isEmpty from 'lodash/isEmpty';
import mapValues from 'lodash/mapValues';
import Crosshair from 'lucide-react-native/icons/crosshair';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdatePositionMutation } from '../../api';
import { Note } from '../../components/order-form/OrderNotes';
import { SaveSheet } from '../../components/order-form/SaveSheet';
import { StepperField } from '../../components/order-form/StepperField';
import { useFormatters } from '../../hooks/useFormatters';
import { useTickerField } from '../../hooks/useMarketData';
import { ExitPriceFields } from './ExitPriceFields';
import { PositionPrices } from './PositionPrices';
import { PositionTag } from './PositionTag';
import { resolveExitPrice } from './resolveExitPrice';

const isAcceptedTrailingStop = (value) =>
  value === '' || (value !== null && isValidTrailingStopPct(value));

/** Returns the PATCH body with the fields that differ from `position`, or null if none or invalid. */
function buildChanges({ market, position, values }) {
  const { side, entryPrice } = position;
  const changes = {};
  for (const [field, value] of Object.entries(values)) {
    if (value === (position[field] ?? '')) {
      continue;
    }
    const { price = value, isValid } =
      field === 'trailingStopPct'
        ? { isValid: isAcceptedTrailingStop(value) }
        : resolveExitPrice({ market, kind: field, value, side, entryPrice });
    if (!isValid) {
      return null;
    }
    changes[field] = price || null;
  }
  return isEmpty(changes) ? null : changes;
}

function TrailingStopField({ market, position, markPrice, value, onChangeValue }) {
  const { t } = useTranslation();
  const { formatNumber, formatPrice } = useFormatters();
  const isAccepted = isAcceptedTrailingStop(value);

  let hint = t('futures.trailingStop.description');
  if (value && isAccepted && markPrice) {
    const stopPrice =
      value === position.trailingStopPct
        ? position.trailingStopPrice
        : calculateTrailingStopPrice({
            side: position.side,
            markPrice,
            trailingStopPct: value,
            tickSize: market.tickSize,
          });
    hint = t(`futures.trailingStop.hint.${position.side}`, {
      price: formatPrice(stopPrice, market),
    });
  }

  return (
    <StepperField
      label={t('futures.trailingStop.label')}
      placeholder={t('futures.exit.notSet')}
      isOptional
      value={value}
      increment="0.5"
      hint={hint}
      error={
        !isAccepted &&
        t(
          'futures.trailingStop.range',
          mapValues(TRAILING_STOP_PCT_RANGE, (bound) => formatNumber(bound)),
        )
      }
      onChangeValue={onChangeValue}
    />
  );
}

export function ExitPricesSheet({ market, position, onClose }) {
  const { t } = useTranslation();
  const markPrice = useTickerField(market.symbol, 'markPrice');
  const [values, setValues] = useState({
    tp: position.tp ?? '',
    sl: position.sl ?? '',
    trailingStopPct: position.trailingStopPct ?? '',
  });
  const changes = buildChanges({ market, position, values });

  return (
    <SaveSheet
      title={t('futures.exit.title')}
      titleAccessory={<PositionTag position={position} />}
      mutation={useUpdatePositionMutation()}
      request={changes && { id: position.id, body: changes }}
      saveLabel={t('futures.exit.save')}
      savedMessage={t('futures.exit.saved')}
      onClose={onClose}
    >
      <PositionPrices position={position} markPrice={markPrice} />
      <ExitPriceFields
        market={market}
        side={position.side}
        entryPrice={position.entryPrice}
        position={position}
        liqPrice={position.liqPrice}
        markPrice={markPrice}
        exitPrices={values}
        onChange={setValues}
      />
      <TrailingStopField
        market={market}
        position={position}
        markPrice={markPrice}
        value={values.trailingStopPct}
        onChangeValue={(trailingStopPct) => setValues({ ...values, trailingStopPct })}
      />
      <Note icon={Crosshair} text={t('futures.exit.note')} />
    </SaveSheet>
  );
}
