import { memo } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components';
import { useCountdown } from '../../hooks/useCountdown';
import { useTickerField } from '../../hooks/useMarketData';
import { useMarketFormatters } from '../../hooks/useMarketFormatters';
import { GUTTER } from '../../theme';
import { UNKNOWN_VALUE } from '../../utils/numberFormatters';

/** Formats less than a day as HH:MM:SS. */
const formatDuration = (seconds) => new Date(seconds * 1000).toISOString().slice(11, 19);

export const FundingBar = memo(function FundingBar({ symbol }) {
  const { t } = useTranslation();
  const { formatRate } = useMarketFormatters(symbol);
  const fundingRate = useTickerField(symbol, 'fundingRate');
  const nextFundingAt = useTickerField(symbol, 'nextFundingAt');
  const remainingSeconds = useCountdown(nextFundingAt ? Date.parse(nextFundingAt) : 0);
  const countdown = nextFundingAt ? formatDuration(remainingSeconds) : UNKNOWN_VALUE;
  return (
    <View style={styles.bar}>
      <AppText variant="micro" color="textMuted">
        {t('futures.isolatedMargin')}
      </AppText>
      <AppText variant="micro" color="textMuted" isNumeric>
        <Trans
          t={t}
          i18nKey="futures.funding"
          values={{ rate: formatRate(fundingRate, { decimals: 4 }), countdown }}
          components={{ rate: <AppText variant="micro" weight="semibold" isNumeric /> }}
        />
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 8,
    paddingHorizontal: GUTTER,
  },
});
