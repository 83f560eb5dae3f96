import { Screen } from '../../components';
import { SelectedMarketContent } from '../../components/order-form/SelectedMarketContent';
import { FuturesPanel } from './FuturesPanel';

export function FuturesScreen() {
  return (
    <Screen isTab>
      <SelectedMarketContent kind="futures">
        {(market) => <FuturesPanel key={market.symbol} market={market} />}
      </SelectedMarketContent>
    </Screen>
  );
}
