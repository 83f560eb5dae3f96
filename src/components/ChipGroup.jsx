import { View } from 'react-native';
import { createStylesHook, RADII } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const HIT_SLOP = { top: 8, bottom: 8 };

/**
 * A row of chips of which one is selected. `label` names the group for screen readers.
 * @param {{ value: string, label: string }[]} props.options
 */
export function ChipGroup({ label, options, value, onChange, style }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={HIT_SLOP}
            style={[styles.chip, isSelected && styles.selectedChip]}
            onPress={() => onChange(option.value)}
          >
            <AppText
              variant="caption"
              weight={isSelected ? 'semibold' : 'medium'}
              color={isSelected ? 'text' : 'textMuted'}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  group: { flexDirection: 'row', alignItems: 'center' },
  chip: { paddingHorizontal: 10, paddingVertical: 6, borderRadius: RADII.chip },
  selectedChip: { backgroundColor: colors.surface },
}));
