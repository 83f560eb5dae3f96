import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage, useListPortfolioSnapshotsQuery } from '../../api';
import { AppText, ChipGroup, Skeleton, SkeletonBlock } from '../../components';
import { LineChart } from '../../components/charts/LineChart';
import { useBalanceFormatters } from './useBalanceFormatters';

const RANGES = ['1d', '1w', '1M', '1y'];
const [DEFAULT_RANGE] = RANGES;
const CHART_HEIGHT = 96;
const POLLING_INTERVAL_MS = 5 * 60_000;

function SnapshotLine({ snapshots, liveValue }) {
  const { t } = useTranslation();
  const { formatValue } = useBalanceFormatters();
  const points = useMemo(
    () => [...snapshots, { time: Date.now(), value: liveValue }],
    [snapshots, liveValue],
  );
  return (
    <LineChart
      points={points}
      height={CHART_HEIGHT}
      color="accent"
      formatValue={formatValue}
      summary={t('wallet.chart.summary', {
        first: formatValue(snapshots[0].value),
        last: formatValue(liveValue),
      })}
    />
  );
}

function ChartStatus({ query }) {
  const { t } = useTranslation();
  return query.isFetching ? (
    <Skeleton>
      <SkeletonBlock height={CHART_HEIGHT} />
    </Skeleton>
  ) : (
    <View style={styles.message}>
      <AppText variant="caption" color="textMuted" align="center">
        {query.error ? getErrorMessage(t, query.error) : t('wallet.chart.empty')}
      </AppText>
    </View>
  );
}

/** Draws the stored snapshots and then `liveValue`. A wallet without snapshots has no chart. */
export function ValueChart({ liveValue }) {
  const { t } = useTranslation();
  const [range, setRange] = useState(DEFAULT_RANGE);
  const query = useListPortfolioSnapshotsQuery({ range }, { pollingInterval: POLLING_INTERVAL_MS });
  const snapshots = query.currentData?.items;
  const hasSnapshots = snapshots?.length > 0;
  if (!hasSnapshots && range === DEFAULT_RANGE) {
    return null;
  }
  return (
    <>
      {hasSnapshots ? (
        <SnapshotLine snapshots={snapshots} liveValue={liveValue} />
      ) : (
        <ChartStatus query={query} />
      )}
      <ChipGroup
        label={t('wallet.chart.range')}
        options={RANGES.map((value) => ({ value, label: t(`wallet.chart.ranges.${value}`) }))}
        value={range}
        onChange={setRange}
      />
    </>
  );
}

const styles = StyleSheet.create({ message: { height: CHART_HEIGHT, justifyContent: 'center' } });
