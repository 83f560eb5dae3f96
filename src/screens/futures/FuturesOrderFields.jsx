import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Checkbox, SelectField } from '../../components';
import { OrderPriceFields } from '../../components/order-form/OrderPriceFields';
import { OrderTypeField } from '../../components/order-form/OrderTypeField';
import { SideSwitch } from '../../components/order-form/SideSwitch';
import { ExitPriceFields } from './ExitPriceFields';
import { QtyFields } from './QtyFields';
import { EMPTY_EXIT_PRICES } from './useFuturesOrderForm';

/** @param {object} props.form The result of `useFuturesOrderForm`. */
export function FuturesOrderFields({ market, form, onPressLeverage }) {
  const { t } = useTranslation();
  const { draft, actions, plan, exitPrices, setExitPrices } = form;
  return (
    <>
      <SideSwitch
        label={t('trade.form.side')}
        labelsBySide={{ buy: t('orders.action.open_long'), sell: t('orders.action.open_short') }}
        side={draft.side}
        onChange={actions.setSide}
      />
      <View style={styles.selectors}>
        <OrderTypeField
          orderType={draft.orderType}
          timeInForce={draft.timeInForce}
          style={styles.selector}
          onChange={actions.updateDraft}
        />
        <SelectField
          isCompact
          label={t('futures.leverage.title')}
          value={`${form.leverage}x`}
          style={styles.selector}
          onPress={onPressLeverage}
        />
      </View>
      <OrderPriceFields
        market={market}
        draft={draft}
        pricing={plan.pricing}
        onChange={actions.updateDraft}
      />
      <QtyFields
        market={market}
        size={draft.size}
        plan={plan}
        actions={actions}
        sliderLabel={t('futures.form.percentOfMax')}
      />
      <Checkbox
        variant="caption"
        label={t('futures.exit.title')}
        isChecked={exitPrices !== null}
        onChange={(isChecked) => setExitPrices(isChecked ? EMPTY_EXIT_PRICES : null)}
      />
      {exitPrices && (
        <ExitPriceFields
          market={market}
          side={form.positionSide}
          entryPrice={plan.entryPrice}
          position={plan.estimate?.position}
          liqPrice={plan.estimate?.liqPrice}
          exitPrices={exitPrices}
          onChange={setExitPrices}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  selectors: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  selector: { flexGrow: 1, flexShrink: 1 },
});
