import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Touchable } from '../../components';
import { GUTTER } from '../../theme';

const MODES = ['spot', 'convert'];
const TAB_PADDING = 9;

export function ModeSwitch({ mode: selectedMode, onChange }) {
  const { t } = useTranslation();
  return (
    <View role="tablist" style={styles.row}>
      {MODES.map((mode) => {
        const isSelected = mode === selectedMode;
        return (
          <Touchable
            key={mode}
            role="tab"
            aria-selected={isSelected}
            hitSlop={4}
            style={styles.tab}
            onPress={() => onChange(mode)}
          >
            <AppText
              variant="headline"
              weight={isSelected ? 'bold' : 'semibold'}
              color={isSelected ? 'text' : 'textMuted'}
            >
              {t(`trade.mode.${mode}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: GUTTER - TAB_PADDING },
  tab: { justifyContent: 'center', minHeight: 36, paddingHorizontal: TAB_PADDING },
});
