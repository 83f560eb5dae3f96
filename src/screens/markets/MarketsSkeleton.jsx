import range from 'lodash/range';
import { StyleSheet, View } from 'react-native';
import { Skeleton, SkeletonBlock } from '../../components';
import { CHANGE_COLUMN_WIDTH, COLUMN_GAP } from '../../components/market/MarketRow';
import { GUTTER, HEIGHTS, RADII } from '../../theme';
import { FEATURED_MARKET_COUNT } from './FeaturedMarkets';

const ROW_COUNT = 8;

export function FeaturedMarketsSkeleton() {
  return (
    <Skeleton style={styles.cards}>
      {range(FEATURED_MARKET_COUNT).map((cardIndex) => (
        <SkeletonBlock key={cardIndex} height={112} radius={RADII.card} style={styles.card} />
      ))}
    </Skeleton>
  );
}

export function MarketRowsSkeleton() {
  return (
    <Skeleton>
      {range(ROW_COUNT).map((rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          <SkeletonBlock width={32} height={32} radius={RADII.round} />
          <View style={styles.name}>
            <SkeletonBlock width={88} />
            <SkeletonBlock width={60} height={10} />
          </View>
          <SkeletonBlock width={64} />
          <SkeletonBlock width={CHANGE_COLUMN_WIDTH} height={32} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', gap: 8, paddingHorizontal: GUTTER, paddingVertical: 4 },
  card: { flex: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: COLUMN_GAP,
    height: HEIGHTS.listRow,
    paddingHorizontal: GUTTER,
  },
  name: { flex: 1, gap: 6 },
});
