import { useEffect, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { ANIMATION_DURATION_MS, createStylesHook, GUTTER, HEIGHTS } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const UNDERLINE_WIDTH = 20;
const TAB_PADDING = 10;

function Underline({ centerX }) {
  const styles = useStyles();
  const animatedCenterX = useSharedValue(centerX);
  useEffect(() => {
    animatedCenterX.set(withTiming(centerX, { duration: ANIMATION_DURATION_MS }));
  }, [animatedCenterX, centerX]);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: animatedCenterX.get() - UNDERLINE_WIDTH / 2 }],
  }));
  return <Animated.View style={[styles.underline, animatedStyle]} />;
}

/**
 * Full-width text tabs with a sliding underline. `accessory` stays at the trailing edge.
 * @param {{ value: string, label: string }[]} props.options
 */
export function TextTabs({ options, value, onChange, accessory }) {
  const styles = useStyles();
  const [widthsByValue, setWidthsByValue] = useState({});
  const selectedIndex = options.findIndex((option) => option.value === value);
  // NaN until the tabs are measured.
  const underlineCenterX = options
    .slice(0, selectedIndex)
    .reduce((offset, option) => offset + widthsByValue[option.value], widthsByValue[value] / 2);

  // Brings the selected tab into view when the labels are wider than the screen.
  const scrollViewRef = useRef(null);
  const { width: windowWidth } = useWindowDimensions();
  useEffect(() => {
    if (underlineCenterX > 0) {
      scrollViewRef.current.scrollTo({
        x: Math.max(0, underlineCenterX - windowWidth / 2),
        animated: false,
      });
    }
  }, [underlineCenterX, windowWidth]);

  return (
    <View style={styles.container}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View role="tablist" style={styles.tabList}>
          {options.map((option) => {
            const isSelected = option.value === value;
            return (
              <Touchable
                key={option.value}
                role="tab"
                aria-selected={isSelected}
                style={styles.tab}
                onPress={() => onChange(option.value)}
                onLayout={({ nativeEvent: { layout } }) =>
                  setWidthsByValue((widths) => ({ ...widths, [option.value]: layout.width }))
                }
              >
                <AppText
                  weight={isSelected ? 'semibold' : 'medium'}
                  color={isSelected ? 'text' : 'textMuted'}
                >
                  {option.label}
                </AppText>
              </Touchable>
            );
          })}
          {underlineCenterX > 0 && <Underline centerX={underlineCenterX} />}
        </View>
      </ScrollView>
      {accessory}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 4,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  content: { paddingHorizontal: GUTTER - TAB_PADDING },
  tabList: { flexDirection: 'row' },
  tab: { justifyContent: 'center', minHeight: HEIGHTS.touchTarget, paddingHorizontal: TAB_PADDING },
  underline: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    width: UNDERLINE_WIDTH,
    height: 3,
    borderRadius: 2,
    backgroundColor: colors.accent,
  },
}));
