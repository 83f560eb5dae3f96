import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Icon } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useTicker } from '../../../hooks/useMarketData';
import { useOpenMarket } from '../../../hooks/useOpenMarket';
import { formatPairName } from '../../../utils/formatPairName';
import { getSignColor } from '../../../utils/numberFormatters';

/** The live price of a spot market; opens it in Trade. */
export function MarketLink({ market }) {
  const { t } = useTranslation();
  const { formatPrice, formatPercent } = useFormatters();
  const ticker = useTicker(market.symbol);
  const openMarket = useOpenMarket();
  return (
    <Card isOutlined style={styles.card} onPress={() => openMarket(market)}>
      <AppText weight="semibold" style={styles.title}>
        {t('wallet.asset.trade', { pair: formatPairName(market.symbol) })}
      </AppText>
      <View style={styles.price}>
        <AppText weight="semibold" isNumeric>
          {formatPrice(ticker?.lastPrice, market)}
        </AppText>
        <AppText variant="caption" color={getSignColor(ticker?.changePct)} isNumeric>
          {formatPercent(ticker?.changePct)}
        </AppText>
      </View>
      <Icon icon={ChevronRight} size={18} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: 10 },
  title: { flex: 1 },
  price: { alignItems: 'flex-end' },
});
