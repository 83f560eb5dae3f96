import Delete from 'lucide-react-native/icons/delete';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { createStylesHook, RADII } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

const DIGIT_ROWS = ['123', '456', '789'];

function Key({ label, icon, isDisabled, onPress }) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      style={({ pressed }) => [styles.key, pressed && styles.pressedKey]}
      onPress={() => onPress()}
    >
      {icon ? (
        <Icon icon={icon} size={26} />
      ) : (
        <AppText variant="largeTitle" weight="medium">
          {label}
        </AppText>
      )}
    </Pressable>
  );
}

/** The keys of PinPad. */
export function PinKeypad({ rowHeight, accessoryKey, isDisabled, onDigit, onDelete }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const rowStyle = [styles.row, { height: rowHeight }];
  const renderDigitKey = (digit) => (
    <Key key={digit} label={digit} isDisabled={isDisabled} onPress={() => onDigit(digit)} />
  );
  return (
    <View style={isDisabled && styles.disabled}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits} style={rowStyle}>
          {[...digits].map(renderDigitKey)}
        </View>
      ))}
      <View style={rowStyle}>
        {accessoryKey ? (
          <Key {...accessoryKey} isDisabled={isDisabled} />
        ) : (
          <View style={styles.key} />
        )}
        {renderDigitKey('0')}
        <Key
          icon={Delete}
          label={t('auth.pin.deleteDigit')}
          isDisabled={isDisabled}
          onPress={onDelete}
        />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row' },
  key: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.card },
  pressedKey: { backgroundColor: colors.surface },
  disabled: { opacity: 0.4 },
}));
