import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasLimitPrice } from '../../utils/orderClassification';
import { SelectField } from '../SelectField';
import { OrderTypeSheet } from './OrderTypeSheet';

/** `onChange` receives `{ orderType, timeInForce }`. */
export const OrderTypeField = memo(function OrderTypeField({
  orderType,
  timeInForce,
  onChange,
  style,
}) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const typeName = t(`orders.type.${orderType}`);
  const hasOption = hasLimitPrice(orderType) && timeInForce !== 'gtc';
  return (
    <>
      <SelectField
        isCompact
        label={t('trade.orderType.title')}
        value={
          hasOption ? `${typeName} · ${t(`trade.timeInForce.short.${timeInForce}`)}` : typeName
        }
        style={style}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OrderTypeSheet
          orderType={orderType}
          timeInForce={timeInForce}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
});
