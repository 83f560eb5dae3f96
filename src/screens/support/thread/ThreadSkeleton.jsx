import { StyleSheet } from 'react-native';
import { Skeleton, SkeletonBlock } from '../../../components';
import { GUTTER, RADII } from '../../../theme';

export function ThreadSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock width="72%" height={60} radius={RADII.card} style={styles.ownBubble} />
      <SkeletonBlock width="78%" height={80} radius={RADII.card} />
      <SkeletonBlock width="48%" height={40} radius={RADII.card} style={styles.ownBubble} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: 16, padding: GUTTER },
  ownBubble: { alignSelf: 'flex-end' },
});
