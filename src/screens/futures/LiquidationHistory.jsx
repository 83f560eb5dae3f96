import { getOpenTimeMs, MINUTES_BY_INTERVAL } from '@daric/trading-rules/candleIntervals';
import { Decimal } from '@daric/trading-rules/decimal';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useListCandlesQuery } from '../../api';
import { AppText, Card, QueryContent, Skeleton, SkeletonBlock } from '../../components';
import { createStylesHook, RADII } from '../../theme';

const DAY_COUNT = 30;

/** Drops the candle that was unfinished at `fetchTimeMs`, which would understate the risk. */
function selectFinishedCandles(candles, fetchTimeMs) {
  const dayStartMs = getOpenTimeMs(fetchTimeMs, MINUTES_BY_INTERVAL['1d']);
  return candles.filter(({ openTime }) => Date.parse(openTime) < dayStartMs).slice(0, DAY_COUNT);
}

/** Tests whether the price moved against `side` by `liquidationMove` from the candle's open. */
function isLiquidationDay({ open, high, low }, side, liquidationMove) {
  const adverseMove = side === 'long' ? Decimal(open).minus(low) : Decimal(high).minus(open);
  return adverseMove.gte(liquidationMove.times(open));
}

function HistoryCard({ candles, side, leverage, liquidationMove }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const days = candles.map((candle) => ({
    openTime: candle.openTime,
    isLiquidated: isLiquidationDay(candle, side, liquidationMove),
  }));
  if (days.length === 0) {
    return (
      <Card>
        <AppText variant="caption" color="textMuted">
          {t('futures.leverage.noHistory')}
        </AppText>
      </Card>
    );
  }
  return (
    <Card>
      <AppText weight="semibold" isNumeric>
        {t('futures.leverage.liquidatedDays', {
          liquidatedDays: days.filter((day) => day.isLiquidated).length,
          totalDays: days.length,
        })}
      </AppText>
      <View aria-hidden style={styles.strip}>
        {days.map((day) => (
          <View key={day.openTime} style={[styles.day, day.isLiquidated && styles.liquidatedDay]} />
        ))}
      </View>
      <AppText variant="caption" color="textMuted">
        {t(`futures.leverage.historyNote.${side}`, { leverage })}
      </AppText>
    </Card>
  );
}

/** Shows on which recent days a position opened at the day's start would have been liquidated. */
export function LiquidationHistory({ symbol, ...cardProps }) {
  const query = useListCandlesQuery({ symbol, interval: '1d', limit: DAY_COUNT + 1 });
  return (
    <QueryContent
      query={query}
      isCompact
      skeleton={
        <Skeleton>
          <SkeletonBlock height={122} radius={RADII.card} />
        </Skeleton>
      }
    >
      {({ items }) => (
        <HistoryCard
          candles={selectFinishedCandles(items, query.fulfilledTimeStamp)}
          {...cardProps}
        />
      )}
    </QueryContent>
  );
}

const useStyles = createStylesHook((colors) => ({
  // Candles arrive newest first.
  strip: { flexDirection: 'row-reverse', gap: 3 },
  day: { flex: 1, height: 22, borderRadius: 3, opacity: 0.25, backgroundColor: colors.textMuted },
  liquidatedDay: { opacity: 1, backgroundColor: colors.chartDown },
}));
