import Hourglass from 'lucide-react-native/icons/hourglass';
import TimerOff from 'lucide-react-native/icons/timer-off';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { AppText, Card, DetailRow, Divider, IconCircle } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { CountdownRing } from './CountdownRing';
import { RateRows } from './RateRows';

function StatusIndicator({ status, remainingSeconds }) {
  if (status === 'expired') {
    return <IconCircle icon={TimerOff} size={40} tone="sell" />;
  }
  if (status === 'submitted') {
    return <IconCircle icon={Hourglass} size={40} />;
  }
  return <CountdownRing remainingSeconds={remainingSeconds} />;
}

/** @param {string} props.status The status of `useQuoteFlow`. */
export function QuoteCard({ quote, status, remainingSeconds }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const title = t(`convert.quoteTitle.${status}`);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <Card isOutlined>
      <View style={styles.header}>
        <StatusIndicator key={quote.id} status={status} remainingSeconds={remainingSeconds} />
        <View style={styles.texts}>
          <AppText
            variant="label"
            color={status === 'expired' || status === 'requoted' ? 'sell' : 'text'}
          >
            {title}
          </AppText>
          <AppText variant="caption" color="textMuted" isNumeric>
            {t(`convert.quoteHint.${status}`, { seconds: remainingSeconds })}
          </AppText>
        </View>
      </View>
      <Divider style={styles.divider} />
      <RateRows quote={quote} />
      <DetailRow
        label={t('convert.youReceive')}
        value={formatAmount(quote.toAmount, quote.toAsset)}
        valueWeight="bold"
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1, gap: 2 },
  divider: { marginVertical: 2 },
});
