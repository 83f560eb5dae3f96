import { isPriceWithinLimit, PRICE_PROTECTION_RATE } from '@daric/trading-rules/orders';
import Crosshair from 'lucide-react-native/icons/crosshair';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMarketFormatters } from '../../hooks/useMarketFormatters';
import { AppText } from '../AppText';
import { Callout } from '../Callout';
import { Icon } from '../Icon';

export function Note({ icon, text }) {
  return (
    <View style={styles.note}>
      <Icon icon={icon} size={16} color="textMuted" />
      <AppText variant="caption" color="textMuted" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

/** Says when an order executes, and the worst price that it accepts. */
export function OrderNotes({ market, pricing: { terms, isImmediate }, isPartial = false }) {
  const { t } = useTranslation();
  const { formatPriceWithUnit, formatRate } = useMarketFormatters(market.symbol);
  const worstPrice = terms.price ?? terms.protectionPrice;
  const isTriggerOutsideLimit =
    terms.price &&
    terms.triggerPrice &&
    !isPriceWithinLimit(terms.side, terms.triggerPrice, terms.price);
  const depthWarning =
    isImmediate && terms.timeInForce !== 'fok'
      ? t('trade.confirm.partialFill')
      : t('trade.confirm.noFill');
  return (
    <View style={styles.notes}>
      {isPartial && <Callout icon={TriangleAlert} message={depthWarning} />}
      {isTriggerOutsideLimit && (
        <Callout
          icon={TriangleAlert}
          message={t(`trade.confirm.triggerOutsideLimit.${terms.side}`)}
        />
      )}
      {terms.triggerPrice && (
        <Note
          icon={Crosshair}
          text={t(`trade.confirm.trigger.${market.kind}_${terms.triggerDirection}`, {
            price: formatPriceWithUnit(terms.triggerPrice),
          })}
        />
      )}
      {terms.price && isImmediate && <Note icon={Zap} text={t('trade.confirm.matchesNow')} />}
      {worstPrice && (
        <Note
          icon={ShieldCheck}
          text={t(`trade.confirm.worstPrice.${terms.side}`, {
            price: formatPriceWithUnit(worstPrice),
          })}
        />
      )}
      {terms.triggerPrice && terms.type === 'market' && (
        <Note
          icon={ShieldCheck}
          text={t('trade.confirm.stopProtection', {
            percent: formatRate(PRICE_PROTECTION_RATE, { decimals: 0 }),
          })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { gap: 8 },
  note: { flexDirection: 'row', gap: 8 },
  text: { flex: 1 },
});
