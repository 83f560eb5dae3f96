import { act, fireEventAsync, screen, within } from '@testing-library/react-native';
import { Keyboard, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { advanceSlider, enterText, pressControl } from '../../../test/formActions';
import { createMarket } from '../../../test/marketFixtures';
import {
  AMOUNT,
  confirmBuy,
  PRICE,
  renderTrade,
  selectOrderOption,
  SLIDER,
  TOTAL,
} from '../../../test/spotFormActions';
import { PriceChart } from '../../components/charts/PriceChart';
import { OrderBook } from '../../components/order-book/OrderBook';

describe('order form', () => {
  it('sizes 100 USDT at 64000.5 to qty 0.00156 and total 99.84078 at 100%', async () => {
    await renderTrade();
    await enterText(PRICE, '64000.5');
    await advanceSlider(SLIDER, 4);

    expect(screen.getByLabelText(AMOUNT)).toHaveDisplayValue('0.00156');
    expect(screen.getByLabelText(TOTAL)).toHaveDisplayValue('99.84078');
    expect(screen.getByRole('button', { name: 'Buy BTC' })).toBeEnabled();
  });

  it('derives the amount from a total with a decimal comma', async () => {
    await renderTrade();
    await enterText(TOTAL, '6,40');

    expect(screen.getByLabelText(AMOUNT)).toHaveDisplayValue('0.0001');
  });

  it('disables submit for a pasted price with an ambiguous separator', async () => {
    await renderTrade();
    await enterText(AMOUNT, '0.001');
    await enterText(PRICE, '61,234');

    expect(screen.getByText(/separator is ambiguous/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Buy BTC' })).toBeDisabled();
  });

  it('shows and sends the price rounded to the tick and the qty rounded to the step', async () => {
    const { fakeApi } = await renderTrade();
    await enterText(PRICE, '60000.57');
    await enterText(AMOUNT, '0.001239');

    expect(screen.getByText('Rounded to 60,000.5')).toBeOnTheScreen();
    expect(screen.getByText('Rounded to 0.00123')).toBeOnTheScreen();
    expect(await confirmBuy(fakeApi)).toMatchObject({ price: '60000.5', qty: '0.00123' });
  });

  it.each([
    ['maker', '60000', '0.0000008 BTC'],
    ['taker', '64010', '0.000001 BTC'],
  ])('estimates the %s fee for a limit buy at %s', async (_role, price, expectedFee) => {
    await renderTrade();
    await enterText(PRICE, price);
    await enterText(AMOUNT, '0.001');

    expect(screen.getByText(expectedFee)).toBeOnTheScreen();
  });

  it('refuses a sell below the minimum notional and links to Convert', async () => {
    const { navigationRef } = await renderTrade({
      balances: { BTC: '0.0001' },
      params: { side: 'sell' },
    });
    await enterText(PRICE, '45000');
    await enterText(AMOUNT, '0.0001');

    expect(screen.getByText('The smallest order is 5 USDT')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Sell BTC' })).toBeDisabled();
    await pressControl('Use Convert instead');
    expect(navigationRef.getCurrentRoute().params.params).toEqual({
      mode: 'convert',
      fromAsset: 'BTC',
      toAsset: 'USDT',
    });
  });

  it('refuses a total above the available balance', async () => {
    await renderTrade();
    await enterText(TOTAL, '150');

    expect(await screen.findByText("You don't have enough USDT")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Buy BTC' })).toBeDisabled();
  });

  it('refuses a post-only price that would match', async () => {
    await renderTrade();
    await selectOrderOption('Post-only');
    await enterText(PRICE, '64000.5');

    expect(screen.getByText(/would fill at once/)).toBeOnTheScreen();
  });

  it('turns a market order into a limit order at a pressed book level', async () => {
    await renderTrade();
    await selectOrderOption('Market');
    await pressControl(/63,980\.0/);

    expect(screen.getByLabelText(PRICE)).toHaveDisplayValue('63980');
  });

  it('disables submit while offline', async () => {
    const { services } = await renderTrade();
    await enterText(AMOUNT, '0.001');
    await act(async () => services.network.setHasNetwork(false));

    expect(screen.getByRole('button', { name: 'You are offline' })).toBeDisabled();
  });

  it('disables submit in a halted market', async () => {
    await renderTrade({ markets: [createMarket({ status: 'halted' })] });

    expect(screen.getByRole('button', { name: 'Trading is paused' })).toBeDisabled();
  });

  it('keeps the entered order across a visit to Convert', async () => {
    await renderTrade();
    await enterText(AMOUNT, '0.001');
    await pressControl('Convert', 'tab');
    await screen.findByRole('button', { name: 'Get quote' });
    await pressControl('Spot', 'tab');

    expect(await screen.findByLabelText(AMOUNT)).toHaveDisplayValue('0.001');
  });

  it('shrinks a price that is wider than its field', async () => {
    await renderTrade();
    await enterText(PRICE, '0.00000012345');
    await fireEventAsync(screen.getByLabelText(PRICE), 'layout', {
      nativeEvent: { layout: { width: 96 } },
    });

    const { fontSize } = StyleSheet.flatten(screen.getByLabelText(PRICE).props.style);
    expect(fontSize).toBeLessThan(12);
  });

  it('re-renders neither book nor chart while typing', async () => {
    // A memo component keeps its render function in `type`.
    const renderSpies = [jest.spyOn(OrderBook, 'type'), jest.spyOn(PriceChart, 'type')];
    const getRenderCounts = () => renderSpies.map((spy) => spy.mock.calls.length);
    await renderTrade();
    await screen.findByText('No open orders');
    const initialRenderCounts = getRenderCounts();

    await enterText(PRICE, '63000');
    await enterText(AMOUNT, '0.001');

    expect(initialRenderCounts).not.toContain(0);
    expect(getRenderCounts()).toEqual(initialRenderCounts);
  });
});

describe('with the keyboard open', () => {
  const mockKeyboardState = (state) =>
    useKeyboardState.mockImplementation((select) => select(state));
  beforeEach(() => {
    mockKeyboardState({ isVisible: true, height: 300 });
  });
  afterEach(() => {
    mockKeyboardState({ isVisible: false, height: 0 });
  });

  it('has its only submit button directly above the keyboard', async () => {
    await renderTrade();
    const submitButton = await screen.findByRole('button', { name: 'Buy BTC' });
    const stickyView = screen.root.find(({ props }) => props.offset?.opened === 0);

    expect(within(stickyView).getByRole('button', { name: 'Buy BTC' })).toBe(submitButton);
  });

  it('closes the keyboard on Done', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();
    await renderTrade();
    await pressControl('Done');

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });
});
