import { StyleSheet, View } from 'react-native';
import { GUTTER, RADII } from '../theme';
import { AppText } from './AppText';
import { Skeleton, SkeletonBlock } from './Skeleton';

/** The centred top of a receipt: an icon element, a label and the amount. `children` follow them. */
export function AmountHeading({ icon, label, amount, amountColor, children }) {
  return (
    <View style={styles.heading}>
      {icon}
      <AppText color="textMuted" align="center" style={styles.label}>
        {label}
      </AppText>
      <AppText variant="largeTitle" color={amountColor} align="center" isNumeric>
        {amount}
      </AppText>
      {children}
    </View>
  );
}

/** The skeleton of an AmountHeading above a card. */
export function ReceiptSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock width={56} height={56} radius={RADII.round} />
      <SkeletonBlock width={96} />
      <SkeletonBlock width={200} height={28} />
      <SkeletonBlock width="100%" height={160} radius={RADII.card} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: 6, paddingVertical: 12 },
  label: { marginTop: 8 },
  skeleton: { alignItems: 'center', gap: 16, padding: GUTTER },
});
