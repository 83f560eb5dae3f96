import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, EmptyState, QueryContent, Skeleton, SkeletonBlock } from '../../components';
import { useLayoutWidth } from '../../hooks/useLayoutWidth';
import { usePreference } from '../../hooks/usePreference';
import { GUTTER, RADII } from '../../theme';
import { CandleChart } from './candles/CandleChart';
import { CHART_HEIGHT } from './candles/chartLayout';
import { LEGEND_HEIGHT } from './candles/IndicatorLegend';
import { useCandles } from './candles/useCandles';
import { useTraderOverlays } from './useTraderOverlays';

/** Loads the candles and the trader's overlays of `market`, and shows the chart or its state. */
export function CandlePanel({ market }) {
  const { t } = useTranslation();
  const [width, handleLayout] = useLayoutWidth();
  const [interval] = usePreference('candleInterval');
  const [indicator] = usePreference('chartIndicator');
  const query = useCandles(market.symbol, interval);
  const overlays = useTraderOverlays(market, interval);
  const canLoadOlder = query.hasNextPage && !query.isFetching && !query.isFetchNextPageError;

  function renderChart(candles) {
    if (candles.length === 0) {
      return (
        <EmptyState
          icon={ChartCandlestick}
          tone="neutral"
          title={t('chart.empty.title')}
          description={t('chart.empty.description')}
          isCompact
        />
      );
    }
    return (
      width > 0 && (
        <CandleChart
          key={`${market.symbol}:${interval}`}
          market={market}
          interval={interval}
          indicator={indicator}
          candles={candles}
          overlays={overlays}
          width={width}
          onLoadOlder={canLoadOlder ? query.fetchNextPage : undefined}
        />
      )
    );
  }

  return (
    <View testID="candle-panel" style={styles.panel} onLayout={handleLayout}>
      <QueryContent
        query={query}
        isCompact
        skeleton={
          <Skeleton style={styles.skeleton}>
            <SkeletonBlock height={CHART_HEIGHT} radius={RADII.card} />
          </Skeleton>
        }
      >
        {renderChart}
      </QueryContent>
      {query.isFetchNextPageError && (
        <Button
          label={t('chart.retryOlder')}
          size="small"
          variant="secondary"
          style={styles.retryButton}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { justifyContent: 'center', minHeight: LEGEND_HEIGHT + CHART_HEIGHT },
  skeleton: { paddingHorizontal: GUTTER },
  retryButton: { position: 'absolute', left: GUTTER },
});
