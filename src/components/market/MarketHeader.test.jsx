import { screen, userEvent } from '@testing-library/react-native';
import { createMarketState, MARKET_ROUTES } from '../../../test/marketFixtures';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { useSelectedMarket } from '../../hooks/useCatalog';
import { preferencesSlice } from '../../store/preferencesSlice';
import { MarketHeader } from './MarketHeader';

function FuturesHeader() {
  return <MarketHeader market={useSelectedMarket('futures').currentData} />;
}

const renderHeader = (futuresSymbol) =>
  renderWithProviders(<FuturesHeader />, {
    routes: MARKET_ROUTES,
    preloadedState: {
      ...createMarketState(),
      preferences: { ...preferencesSlice.getInitialState(), futuresSymbol },
    },
  });

test('picking a pair in the sheet selects it', async () => {
  await renderHeader('BTCUSDT');
  await userEvent.press(screen.getByLabelText('Change pair, BTCUSDT selected'));
  await userEvent.press(await screen.findByLabelText(/^ETHUSDT, price/));
  expect(screen.getByLabelText('Change pair, ETHUSDT selected')).toBeOnTheScreen();
});

test('a remembered pair that is no longer listed falls back to the first of its kind', async () => {
  await renderHeader('UNLISTEDUSDT');
  expect(screen.getByLabelText('Change pair, BTCUSDT selected')).toBeOnTheScreen();
});
