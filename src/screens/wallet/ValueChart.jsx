import ChartSpline from 'lucide-react-native/icons/chart-spline';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getErrorMessage, useListPortfolioSnapshotsQuery } from '../../api';
import {
  Card,
  ChipGroup,
  IconCircle,
  ListRow,
  Skeleton,
  SkeletonBlock,
  TextButton,
} from '../../components';
import { LineChart } from '../../components/charts/LineChart';
import { useBalanceFormatters } from '../../hooks/useBalanceFormatters';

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

/** A message in the chart's position. */
function ChartNotice({ icon, tone, ...rowProps }) {
  return (
    <Card isOutlined style={styles.notice}>
      <ListRow leading={<IconCircle icon={icon} tone={tone} />} {...rowProps} />
    </Card>
  );
}

/** Stands in for the chart while `query` has no data: its error with Retry, or else a skeleton. */
export function ChartFallback({ query }) {
  const { t } = useTranslation();
  return query.error && !query.isFetching ? (
    <ChartNotice
      icon={CircleAlert}
      tone="sell"
      label={t('errorState.title')}
      description={getErrorMessage(t, query.error)}
      accessory={<TextButton label={t('common.retry')} onPress={() => query.refetch()} />}
    />
  ) : (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock height={CHART_HEIGHT} />
    </Skeleton>
  );
}

function ChartContent({ query, liveValue }) {
  const { t } = useTranslation();
  const snapshots = query.currentData?.items;
  if (!snapshots) {
    return <ChartFallback query={query} />;
  }
  return snapshots.length > 0 ? (
    <SnapshotLine snapshots={snapshots} liveValue={liveValue} />
  ) : (
    <ChartNotice
      icon={ChartSpline}
      label={t('wallet.chart.emptyTitle')}
      description={t('wallet.chart.emptyDescription')}
    />
  );
}

/** Draws the stored snapshots and then `liveValue`. */
export function ValueChart({ liveValue }) {
  const { t } = useTranslation();
  const [range, setRange] = useState(DEFAULT_RANGE);
  const query = useListPortfolioSnapshotsQuery({ range }, { pollingInterval: POLLING_INTERVAL_MS });
  const isNewWallet = range === DEFAULT_RANGE && query.currentData?.items.length === 0;
  return (
    <>
      <ChartContent query={query} liveValue={liveValue} />
      {!isNewWallet && (
        <ChipGroup
          label={t('wallet.chart.range')}
          options={RANGES.map((value) => ({ value, label: t(`wallet.chart.ranges.${value}`) }))}
          value={range}
          onChange={setRange}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: 11, paddingVertical: 4 },
  skeleton: { marginTop: 11 },
});
