import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectIsLocked, selectIsSignedIn } from '../../../store/sessionSlice';
import { LockScreen } from './LockScreen';
import { PrivacyCover } from './PrivacyCover';

/** Covers `children` with the lock screen. They stay mounted, so a half-filled form survives the lock. */
export function LockGate({ children }) {
  const isSignedIn = useSelector(selectIsSignedIn);
  const isLocked = useSelector(selectIsLocked);
  return (
    <View style={styles.fill}>
      <View
        aria-hidden={isLocked}
        collapsable={false}
        style={[styles.fill, isLocked && styles.concealed]}
      >
        {children}
      </View>
      {isLocked && (
        <View style={StyleSheet.absoluteFill}>
          <LockScreen />
        </View>
      )}
      {isSignedIn && !isLocked && <PrivacyCover />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  concealed: { opacity: 0, pointerEvents: 'none' },
});
