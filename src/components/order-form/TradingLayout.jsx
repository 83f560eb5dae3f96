import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useDispatch } from 'react-redux';
import { api } from '../../api';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { GUTTER, HEIGHTS } from '../../theme';
import { Button } from '../Button';
import { Callout } from '../Callout';
import { PriceChart } from '../charts/PriceChart';
import { MarketHeader } from '../market/MarketHeader';
import { OrderBook } from '../order-book/OrderBook';
import { ScrollBody } from '../ScrollBody';

const REFRESHED_TAGS = ['Balances', 'Orders', 'Positions', 'Markets'];

function KeyboardBar({ submitButton }) {
  const { t } = useTranslation();
  return (
    <View style={styles.keyboardBar}>
      <View style={styles.book}>
        <Button
          size="medium"
          variant="secondary"
          label={t('common.done')}
          onPress={Keyboard.dismiss}
        />
      </View>
      <View style={styles.form}>{submitButton}</View>
    </View>
  );
}

/**
 * The page of one market: header, chart, the book beside the order form (`children`, `summary` and
 * `submitButton`), and `activity` below. While the keyboard is open, the button sits on top of it.
 */
export function TradingLayout({
  market,
  chartHeight,
  levelCount,
  subheader,
  summary,
  submitButton,
  activity,
  onSelectLevel,
  children,
}) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  // On a narrow screen, stacked rows can make the book twice as tall as the form.
  const isAlignedWithBook = !useIsNarrowScreen();
  const refreshControl = usePullToRefresh(() => {
    dispatch(api.util.invalidateTags(REFRESHED_TAGS));
    return Promise.all(dispatch(api.util.getRunningQueriesThunk()));
  });

  return (
    <>
      <MarketHeader market={market} />
      <ScrollBody
        isTab
        contentStyle={styles.content}
        refreshControl={refreshControl}
        showsVerticalScrollIndicator={false}
        footer={isKeyboardVisible && <KeyboardBar submitButton={submitButton} />}
      >
        {subheader}
        {market.status === 'halted' && (
          <Callout message={t('trade.halted.description')} style={styles.callout} />
        )}
        <PriceChart market={market} height={chartHeight} />
        <View style={styles.columns}>
          <OrderBook
            market={market}
            levelCount={levelCount}
            onSelectLevel={onSelectLevel}
            style={styles.book}
          />
          <View style={styles.form}>
            {children}
            <View style={[styles.summary, isAlignedWithBook && styles.bottomAligned]}>
              {summary}
            </View>
            <View style={styles.submitSlot}>{!isKeyboardVisible && submitButton}</View>
          </View>
        </View>
        {activity}
      </ScrollBody>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0, paddingHorizontal: 0, paddingTop: 0 },
  callout: { marginHorizontal: GUTTER, marginVertical: 8 },
  columns: { flexDirection: 'row', gap: 12, paddingHorizontal: GUTTER, paddingVertical: 4 },
  keyboardBar: { flexDirection: 'row', gap: 12 },
  book: { flex: 2 },
  form: { flex: 3, gap: 8 },
  summary: { gap: 4 },
  bottomAligned: { flexGrow: 1, justifyContent: 'flex-end' },
  submitSlot: { minHeight: HEIGHTS.compactControl },
});
