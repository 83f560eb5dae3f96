import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useListTransfersQuery } from '../../api';
import { AppText, Card, Icon, IconCircle, TextButton } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { usePreference } from '../../hooks/usePreference';
import { ROUTES } from '../../navigation/routeNames';
import { describeProgress } from './transferStatus';
import { TRANSFER_TYPES } from './transferTypes';

const MAX_CARD_COUNT = 3;

function PendingTransferCard({ transfer }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAmount } = useFormatters();
  const [areBalancesHidden] = usePreference('areBalancesHidden');
  const { id, type, asset } = transfer;
  const amount = areBalancesHidden
    ? asset
    : formatAmount(transfer.amount, asset, { minDecimals: 0 });
  return (
    <Card
      isOutlined
      style={styles.card}
      onPress={() => navigation.navigate(ROUTES.transferDetail, { transferId: id })}
    >
      <IconCircle icon={TRANSFER_TYPES[type].icon} />
      <View style={styles.texts}>
        <AppText weight="semibold">{t(`transfers.pending.title.${type}`, { amount })}</AppText>
        <AppText variant="caption" color="textMuted" isNumeric>
          {describeProgress(t, transfer)}
        </AppText>
      </View>
      <Icon icon={ChevronRight} size={18} />
    </Card>
  );
}

/** Shows a live card for each unfinished transfer, optionally of one `asset` or `type`. */
export function PendingTransferCards({ asset, type, style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currentData } = useListTransfersQuery({ status: 'unfinished', type });
  const transfers =
    currentData?.items.filter((transfer) => !asset || transfer.asset === asset) ?? [];
  if (transfers.length === 0) {
    return null;
  }
  return (
    <View style={[styles.cards, style]}>
      {transfers.slice(0, MAX_CARD_COUNT).map((transfer) => (
        <PendingTransferCard key={transfer.id} transfer={transfer} />
      ))}
      {transfers.length > MAX_CARD_COUNT && (
        <TextButton
          label={t('transfers.pending.showAll')}
          style={styles.showAll}
          onPress={() => navigation.navigate(ROUTES.transferHistory, { type })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: 8 },
  card: { flexDirection: 'row', alignItems: 'center', padding: 12 },
  texts: { flex: 1, gap: 1 },
  showAll: { alignSelf: 'center', paddingVertical: 4 },
});
