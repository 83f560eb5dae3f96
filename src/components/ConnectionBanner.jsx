import LoaderCircle from 'lucide-react-native/icons/loader-circle';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useFormatters } from '../hooks/useFormatters';
import { selectIsOffline, selectIsReconnecting } from '../store/connectionSlice';
import { selectMarketDataUpdatedAtMs } from '../store/marketDataSlice';
import { GUTTER, TONES, useTheme } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

function Banner({ tone, icon, message }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatRecentTime } = useFormatters();
  const updatedAtMs = useSelector(selectMarketDataUpdatedAtMs);
  return (
    <View
      role="status"
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[tone.background] }]}
    >
      <Icon icon={icon} size={16} color={tone.foreground} />
      <AppText variant="footnote" weight="semibold" style={styles.message}>
        {message}
      </AppText>
      {updatedAtMs !== null && (
        <AppText variant="caption" color="textMuted">
          {t('connection.lastUpdated', { time: formatRecentTime(updatedAtMs) })}
        </AppText>
      )}
    </View>
  );
}

export function ConnectionBanner() {
  const { t } = useTranslation();
  const isOffline = useSelector(selectIsOffline);
  const isReconnecting = useSelector(selectIsReconnecting);
  if (isOffline) {
    return <Banner tone={TONES.sell} icon={WifiOff} message={t('connection.offline')} />;
  }
  return isReconnecting ? (
    <Banner tone={TONES.accent} icon={LoaderCircle} message={t('connection.reconnecting')} />
  ) : null;
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 9,
  },
  message: { flexGrow: 1 },
});
