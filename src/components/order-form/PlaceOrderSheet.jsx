import { useNavigation } from '@react-navigation/native';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../api';
import { ROUTES } from '../../navigation/routeNames';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { ErrorText } from '../ErrorText';
import { OnlineButton } from '../OnlineButton';
import { OrderBadge } from './OrderBadge';
import { getOrderOutcome, OrderResult } from './OrderResult';
import { useOrderSubmission } from './useOrderSubmission';

/**
 * Shows `children` for review, places `request`, and then shows what happened. Mount one per order.
 * @param {object | null} props.request The POST /orders body without `clientOrderId`; null while invalid.
 * @param {() => void} [props.onPlaced] Called once the order rests or has filled.
 */
export function PlaceOrderSheet({
  title,
  titleAccessory,
  request,
  confirmLabel,
  confirmVariant,
  onPlaced,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { order, error, isSubmitting, isUnconfirmed, submitOrder } = useOrderSubmission({
    request,
    onPlaced,
  });
  const sheetProps = { isOpen: true, isDismissible: !isSubmitting, onClose };

  function openOrderDetail() {
    onClose();
    navigation.navigate(ROUTES.orderDetail, { orderId: order.id });
  }

  if (order) {
    return (
      <BottomSheet
        {...sheetProps}
        title={t(`trade.result.title.${getOrderOutcome(order)}`)}
        titleAccessory={<OrderBadge order={order} />}
        footer={
          <>
            <Button
              variant="secondary"
              label={t('trade.result.viewOrder')}
              onPress={openOrderDetail}
            />
            <Button label={t('common.done')} onPress={onClose} />
          </>
        }
      >
        <OrderResult order={order} />
      </BottomSheet>
    );
  }
  if (isUnconfirmed) {
    return (
      <BottomSheet
        {...sheetProps}
        title={title}
        titleAccessory={titleAccessory}
        footer={
          <>
            <ErrorText message={error?.data?.code && getErrorMessage(t, error)} />
            <OnlineButton label={t('common.retry')} isBusy={isSubmitting} onPress={submitOrder} />
          </>
        }
      >
        <EmptyState
          isCompact
          icon={CircleQuestionMark}
          title={t('trade.unconfirmed.title')}
          description={t('trade.unconfirmed.description')}
        />
      </BottomSheet>
    );
  }
  return (
    <BottomSheet
      {...sheetProps}
      title={title}
      titleAccessory={titleAccessory}
      footer={
        <>
          <ErrorText message={error && getErrorMessage(t, error)} />
          <OnlineButton
            label={confirmLabel}
            variant={confirmVariant}
            isDisabled={!request}
            isBusy={isSubmitting}
            onPress={submitOrder}
          />
        </>
      }
    >
      {children}
    </BottomSheet>
  );
}
