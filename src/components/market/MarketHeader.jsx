import { useNavigation } from '@react-navigation/native';
import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SYMBOL_PREFERENCES_BY_KIND } from '../../hooks/useCatalog';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useTickerField } from '../../hooks/useMarketData';
import { usePreference } from '../../hooks/usePreference';
import { ROUTES } from '../../navigation/routeNames';
import { GUTTER } from '../../theme';
import { getSignColor } from '../../utils/numberFormatters';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { IconButton } from '../IconButton';
import { FavouriteButton } from './FavouriteButton';
import { PairSelector } from './PairSelector';

function PriceChange({ symbol }) {
  const { formatPercent } = useFormatters();
  const changePct = useTickerField(symbol, 'changePct');
  return (
    <AppText variant="footnote" weight="semibold" color={getSignColor(changePct)} isNumeric>
      {formatPercent(changePct)}
    </AppText>
  );
}

/** The header of Trade and Futures. Picking a pair stores it as the remembered market of its kind. */
export const MarketHeader = memo(function MarketHeader({ market }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowScreen();
  const [, setSymbol] = usePreference(SYMBOL_PREFERENCES_BY_KIND[market.kind]);
  return (
    <View style={styles.header}>
      <View style={styles.summary}>
        <PairSelector
          market={market}
          variant={isNarrow ? 'headline' : 'title'}
          hasBadge={!isNarrow}
          onSelect={({ symbol }) => setSymbol(symbol)}
        />
        {market.status === 'halted' ? (
          <Badge label={t('markets.halted')} tone="accent" />
        ) : (
          <PriceChange symbol={market.symbol} />
        )}
      </View>
      <IconButton
        icon={ChartCandlestick}
        label={t('markets.openChart')}
        onPress={() => navigation.navigate(ROUTES.chart, { symbol: market.symbol })}
      />
      <FavouriteButton symbol={market.symbol} />
    </View>
  );
});

const styles = StyleSheet.create({
  header: { flexDirection: 'row', paddingLeft: GUTTER, paddingRight: 5 },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', columnGap: 6 },
});
