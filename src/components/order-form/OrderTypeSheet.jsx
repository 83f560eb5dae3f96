import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { hasLimitPrice, hasTriggerPrice, ORDER_TYPES } from '../../utils/orderClassification';
import { AppText } from '../AppText';
import { BottomSheet } from '../BottomSheet';
import { Divider } from '../Divider';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';

const TIME_IN_FORCE_OPTIONS = ['gtc', 'post_only', 'ioc', 'fok'];

function OptionRow({ isSelected, ...rowProps }) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      hasChevron={false}
      accessory={
        <View style={styles.check}>{isSelected && <Icon icon={Check} color="accentText" />}</View>
      }
      {...rowProps}
    />
  );
}

export function OrderTypeSheet({ orderType, timeInForce, onChange, onClose }) {
  const { t } = useTranslation();
  const limitOrderType = hasTriggerPrice(orderType) ? 'stop_limit' : 'limit';

  function selectOption(changes) {
    onClose();
    onChange(changes);
  }

  return (
    <BottomSheet isOpen title={t('trade.orderType.title')} onClose={onClose}>
      <View>
        <View role="radiogroup" aria-label={t('trade.orderType.title')}>
          {ORDER_TYPES.map((option) => (
            <OptionRow
              key={option}
              label={t(`orders.type.${option}`)}
              description={t(`trade.orderType.description.${option}`)}
              isSelected={option === orderType}
              onPress={() => selectOption({ orderType: option, timeInForce: 'gtc' })}
            />
          ))}
        </View>
        <Divider style={styles.divider} />
        <AppText role="heading" variant="footnote" weight="medium" color="textMuted">
          {t('trade.timeInForce.title')}
        </AppText>
        <View role="radiogroup" aria-label={t('trade.timeInForce.title')}>
          {TIME_IN_FORCE_OPTIONS.map((option) => (
            <OptionRow
              key={option}
              label={t(`orders.timeInForce.${option}`)}
              description={t(`trade.timeInForce.description.${option}`)}
              isSelected={hasLimitPrice(orderType) && option === timeInForce}
              onPress={() => selectOption({ orderType: limitOrderType, timeInForce: option })}
            />
          ))}
        </View>
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  check: { width: 20 },
  divider: { marginTop: 8, marginBottom: 14 },
});
