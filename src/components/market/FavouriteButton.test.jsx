import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { createList, MARKET_ROUTES } from '../../../test/marketFixtures';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { signedIn, signedOut } from '../../store/sessionSlice';
import { FavouriteButton } from './FavouriteButton';

const ADD_LABEL = 'Add BTC/USDT to favourites';
const REMOVE_LABEL = 'Remove BTC/USDT from favourites';

async function renderButton({ initialSymbols = [], addResponsePromise, ...options } = {}) {
  const serverSymbols = new Set(initialSymbols);
  const result = await renderWithProviders(<FavouriteButton symbol="BTC-USDT" />, {
    routes: {
      ...MARKET_ROUTES,
      'GET /favourites': () => createList([...serverSymbols].map((symbol) => ({ symbol }))),
      'PUT /favourites/BTC-USDT': () => {
        serverSymbols.add('BTC-USDT');
        return addResponsePromise;
      },
      'DELETE /favourites/BTC-USDT': () => {
        serverSymbols.delete('BTC-USDT');
      },
    },
    ...options,
  });
  const waitForServerSymbols = (expectedSymbols) =>
    waitFor(() => expect([...serverSymbols]).toEqual(expectedSymbols));
  return { ...result, waitForServerSymbols };
}

const pressButton = async (label) => userEvent.press(await screen.findByLabelText(label));

test('removing a favourite removes it on the server', async () => {
  const { waitForServerSymbols } = await renderButton({ initialSymbols: ['BTC-USDT'] });
  await pressButton(REMOVE_LABEL);
  await waitForServerSymbols([]);
});

test("a visitor's favourite survives a restart", async () => {
  const { services } = await renderButton({ isSignedIn: false });
  await pressButton(ADD_LABEL);
  await screen.unmountAsync();

  await renderButton({ isSignedIn: false, services: { storage: services.storage } });

  expect(screen.getByLabelText(REMOVE_LABEL)).toBeOnTheScreen();
});

test("a visitor's favourite joins those of the account on sign-in", async () => {
  const { store, waitForServerSymbols } = await renderButton({
    isSignedIn: false,
    initialSymbols: ['ETH-USDT'],
  });
  await pressButton(ADD_LABEL);
  await act(async () => store.dispatch(signedIn({ token: 'new-token' })));
  await waitForServerSymbols(['ETH-USDT', 'BTC-USDT']);
});

test('a favourite added offline is uploaded when the network returns', async () => {
  const { services, waitForServerSymbols } = await renderButton();
  services.network.setHasNetwork(false);
  await pressButton(ADD_LABEL);
  services.network.setHasNetwork(true);
  await waitForServerSymbols(['BTC-USDT']);
});

test('a second press during the request reverts the change on the server', async () => {
  let sendAddResponse;
  const { waitForServerSymbols } = await renderButton({
    addResponsePromise: new Promise((resolve) => (sendAddResponse = resolve)),
  });
  await pressButton(ADD_LABEL);
  await waitForServerSymbols(['BTC-USDT']);

  await pressButton(REMOVE_LABEL);
  sendAddResponse();

  await waitForServerSymbols([]);
});

test("signing out clears the account's favourites", async () => {
  const { store } = await renderButton({ initialSymbols: ['BTC-USDT'] });
  await screen.findByLabelText(REMOVE_LABEL);
  await act(async () => store.dispatch(signedOut()));
  expect(screen.getByLabelText(ADD_LABEL)).toBeOnTheScreen();
});
