import { roundHalfUp } from '@daric/trading-rules/decimal';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, ProgressBar, Touchable } from '../../components';
import { CoinIcon } from '../../components/CoinIcon';
import { StatRow } from '../../components/StatRow';
import { useMarket } from '../../hooks/useCatalog';
import { useFormatters } from '../../hooks/useFormatters';
import { useTickerField } from '../../hooks/useMarketData';
import { useMarketFormatters } from '../../hooks/useMarketFormatters';
import { useMoneyActionGate } from '../../hooks/useMoneyActionGate';
import { ROUTES } from '../../navigation/routeNames';
import { getSignColor } from '../../utils/numberFormatters';
import { useRecordStyles } from '../orders/RecordRow';
import { getMarginRatioColor, measurePosition } from './measurePosition';
import { PositionBadge } from './PositionBadge';
import { PositionPrices } from './PositionPrices';

function RiskLine({ position, marginRatio, liquidationDistance }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { formatRate } = useMarketFormatters(position.symbol);
  const { tp, sl, trailingStopPrice } = position;
  const parts = [
    t('futures.position.liquidationDistance', { percent: formatRate(liquidationDistance) }),
    tp && t('futures.position.tp', { price: formatNumber(tp) }),
    sl && t('futures.position.sl', { price: formatNumber(sl) }),
    trailingStopPrice &&
      t('futures.position.trailingStop', { price: formatNumber(trailingStopPrice) }),
  ];
  return (
    <View style={styles.line}>
      <ProgressBar
        label={t('futures.marginRatio')}
        fraction={marginRatio?.toNumber() ?? 0}
        color={getMarginRatioColor(marginRatio)}
        style={styles.ratioBar}
      />
      <AppText variant="micro" color="textMuted" isNumeric style={styles.riskText}>
        {parts.filter(Boolean).join(' · ')}
      </AppText>
    </View>
  );
}

function PositionMetrics({ position, market }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatQty } = useFormatters();
  const { base, quote, formatPnl, formatRate } = useMarketFormatters(position.symbol);
  const markPrice = useTickerField(position.symbol, 'markPrice');
  const { pnl, returnOnMargin, marginRatio, liquidationDistance } = measurePosition(
    position,
    markPrice,
    market,
  );
  return (
    <>
      <Touchable
        style={styles.figures}
        onPress={() => navigation.navigate(ROUTES.positionDetail, { positionId: position.id })}
      >
        <View style={styles.line}>
          <CoinIcon asset={base} size={20} />
          <AppText variant="label">{position.symbol}</AppText>
          <PositionBadge position={position} />
          <AppText
            variant="headline"
            weight="bold"
            color={getSignColor(pnl)}
            align="right"
            isNumeric
            style={styles.pnl}
          >
            {formatPnl(pnl)}
            <AppText variant="caption" weight="medium" color={getSignColor(pnl)} isNumeric>
              {` (${formatRate(returnOnMargin, { isSigned: true })})`}
            </AppText>
          </AppText>
        </View>
        <StatRow
          stats={[
            {
              label: t('futures.position.size', { asset: base }),
              value: formatQty(position.qty, base),
            },
            {
              label: t('futures.position.margin', { asset: quote }),
              value: formatQty(roundHalfUp(position.margin, 2), quote),
            },
            {
              label: t('futures.marginRatio'),
              value: formatRate(marginRatio),
              color: getMarginRatioColor(marginRatio),
            },
          ]}
        />
        <PositionPrices position={position} markPrice={markPrice} />
      </Touchable>
      <RiskLine
        position={position}
        marginRatio={marginRatio}
        liquidationDistance={liquidationDistance}
      />
    </>
  );
}

/** `onSelectAction` receives `{ action, position, market }`. */
export const PositionCard = memo(function PositionCard({ position, onSelectAction }) {
  const { t } = useTranslation();
  const recordStyles = useRecordStyles();
  const market = useMarket(position.symbol);
  const { guardAction } = useMoneyActionGate();
  const getButtonProps = (action) => ({
    size: 'small',
    style: styles.action,
    // During a halt the trader can still prepare for the price at which trading resumes.
    isDisabled: action === 'close' ? market?.status !== 'open' : !market,
    onPress: guardAction(() => onSelectAction({ action, position, market })),
  });
  return (
    <View style={[recordStyles.row, recordStyles.separated, styles.card]}>
      <PositionMetrics position={position} market={market} />
      <View style={styles.actions}>
        <Button
          variant="secondary"
          label={t('futures.margin.title')}
          {...getButtonProps('margin')}
        />
        <Button
          variant="secondary"
          label={t('futures.exit.title')}
          {...getButtonProps('exitPrices')}
        />
        <Button label={t('futures.close.open')} {...getButtonProps('close')} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  card: { gap: 6, paddingTop: 8 },
  figures: { gap: 5 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  pnl: { flexGrow: 1 },
  ratioBar: { flexGrow: 1, minWidth: 48 },
  riskText: { flexShrink: 1 },
  actions: { flexDirection: 'row', gap: 8 },
  action: { flex: 1, paddingHorizontal: 6 },
});
