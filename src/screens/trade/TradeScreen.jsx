import { useNavigation, useRoute } from '@react-navigation/native';
import { Activity } from 'react';
import { Screen } from '../../components';
import { SelectedMarketContent } from '../../components/order-form/SelectedMarketContent';
import { ConvertPanel } from '../convert/ConvertPanel';
import { ModeSwitch } from './ModeSwitch';
import { SpotPanel } from './SpotPanel';

export function TradeScreen() {
  const navigation = useNavigation();
  const { mode = 'spot', fromAsset, toAsset } = useRoute().params ?? {};
  return (
    <Screen isTab>
      <ModeSwitch mode={mode} onChange={(nextMode) => navigation.setParams({ mode: nextMode })} />
      {/* A hidden Activity keeps the entered order and ends its subscriptions. */}
      <Activity mode={mode === 'spot' ? 'visible' : 'hidden'}>
        <SelectedMarketContent kind="spot">
          {(market) => <SpotPanel key={market.symbol} market={market} />}
        </SelectedMarketContent>
      </Activity>
      {mode === 'convert' && <ConvertPanel fromAsset={fromAsset} toAsset={toAsset} />}
    </Screen>
  );
}
