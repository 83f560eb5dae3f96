import { Decimal } from '@daric/trading-rules/decimal';
import { QUOTE_ASSET } from '@daric/trading-rules/notional';
import { getSpotSymbol } from '@daric/trading-rules/valuation';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getErrorCode, getErrorMessage } from '../../api';
import { Callout, ErrorText, TextButton } from '../../components';
import { useMarket } from '../../hooks/useCatalog';
import { useFormatters } from '../../hooks/useFormatters';
import { useOpenMarket } from '../../hooks/useOpenMarket';

// The exact limit moves with the price, so it could be refused by the time the trader taps it.
const LIMIT_SIGNIFICANT_DIGITS = 3;

function LimitCallout({ maxFromAmount, pair: { fromAsset, toAsset }, onUseAmount }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const openMarket = useOpenMarket();
  const isBuy = fromAsset === QUOTE_ASSET;
  const market = useMarket(getSpotSymbol(isBuy ? toAsset : fromAsset));
  const offeredAmount = Decimal(maxFromAmount).prec(LIMIT_SIGNIFICANT_DIGITS, Decimal.roundDown);
  const hasCapacity = offeredAmount.gt(0);
  return (
    <Callout
      message={
        hasCapacity
          ? t('convert.limit.message', { amount: formatAmount(offeredAmount, fromAsset) })
          : t('apiErrors.convert_limit_exceeded')
      }
    >
      <View style={styles.actions}>
        {hasCapacity && (
          <TextButton
            label={t('convert.limit.useMax')}
            onPress={() => onUseAmount(offeredAmount.toString())}
          />
        )}
        {market && (
          <TextButton
            label={t('convert.limit.openTrade')}
            onPress={() => openMarket(market, { side: isBuy ? 'buy' : 'sell' })}
          />
        )}
      </View>
    </Callout>
  );
}

/** Explains why the server gave no quote. */
export function QuoteError({ error, ...limitProps }) {
  const { t } = useTranslation();
  return getErrorCode(error) === 'convert_limit_exceeded' ? (
    <LimitCallout maxFromAmount={error.data.maxFromAmount} {...limitProps} />
  ) : (
    <ErrorText message={getErrorMessage(t, error)} />
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 24, rowGap: 12 },
});
