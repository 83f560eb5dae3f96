import History from 'lucide-react-native/icons/history';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useListRecentAddressesQuery } from '../../../api';
import {
  AppText,
  Badge,
  BottomSheet,
  Card,
  EmptyState,
  ListSkeleton,
  QueryContent,
} from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { GroupedAddress } from '../GroupedAddress';
import { listEnabledNetworks, useNetworkName } from '../networks';

function RecentAddressCard({ recentAddress: { network, address, memo, lastUsedAt }, onPress }) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const networkName = useNetworkName(network);
  return (
    <Card isOutlined style={styles.card} onPress={onPress}>
      <View style={styles.header}>
        <Badge label={t('transfers.network.nameAndCode', { name: networkName, code: network })} />
        {memo !== null && <Badge tone="accent" label={t('transfers.recent.tag', { memo })} />}
        <AppText variant="caption" color="textMuted" style={styles.date}>
          {formatDay(lastUsedAt)}
        </AppText>
      </View>
      <GroupedAddress address={address} />
    </Card>
  );
}

function RecentAddressList({ asset, recentAddresses, onSelect }) {
  const { t } = useTranslation();
  const enabledCodes = listEnabledNetworks(asset, 'withdrawal').map(({ code }) => code);
  const usableAddresses = recentAddresses.filter(({ network }) => enabledCodes.includes(network));
  if (usableAddresses.length === 0) {
    return (
      <EmptyState
        icon={History}
        title={t('transfers.recent.empty')}
        description={t('transfers.recent.emptyHint')}
        isCompact
      />
    );
  }
  return (
    <View style={styles.list}>
      {usableAddresses.map((recentAddress) => (
        <RecentAddressCard
          key={`${recentAddress.network}:${recentAddress.address}:${recentAddress.memo}`}
          recentAddress={recentAddress}
          onPress={() => onSelect(recentAddress)}
        />
      ))}
    </View>
  );
}

/** Picks the recipient of an earlier withdrawal. Mount it to open it. */
export function RecentAddressSheet({ asset, onSelect, onClose }) {
  const { t } = useTranslation();
  const query = useListRecentAddressesQuery({ asset: asset.symbol });

  function handleSelect(recentAddress) {
    onClose();
    onSelect(recentAddress);
  }

  return (
    <BottomSheet isOpen title={t('transfers.recent.title')} onClose={onClose}>
      <QueryContent
        query={query}
        skeleton={<ListSkeleton rowCount={2} hasIcons={false} />}
        isCompact
      >
        {({ items }) => (
          <RecentAddressList asset={asset} recentAddresses={items} onSelect={handleSelect} />
        )}
      </QueryContent>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  list: { gap: 8 },
  card: { gap: 6 },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  date: { marginLeft: 'auto' },
});
