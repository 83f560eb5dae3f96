import { roundHalfUp } from '@daric/trading-rules/decimal';
import { QUOTE_ASSET } from '@daric/trading-rules/notional';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, IconButton, Skeleton, SkeletonBlock } from '../../components';
import { useBalanceFormatters } from '../../hooks/useBalanceFormatters';
import { useFormatters } from '../../hooks/useFormatters';
import { usePreference } from '../../hooks/usePreference';
import { getSignColor } from '../../utils/numberFormatters';
import { usePortfolioValue } from './usePortfolioValue';
import { ChartFallback, ValueChart } from './ValueChart';

const VALUE_DECIMALS = 2;
const SIGNED_VALUE = { decimals: VALUE_DECIMALS, isSigned: true };

function HideBalancesButton() {
  const { t } = useTranslation();
  const [areBalancesHidden, setAreBalancesHidden] = usePreference('areBalancesHidden');
  return (
    <IconButton
      icon={areBalancesHidden ? EyeOff : Eye}
      size={16}
      color="textMuted"
      label={areBalancesHidden ? t('wallet.showBalances') : t('wallet.hideBalances')}
      style={styles.hideButton}
      onPress={() => setAreBalancesHidden(!areBalancesHidden)}
    />
  );
}

function TotalValue({ value }) {
  const { formatQty } = useBalanceFormatters();
  return (
    <View accessible style={styles.baselineRow}>
      <AppText testID="total-value" variant="display" isNumeric>
        {formatQty(value, QUOTE_ASSET, { decimals: VALUE_DECIMALS })}
      </AppText>
      <AppText weight="medium" color="textMuted">
        {QUOTE_ASSET}
      </AppText>
    </View>
  );
}

function TodayChange({ change }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { formatQty } = useBalanceFormatters();
  const amount = roundHalfUp(change.amount, VALUE_DECIMALS);
  return (
    <View style={styles.baselineRow}>
      <AppText variant="footnote" weight="semibold" color={getSignColor(amount)} isNumeric>
        {formatQty(amount, QUOTE_ASSET, SIGNED_VALUE)}
        {change.percent !== null && ` (${formatPercent(change.percent)})`}
      </AppText>
      <AppText variant="footnote" weight="medium" color="textMuted">
        {t('wallet.today')}
      </AppText>
    </View>
  );
}

function ValuationNotes({ valuation: { hasPositions, unrealisedPnl, unpricedAssets } }) {
  const { t } = useTranslation();
  const { formatAmount } = useBalanceFormatters();
  return (
    <>
      {hasPositions && (
        <AppText variant="caption" color="textMuted" isNumeric>
          {t('wallet.includesPnl', {
            amount: formatAmount(unrealisedPnl, QUOTE_ASSET, SIGNED_VALUE),
          })}
        </AppText>
      )}
      {unpricedAssets.length > 0 && (
        <AppText variant="caption" color="textMuted">
          {t('wallet.unpricedAssets', { assets: unpricedAssets.join(', ') })}
        </AppText>
      )}
    </>
  );
}

/** The live total value and, with `hasDetails`, today's change and the value chart. */
export function PortfolioSummary({ hasDetails }) {
  const { t } = useTranslation();
  const { valuation, query } = usePortfolioValue();
  return (
    <View style={styles.summary}>
      <View style={styles.labelRow}>
        <AppText variant="footnote" color="textMuted">
          {t('wallet.totalValue')}
        </AppText>
        <HideBalancesButton />
      </View>
      {query.isLoading ? (
        <Skeleton>
          <SkeletonBlock width={190} height={40} />
        </Skeleton>
      ) : (
        <TotalValue value={valuation?.totalValue} />
      )}
      {hasDetails && !query.data && <ChartFallback query={query} />}
      {hasDetails && valuation && (
        <>
          <TodayChange change={valuation.change} />
          <ValuationNotes valuation={valuation} />
          <ValueChart liveValue={valuation.totalValue.toString()} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 3 },
  labelRow: { zIndex: 1, flexDirection: 'row', alignItems: 'center' },
  baselineRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 4 },
  hideButton: { marginVertical: -13, marginLeft: -6 },
});
