import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A settings-style row: icon, label and description, then a value, an accessory and a chevron. */
export function ListRow({
  icon,
  leading,
  label,
  description,
  value,
  accessory,
  onPress,
  hasChevron = Boolean(onPress),
  isDisabled,
  ...rowProps
}) {
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} disabled={isDisabled} style={styles.row} {...rowProps}>
      {icon ? <Icon icon={icon} /> : leading}
      <View style={styles.texts}>
        <AppText variant="label" weight="medium" color={isDisabled ? 'textMuted' : 'text'}>
          {label}
        </AppText>
        {Boolean(description) && (
          <AppText variant="caption" color="textMuted">
            {description}
          </AppText>
        )}
      </View>
      {value != null && (
        <AppText variant="footnote" color="textMuted">
          {value}
        </AppText>
      )}
      {accessory}
      {hasChevron && <Icon icon={ChevronRight} size={18} color="textMuted" />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 47, paddingVertical: 8 },
  texts: { flex: 1, gap: 2 },
});
