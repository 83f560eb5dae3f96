import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../../hooks/useFormatters';
import { GUTTER } from '../../../theme';
import { ChartText } from './PriceAxis';

export const LEGEND_HEIGHT = 18;

/** The value of each indicator line at `valueIndex`. */
export function IndicatorLegend({ lines, valueIndex, market }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  return (
    <View style={styles.legend}>
      {lines.map(({ name, period, textColor, values }) => (
        <ChartText key={`${name}:${period}`} color={textColor}>
          {t(`chart.legend.${name}`, { period, price: formatPrice(values[valueIndex], market) })}
        </ChartText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 10,
    minHeight: LEGEND_HEIGHT,
    paddingHorizontal: GUTTER,
  },
});
