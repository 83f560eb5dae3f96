import { MINUTES_BY_INTERVAL } from '@daric/trading-rules/candleIntervals';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { AppText, ChipGroup, Icon, OptionSheet, Touchable } from '../../components';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { usePreference } from '../../hooks/usePreference';
import { createStylesHook, GUTTER, HEIGHTS, RADII } from '../../theme';
import { INDICATORS } from './candles/indicators';

const NARROW_GUTTER = 4;

/** Picks the candle interval and the indicator. Both are stored preferences. */
export function ChartToolbar() {
  const { t } = useTranslation();
  const styles = useStyles();
  const paddingHorizontal = useIsNarrowScreen() ? NARROW_GUTTER : GUTTER;
  const [interval, setCandleInterval] = usePreference('candleInterval');
  const [indicator, setIndicator] = usePreference('chartIndicator');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <View style={[styles.toolbar, { paddingHorizontal }]}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <ChipGroup
          label={t('chart.interval')}
          options={Object.keys(MINUTES_BY_INTERVAL).map((value) => ({
            value,
            label: t(`chart.intervals.${value}`),
          }))}
          value={interval}
          style={styles.intervals}
          onChange={setCandleInterval}
        />
      </ScrollView>
      <Touchable
        aria-label={t('chart.changeIndicator', {
          indicator: t(`chart.indicatorNames.${indicator}`),
        })}
        hitSlop={8}
        style={styles.indicatorButton}
        onPress={() => setIsSheetOpen(true)}
      >
        <AppText variant="caption" weight="semibold">
          {t(`chart.indicatorAbbreviations.${indicator}`)}
        </AppText>
        <Icon icon={ChevronDown} size={14} />
      </Touchable>
      <OptionSheet
        isOpen={isSheetOpen}
        title={t('chart.indicator')}
        options={Object.keys(INDICATORS).map((value) => ({
          value,
          label: t(`chart.indicatorNames.${value}`),
          description: t(`chart.indicatorDescriptions.${value}`),
        }))}
        value={indicator}
        onChange={setIndicator}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  intervals: { minHeight: HEIGHTS.touchTarget },
  indicatorButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingVertical: 6,
    paddingLeft: 10,
    paddingRight: 6,
    borderRadius: RADII.chip,
    backgroundColor: colors.surface,
  },
}));
