import { screen } from '@testing-library/react-native';
import { TradeScreen } from '../src/screens/trade/TradeScreen';
import { pressControl } from './formActions';
import { createOrder, renderForTrader } from './tradingFixtures';

export const PRICE = 'Price (USDT)';
export const AMOUNT = 'Amount (BTC)';
export const TOTAL = 'Total (USDT)';
export const SLIDER = 'Share of your available balance';

/** Renders Trade with a limit buy of BTC, and waits for its prefilled price of 64000. */
export async function renderTrade({ routes, ...options } = {}) {
  const result = await renderForTrader(<TradeScreen />, {
    routes: { 'POST /orders': createOrder(), ...routes },
    ...options,
  });
  await screen.findByDisplayValue('64000');
  return result;
}

/** Confirms the form's buy order and returns the body that was sent. */
export async function confirmBuy(fakeApi) {
  await pressControl('Buy BTC');
  await pressControl('Confirm buy');
  await screen.findByRole('button', { name: 'Done' });
  return fakeApi.listRequests('POST /orders')[0].body;
}

export async function selectOrderOption(name) {
  await pressControl(/^Order type/);
  await pressControl(name, 'radio');
}
