import { View } from 'react-native';
import { createStylesHook, RADII } from '../../theme';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

const SIDES = ['buy', 'sell'];
const HIT_SLOP = { top: 4, bottom: 4 };

/** @param {{ buy: string, sell: string }} props.labelsBySide */
export function SideSwitch({ label, labelsBySide, side: selectedSide, onChange }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {SIDES.map((side) => {
        const isSelected = side === selectedSide;
        return (
          <Touchable
            key={side}
            role="radio"
            aria-checked={isSelected}
            hitSlop={HIT_SLOP}
            style={[styles.option, isSelected && styles[side]]}
            onPress={() => onChange(side)}
          >
            <AppText weight="semibold" color={isSelected ? 'onBuySell' : 'textMuted'}>
              {labelsBySide[side]}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { flexDirection: 'row', borderRadius: RADII.round, backgroundColor: colors.surface },
  option: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 36,
    borderRadius: RADII.round,
  },
  buy: { backgroundColor: colors.buy },
  sell: { backgroundColor: colors.sell },
}));
