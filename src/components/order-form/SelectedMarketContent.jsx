import range from 'lodash/range';
import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelectedMarket } from '../../hooks/useCatalog';
import { GUTTER, HEIGHTS } from '../../theme';
import { EmptyState } from '../EmptyState';
import { QueryContent } from '../QueryContent';
import { Skeleton, SkeletonBlock } from '../Skeleton';

function TradingSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock width={160} height={24} />
      <SkeletonBlock height={110} />
      <View style={styles.columns}>
        <View style={styles.book}>
          {range(14).map((rowIndex) => (
            <SkeletonBlock key={rowIndex} />
          ))}
        </View>
        <View style={styles.form}>
          {range(7).map((rowIndex) => (
            <SkeletonBlock key={rowIndex} height={HEIGHTS.compactControl} />
          ))}
        </View>
      </View>
    </Skeleton>
  );
}

/** Renders `children(market)` for the remembered market of `kind`, once the catalog has loaded. */
export function SelectedMarketContent({ kind, children }) {
  const { t } = useTranslation();
  return (
    <QueryContent query={useSelectedMarket(kind)} skeleton={<TradingSkeleton />}>
      {(market) =>
        market ? (
          children(market)
        ) : (
          <EmptyState
            icon={ChartCandlestick}
            title={t('trade.noMarkets.title')}
            description={t('trade.noMarkets.description')}
          />
        )
      }
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: 16, padding: GUTTER },
  columns: { flexDirection: 'row', gap: 12 },
  book: { flex: 2, justifyContent: 'space-between' },
  form: { flex: 3, gap: 8 },
});
