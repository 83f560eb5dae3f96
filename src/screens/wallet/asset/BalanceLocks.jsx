import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useListBalanceLocksQuery } from '../../../api';
import {
  AppText,
  DetailRow,
  Divider,
  Icon,
  QueryContent,
  Skeleton,
  SkeletonBlock,
  TextButton,
  Touchable,
} from '../../../components';
import { useBalanceFormatters } from '../../../hooks/useBalanceFormatters';
import { useFormatters } from '../../../hooks/useFormatters';
import { HEIGHTS } from '../../../theme';
import { formatPairName } from '../../../utils/formatPairName';
import { openReference } from '../openReference';

const COLLAPSED_ROW_COUNT = 5;

const getLockTitle = (t, { type, side, symbol, network }) =>
  type === 'transfer'
    ? t('wallet.asset.withdrawalLock', { network })
    : t(`wallet.asset.locksBySide.${side}`, { pair: formatPairName(symbol) });

function LockRow({ lock, asset }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();
  const { formatQty } = useBalanceFormatters();
  return (
    <Touchable style={styles.row} onPress={() => openReference(navigation, lock)}>
      <View style={styles.texts}>
        <AppText variant="footnote" weight="medium">
          {getLockTitle(t, lock)}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {formatDateTime(lock.createdAt)}
        </AppText>
      </View>
      <AppText variant="footnote" weight="medium" isNumeric>
        {formatQty(lock.amount, asset)}
      </AppText>
      <Icon icon={ChevronRight} size={16} color="textMuted" />
    </Touchable>
  );
}

function LockRows({ asset, locks, unlistedAmount }) {
  const { t } = useTranslation();
  const { formatQty } = useBalanceFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleLocks = isExpanded ? locks : locks.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <>
      <View>
        {visibleLocks.map((lock) => (
          <LockRow key={`${lock.type}:${lock.id}`} lock={lock} asset={asset} />
        ))}
      </View>
      {visibleLocks.length < locks.length && (
        <TextButton label={t('wallet.asset.showAllLocks')} onPress={() => setIsExpanded(true)} />
      )}
      {isExpanded && unlistedAmount !== '0' && (
        <DetailRow
          variant="footnote"
          label={t('wallet.asset.unlistedLocks')}
          value={formatQty(unlistedAmount, asset)}
        />
      )}
    </>
  );
}

/** The orders, positions and withdrawals that make up the locked amount of `asset`. */
export function BalanceLocks({ asset }) {
  const query = useListBalanceLocksQuery({ asset });
  return (
    <>
      <Divider />
      <QueryContent
        query={query}
        isCompact
        skeleton={
          <Skeleton>
            <SkeletonBlock height={HEIGHTS.touchTarget} />
          </Skeleton>
        }
      >
        {({ items, unlistedAmount }) => (
          <LockRows asset={asset} locks={items} unlistedAmount={unlistedAmount} />
        )}
      </QueryContent>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: HEIGHTS.touchTarget,
    paddingVertical: 6,
  },
  texts: { flex: 1 },
});
