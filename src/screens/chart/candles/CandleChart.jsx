import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { IconCircle, Touchable } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { CandleDrawing } from './CandleDrawing';
import { CHART_HEIGHT, createChartLayout, isRisingCandle } from './chartLayout';
import { Crosshair } from './Crosshair';
import { IndicatorLegend } from './IndicatorLegend';
import { AxisLabel, getAxisWidth, GridLines, PriceAxis } from './PriceAxis';
import { PriceLines } from './PriceLines';
import { ScrollingLayer } from './ScrollingLayer';
import { useChartViewport } from './useChartViewport';

// Covers the longest moving average, so that its line reaches the edge of the plot.
const PREFETCH_CANDLE_COUNT = 100;

/**
 * The interactive candle chart.
 * @param {object[]} props.candles Newest first; at least one.
 * @param {{ lines: object[], fillSidesByOpenTime: object }} props.overlays From `useTraderOverlays`.
 * @param {() => void} [props.onLoadOlder] Called when the view nears the oldest loaded candle.
 */
export function CandleChart({
  market,
  interval,
  indicator,
  candles,
  overlays,
  width,
  onLoadOlder,
}) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const [newestCandle] = candles;
  const lastPrice = newestCandle.close;
  const lastPriceTone = isRisingCandle(newestCandle) ? 'buy' : 'sell';
  const plotWidth = width - getAxisWidth(formatPrice(lastPrice, market));

  const {
    gesture,
    scrollOffset,
    candleWidth,
    crosshairPoint,
    viewport,
    crosshair,
    scrollToNewest,
  } = useChartViewport({ candles, plotWidth });
  const layout = useMemo(
    () => createChartLayout({ candles, viewport, plotWidth, indicator, tickSize: market.tickSize }),
    [candles, viewport, plotWidth, indicator, market.tickSize],
  );

  const isNearOldestCandle = layout.endIndex + PREFETCH_CANDLE_COUNT > candles.length;
  useEffect(() => {
    if (isNearOldestCandle) {
      onLoadOlder?.();
    }
  }, [isNearOldestCandle, onLoadOlder]);

  const plotProps = { layout, market, plotWidth, lastPrice };
  const summary = t('chart.summary', {
    interval: t(`chart.intervals.${interval}`),
    open: formatPrice(newestCandle.open, market),
    high: formatPrice(newestCandle.high, market),
    low: formatPrice(newestCandle.low, market),
    close: formatPrice(lastPrice, market),
  });

  return (
    <View>
      <IndicatorLegend
        lines={layout.indicatorLines}
        valueIndex={(crosshair?.index ?? layout.firstIndex) - layout.startIndex}
        market={market}
      />
      <GestureDetector gesture={gesture}>
        <View accessible role="img" aria-label={summary} collapsable={false} style={styles.chart}>
          <GridLines layout={layout} plotWidth={plotWidth} />
          <ScrollingLayer
            layout={layout}
            plotWidth={plotWidth}
            scrollOffset={scrollOffset}
            candleWidth={candleWidth}
          >
            <CandleDrawing
              layout={layout}
              interval={interval}
              fillSidesByOpenTime={overlays.fillSidesByOpenTime}
            />
          </ScrollingLayer>
          <PriceLines {...plotProps} lines={overlays.lines} lastPriceTone={lastPriceTone} />
          <PriceAxis {...plotProps}>
            <AxisLabel
              price={lastPrice}
              market={market}
              y={layout.getY(lastPrice)}
              color="onBuySell"
              background={lastPriceTone}
            />
            {crosshair && (
              <AxisLabel
                price={layout.getPrice(crosshair.y)}
                market={market}
                y={crosshair.y}
                color="background"
                background="text"
              />
            )}
          </PriceAxis>
          {crosshair && (
            <Crosshair
              point={crosshairPoint}
              candle={candles[crosshair.index] ?? candles.at(-1)}
              market={market}
              plotWidth={plotWidth}
              isInLeftHalf={crosshair.x < plotWidth / 2}
            />
          )}
        </View>
      </GestureDetector>
      {layout.firstIndex > 0 && (
        <Touchable
          aria-label={t('chart.scrollToNewest')}
          style={styles.newestButton}
          onPress={scrollToNewest}
        >
          <IconCircle icon={ChevronsRight} size={32} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT, overflow: 'hidden', pointerEvents: 'box-only' },
  newestButton: { position: 'absolute', right: 10, bottom: 16, padding: 6 },
});
