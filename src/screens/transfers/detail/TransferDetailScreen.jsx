import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useGetTransferQuery } from '../../../api';
import {
  AppText,
  Badge,
  Callout,
  Card,
  QueryContent,
  Screen,
  ScreenHeader,
  ScrollBody,
  Skeleton,
  SkeletonBlock,
  TextButton,
} from '../../../components';
import { CoinIcon } from '../../../components/CoinIcon';
import { useFormatters } from '../../../hooks/useFormatters';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import { ROUTES } from '../../../navigation/routeNames';
import { GUTTER, RADII } from '../../../theme';
import { getSignedAmount, getStatusBadge } from '../transferStatus';
import { CancelWithdrawalButton } from './CancelWithdrawalButton';
import { TransferFacts } from './TransferFacts';
import { TransferTimeline } from './TransferTimeline';

const COIN_ICON_SIZE = 44;

function DetailSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock width={COIN_ICON_SIZE} height={COIN_ICON_SIZE} radius={RADII.round} />
      <SkeletonBlock width={180} height={32} />
      <SkeletonBlock width="100%" height={140} radius={RADII.card} />
      <SkeletonBlock width="100%" height={70} radius={RADII.field} />
    </Skeleton>
  );
}

function TransferDetail({ transfer, onRefresh }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAmount } = useFormatters();
  const refreshControl = usePullToRefresh(onRefresh);
  const { id, type, status, asset, failureReason } = transfer;
  const badge = getStatusBadge(t, transfer);
  const isCancellable = type === 'withdrawal' && status === 'pending';

  function startSupportRequest() {
    navigation.navigate(ROUTES.newSupportRequest, {
      category: type,
      reference: { type: 'transfer', id },
    });
  }

  return (
    <ScrollBody
      refreshControl={refreshControl}
      footer={isCancellable && <CancelWithdrawalButton withdrawal={transfer} />}
    >
      <View style={styles.summary}>
        <CoinIcon asset={asset} size={COIN_ICON_SIZE} />
        <AppText
          variant="largeTitle"
          color={status === 'failed' ? 'textMuted' : 'text'}
          align="center"
          isNumeric
        >
          {formatAmount(getSignedAmount(transfer), asset, { isSigned: true })}
        </AppText>
        <Badge {...badge} />
      </View>
      {failureReason !== null && (
        <Callout tone={badge.tone} message={t(`transfers.failureReason.${failureReason}`)} />
      )}
      <Card isOutlined>
        <TransferTimeline transfer={transfer} />
      </Card>
      <TransferFacts transfer={transfer} />
      <TextButton
        label={t(`transfers.detail.getHelp.${type}`)}
        variant="body"
        style={styles.helpButton}
        onPress={startSupportRequest}
      />
    </ScrollBody>
  );
}

export function TransferDetailScreen() {
  const { t } = useTranslation();
  const query = useGetTransferQuery({ id: useRoute().params.transferId });
  const type = query.currentData?.type;
  return (
    <Screen>
      <ScreenHeader title={type ? t(`transfers.type.${type}`) : t('transfers.detail.title')} />
      <QueryContent query={query} skeleton={<DetailSkeleton />}>
        {(transfer) => <TransferDetail transfer={transfer} onRefresh={query.refetch} />}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { alignItems: 'center', gap: 16, paddingHorizontal: GUTTER, paddingTop: 8 },
  summary: { alignItems: 'center', gap: 8 },
  helpButton: { alignSelf: 'center', paddingVertical: 4 },
});
