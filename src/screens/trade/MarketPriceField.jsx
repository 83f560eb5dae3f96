import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { createStylesHook, HEIGHTS, RADII } from '../../theme';

/** The read-only best price that a market order shows instead of a price field. */
export function MarketPriceField({ market, price }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatPrice } = useFormatters();
  return (
    <View accessible style={styles.frame}>
      <AppText variant="micro" color="textMuted" align="center">
        {t('trade.form.bestPrice', { asset: market.quote })}
      </AppText>
      <AppText weight="semibold" color="textMuted" isNumeric>
        {formatPrice(price, market)}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: HEIGHTS.compactControl,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
