import { View } from 'react-native';
import { createStylesHook, RADII } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconCircle } from './IconCircle';

/** An icon, one line and the next action. A compact one fits inside a section of a screen. */
export function EmptyState({
  icon,
  tone,
  title,
  description,
  actionLabel,
  onAction,
  isCompact = false,
}) {
  const styles = useStyles();
  return (
    <View style={[styles.container, isCompact && styles.compactContainer]}>
      <View style={!isCompact && styles.ring}>
        <IconCircle icon={icon} tone={tone} size={isCompact ? 48 : 96} />
      </View>
      <AppText variant={isCompact ? 'label' : 'headline'} align="center">
        {title}
      </AppText>
      {Boolean(description) && (
        <AppText color="textMuted" align="center">
          {description}
        </AppText>
      )}
      {onAction && (
        <Button
          label={actionLabel}
          onPress={onAction}
          size={isCompact ? 'small' : 'large'}
          variant={isCompact ? 'secondary' : 'primary'}
          style={!isCompact && styles.action}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8, padding: 32 },
  compactContainer: { flexGrow: 0, padding: 24 },
  ring: {
    marginBottom: 14,
    padding: 17,
    borderRadius: RADII.round,
    borderWidth: 1,
    borderColor: colors.border,
  },
  action: { minWidth: 200, marginTop: 14 },
}));
