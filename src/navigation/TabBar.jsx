import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { AppText, Icon, Touchable } from '../components';
import { createStylesHook } from '../theme';
import { TABS } from './routeNames';

const ICONS_BY_TAB = {
  [TABS.markets]: ChartNoAxesColumn,
  [TABS.trade]: ArrowLeftRight,
  [TABS.futures]: ChartCandlestick,
  [TABS.orders]: ReceiptText,
  [TABS.wallet]: Wallet,
};

export function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);

  function handlePress(route) {
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name, route.params);
  }

  if (isKeyboardVisible) {
    return null;
  }
  return (
    <View role="tablist" testID="tab-bar" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'text' : 'textMuted';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            style={styles.tab}
            onPress={() => handlePress(route)}
          >
            <Icon icon={ICONS_BY_TAB[route.name]} size={22} color={color} />
            <AppText
              variant="micro"
              weight={isSelected ? 'semibold' : 'medium'}
              color={color}
              numberOfLines={1}
            >
              {t(`tabs.${route.name}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
  tab: { flex: 1, alignItems: 'center', gap: 4, paddingTop: 8, paddingBottom: 4 },
}));
