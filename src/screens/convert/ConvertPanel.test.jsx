import { useRoute } from '@react-navigation/native';
import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { createProblemResponse } from '../../../dev/fakes/createFakeApi';
import { createList, createMarketState, MARKET_ROUTES } from '../../../test/marketFixtures';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { ROUTES } from '../../navigation/routeNames';
import { networkChanged } from '../../store/connectionSlice';
import { ConvertPanel } from './ConvertPanel';

const SERVER_TIME_MS = Date.parse('2026-03-31T09:41:00Z');
const LOST_REPLY_ROUTES = {
  'POST /convert/execute': createProblemResponse(503, 'service_unavailable'),
};

beforeEach(() => jest.useFakeTimers({ now: SERVER_TIME_MS }));
afterEach(() => jest.useRealTimers());

function ConvertRoute() {
  return <ConvertPanel {...useRoute().params} />;
}

function renderPanel({ pair = { fromAsset: 'USDT', toAsset: 'XRP' }, routes, ...options } = {}) {
  let quoteCount = 0;
  function createQuote({ body }) {
    quoteCount += 1;
    return {
      ...body,
      id: `quote-${quoteCount}`,
      toAmount: String(17 - quoteCount),
      rate: '1.6',
      marketRate: '1.6',
      expiresAt: new Date(SERVER_TIME_MS + 10_000).toISOString(),
      expiresInMs: 10_000,
    };
  }
  return renderWithProviders(<ConvertRoute />, {
    params: pair,
    preloadedState: createMarketState(),
    routes: {
      ...MARKET_ROUTES,
      'GET /account': { id: 'trader', kycStatus: 'verified', frozenAt: null, language: 'en' },
      'GET /balances': createList([
        { asset: 'BTC', available: '0.00077922', locked: '0' },
        { asset: 'USDT', available: '100', locked: '0' },
      ]),
      'GET /conversions': createList([]),
      'POST /convert/quote': createQuote,
      'POST /convert/execute': ({ body }) => ({ id: body.quoteId }),
      ...routes,
    },
    ...options,
  });
}

const pressButton = async (name) =>
  fireEventAsync.press(await screen.findByRole('button', { name }));

const advanceTimers = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function enterAmount(text) {
  await screen.findByText('Available 100.00');
  fireEvent.changeText(screen.getByLabelText('Amount to convert'), text);
}

async function requestQuote() {
  await enterAmount('10');
  await pressButton('Get quote');
  await screen.findByRole('button', { name: 'Confirm', disabled: false });
}

/** Moves the clock without running timers, as time in the background does. */
async function returnFromBackground(durationMs) {
  jest.setSystemTime(Date.now() + durationMs);
  await advanceTimers(250);
}

test('Confirm executes the quote and opens the result', async () => {
  const { navigationRef } = await renderPanel();
  await requestQuote();
  await pressButton('Confirm');
  await advanceTimers(100);
  expect(navigationRef.getCurrentRoute().params).toEqual({ quoteId: 'quote-1', isResult: true });
});

test('a double tap on "Get quote" does not confirm the quote', async () => {
  const { fakeApi } = await renderPanel();
  await enterAmount('10');
  await pressButton('Get quote');
  await pressButton('Confirm');
  await advanceTimers(100);
  expect(fakeApi.listBodies('POST /convert/execute')).toEqual([]);
});

test('Max quotes exactly the available amount', async () => {
  const { fakeApi } = await renderPanel({ pair: { fromAsset: 'BTC' } });
  await screen.findByText('Available 0.00077922');
  await pressButton('Max');
  await pressButton('Get quote');
  await screen.findByText('Your rate is locked');
  expect(fakeApi.listBodies('POST /convert/quote')).toEqual([
    { fromAsset: 'BTC', toAsset: 'USDT', fromAmount: '0.00077922' },
  ]);
});

test("the countdown starts at 10 when the device's clock is 3 minutes fast", async () => {
  jest.setSystemTime(SERVER_TIME_MS + 3 * 60_000);
  await renderPanel();
  await requestQuote();
  expect(screen.getByText('A new quote follows in 10 s')).toBeOnTheScreen();
});

test('after 30 s in the background the quote is expired and a new one is offered', async () => {
  await renderPanel();
  await requestQuote();
  await returnFromBackground(30_000);
  expect(await screen.findByRole('button', { name: 'Accept new quote' })).toBeOnTheScreen();
  expect(screen.getByText('Quote expired')).toBeOnTheScreen();
  expect(screen.getByText('15 XRP')).toBeOnTheScreen();
});

test('Confirm executes a new quote only after it is accepted', async () => {
  const { fakeApi } = await renderPanel();
  await requestQuote();
  await returnFromBackground(11_000);
  await screen.findByRole('button', { name: 'Accept new quote' });
  await pressButton('Confirm');
  await advanceTimers(100);
  expect(fakeApi.listBodies('POST /convert/execute')).toEqual([]);

  await pressButton('Accept new quote');
  await pressButton('Confirm');
  await advanceTimers(100);
  expect(fakeApi.listBodies('POST /convert/execute')).toEqual([{ quoteId: 'quote-2' }]);
});

test('Confirm stays in place while an expired quote has no replacement yet', async () => {
  const { store } = await renderPanel();
  await requestQuote();
  await act(async () => store.dispatch(networkChanged(false)));
  await returnFromBackground(11_000);
  expect(await screen.findByText('This rate no longer applies')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Confirm' })).toBeOnTheScreen();
});

test('a quote that the server refuses as expired is replaced', async () => {
  await renderPanel({
    routes: { 'POST /convert/execute': createProblemResponse(422, 'quote_expired') },
  });
  await requestQuote();
  await pressButton('Confirm');
  await advanceTimers(500);
  expect(screen.getByText('Quote expired')).toBeOnTheScreen();
  expect(await screen.findByText('15 XRP')).toBeOnTheScreen();
});

test('an unfocused screen requests no new quote', async () => {
  const { fakeApi, navigationRef } = await renderPanel();
  await requestQuote();
  act(() => navigationRef.navigate(ROUTES.profile));
  await returnFromBackground(11_000);
  await advanceTimers(500);
  expect(screen.getByText('Quote expired')).toBeOnTheScreen();
  expect(fakeApi.listRequests('POST /convert/quote')).toHaveLength(1);
});

test('after a lost reply, Retry repeats the same quote even past its deadline', async () => {
  const { fakeApi } = await renderPanel({ routes: LOST_REPLY_ROUTES });
  await requestQuote();
  await pressButton('Confirm');
  await screen.findByRole('button', { name: 'Retry' });
  await returnFromBackground(30_000);
  await pressButton('Retry');
  await advanceTimers(100);
  expect(fakeApi.listBodies('POST /convert/execute')).toEqual([
    { quoteId: 'quote-1' },
    { quoteId: 'quote-1' },
  ]);
  expect(fakeApi.listRequests('POST /convert/quote')).toHaveLength(1);
});

test('the form cannot be edited while the outcome of a conversion is unknown', async () => {
  await renderPanel({ routes: LOST_REPLY_ROUTES });
  await requestQuote();
  await pressButton('Confirm');
  await screen.findByRole('button', { name: 'Retry' });
  expect(screen.getByLabelText('Amount to convert')).toHaveProp('readOnly', true);
  expect(screen.getByRole('button', { name: 'Swap From and To' })).toBeDisabled();
});

test('a balance that the submitted conversion spent is not reported as too low', async () => {
  const { fakeApi } = await renderPanel({ routes: LOST_REPLY_ROUTES });
  await requestQuote();
  fakeApi.routes['GET /balances'] = createList([{ asset: 'XRP', available: '16', locked: '0' }]);
  await pressButton('Confirm');
  await screen.findByText('Available 16');
  expect(screen.queryByText("You don't have enough USDT.")).toBeNull();
});

test('a rate-limited execution keeps its quote for Retry', async () => {
  const { fakeApi } = await renderPanel({
    routes: { 'POST /convert/execute': createProblemResponse(429, 'rate_limited') },
  });
  await requestQuote();
  await pressButton('Confirm');
  await screen.findByRole('button', { name: 'Retry' });
  await returnFromBackground(30_000);
  expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
  expect(fakeApi.listRequests('POST /convert/quote')).toHaveLength(1);
});

test('the amount to receive is estimated from the last price before there is a quote', async () => {
  await renderPanel({ pair: { fromAsset: 'USDT', toAsset: 'BTC' } });
  await enterAmount('32');
  expect(await screen.findByText('≈ 0.0005')).toBeOnTheScreen();
});

test('editing the amount discards the quote', async () => {
  await renderPanel();
  await requestQuote();
  await enterAmount('20');
  expect(screen.queryByRole('button', { name: 'Confirm' })).toBeNull();
  expect(await screen.findByRole('button', { name: 'Get quote' })).toBeEnabled();
});

test('picking the other side’s asset flips the pair', async () => {
  await renderPanel();
  await pressButton('To: XRP');
  await pressButton(/Tether/);
  expect(await screen.findByRole('button', { name: 'From: XRP' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'To: USDT' })).toBeOnTheScreen();
});

test.each([
  ['100.01', "You don't have enough USDT."],
  ['1.123456789', 'Too many decimal places. The limit for USDT is 8.'],
])('the amount %s is refused at its field', async (text, expectedError) => {
  await renderPanel();
  await enterAmount(text);
  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Get quote' })).toBeDisabled();
});

test('an amount above the limit offers the largest amount that works', async () => {
  const { fakeApi } = await renderPanel({
    routes: {
      'POST /convert/quote': createProblemResponse(422, 'convert_limit_exceeded', {
        maxFromAmount: '62.51873',
      }),
    },
  });
  await enterAmount('100');
  await pressButton('Get quote');
  expect(await screen.findByRole('button', { name: 'Go to Trade' })).toBeOnTheScreen();
  await pressButton('Use this amount');
  await advanceTimers(100);
  expect(fakeApi.listBodies('POST /convert/quote').at(-1).fromAmount).toBe('62.5');
});

test('the button is disabled while offline', async () => {
  const { store } = await renderPanel();
  await requestQuote();
  await act(async () => store.dispatch(networkChanged(false)));
  expect(screen.getByRole('button', { name: 'You are offline' })).toBeDisabled();
});
