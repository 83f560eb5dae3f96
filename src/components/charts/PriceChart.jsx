import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { usePreference } from '../../hooks/usePreference';
import { createStylesHook, GUTTER, RADII } from '../../theme';
import { AppText } from '../AppText';
import { ChipGroup } from '../ChipGroup';
import { IconButton } from '../IconButton';
import { Skeleton, SkeletonBlock } from '../Skeleton';
import { TextButton } from '../TextButton';
import { LineChart } from './LineChart';
import { PRICE_RANGES, usePriceHistory } from './usePriceHistory';

function PriceLine({ query, market, height }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatPrice } = useFormatters();
  const history = query.currentData;
  const formatValue = (price) => formatPrice(price, market);

  if (history) {
    return (
      <LineChart
        points={history.points}
        height={height}
        color={history.isRising ? 'chartUp' : 'chartDown'}
        formatValue={formatValue}
        summary={t('markets.priceChart.summary', {
          open: formatValue(history.open),
          close: formatValue(history.close),
          low: formatValue(history.low),
          high: formatValue(history.high),
        })}
      />
    );
  }
  const hasFailed = history === undefined && query.isError && !query.isFetching;
  if (history === null || hasFailed) {
    return (
      <View style={[styles.notice, { minHeight: height }]}>
        <AppText variant="footnote" color="textMuted" style={styles.noticeText}>
          {hasFailed ? t('markets.priceChart.error') : t('markets.priceChart.empty')}
        </AppText>
        {hasFailed && <TextButton label={t('common.retry')} onPress={() => query.refetch()} />}
      </View>
    );
  }
  return (
    <Skeleton>
      <SkeletonBlock height={height} radius={RADII.field} />
    </Skeleton>
  );
}

/** The collapsible price line above an order form. Its range and collapsed state are preferences. */
export const PriceChart = memo(function PriceChart({ market, height = 90 }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatPrice } = useFormatters();
  const [range, setRange] = usePreference('chartRange');
  const [isCollapsed, setIsCollapsed] = usePreference('isChartCollapsed');
  const query = usePriceHistory(market.symbol, range);
  const history = query.currentData;

  return (
    <View style={styles.container}>
      {!isCollapsed && <PriceLine query={query} market={market} height={height} />}
      <View style={styles.controls}>
        <ChipGroup
          label={t('markets.priceChart.range')}
          options={Object.keys(PRICE_RANGES).map((value) => ({
            value,
            label: t(`markets.priceChart.ranges.${value}`),
          }))}
          value={range}
          onChange={setRange}
        />
        <View style={styles.extremes}>
          <AppText variant="micro" color="textMuted" isNumeric>
            {t('markets.priceChart.low', { price: formatPrice(history?.low, market) })}
          </AppText>
          <AppText variant="micro" color="textMuted" isNumeric>
            {t('markets.priceChart.high', { price: formatPrice(history?.high, market) })}
          </AppText>
        </View>
        <IconButton
          icon={isCollapsed ? ChevronDown : ChevronUp}
          size={18}
          color="textMuted"
          label={t(isCollapsed ? 'markets.priceChart.show' : 'markets.priceChart.hide')}
          aria-expanded={!isCollapsed}
          style={styles.collapseButton}
          onPress={() => setIsCollapsed(!isCollapsed)}
        />
      </View>
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  container: { paddingHorizontal: GUTTER },
  controls: { flexDirection: 'row', alignItems: 'center' },
  extremes: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: 8,
  },
  collapseButton: { marginVertical: -3, marginLeft: -6, marginRight: -13 },
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    paddingHorizontal: 12,
    borderRadius: RADII.field,
    backgroundColor: colors.surface,
  },
  noticeText: { flexShrink: 1 },
}));
