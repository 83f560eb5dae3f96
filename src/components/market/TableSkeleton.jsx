import range from 'lodash/range';
import { StyleSheet } from 'react-native';
import { GUTTER } from '../../theme';
import { Skeleton, SkeletonBlock } from '../Skeleton';

const ROW_COUNT = 6;

/** The skeleton of a table of one-line rows. */
export function TableSkeleton() {
  return (
    <Skeleton style={styles.table}>
      {range(ROW_COUNT).map((rowIndex) => (
        <SkeletonBlock key={rowIndex} height={12} />
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  table: { gap: 13, paddingHorizontal: GUTTER, paddingVertical: 6 },
});
