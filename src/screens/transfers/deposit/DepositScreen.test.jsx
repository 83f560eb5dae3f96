import { screen } from '@testing-library/react-native';
import { createProblemResponse } from '../../../../dev/fakes/createFakeApi';
import { buildTransfer, TRON_ADDRESS } from '../../../../test/buildTransfer';
import { pressControl } from '../../../../test/formActions';
import { ASSETS, MARKET_ROUTES } from '../../../../test/marketFixtures';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { DepositScreen } from './DepositScreen';

const USDT = ASSETS.find(({ symbol }) => symbol === 'USDT');
const [TRON, ETHEREUM] = USDT.networks;

const createAssetRoute = (asset) => ({ 'GET /assets': { items: [asset] } });

function renderDeposit(asset, { routes, services } = {}) {
  return renderWithProviders(<DepositScreen />, {
    params: { asset },
    services,
    routes: {
      ...MARKET_ROUTES,
      'GET /deposit-address': { address: TRON_ADDRESS, memo: null },
      ...routes,
    },
  });
}

test('requests the address of the chosen network only', async () => {
  const { fakeApi } = await renderDeposit('USDT');
  await pressControl(/Ethereum/);
  await screen.findByText('Your deposit address');

  expect(fakeApi.listRequests('GET /deposit-address')).toMatchObject([
    { query: { asset: 'USDT', network: 'ERC20' } },
  ]);
});

test('copies the address without the spaces that group it', async () => {
  const { services } = await renderDeposit('USDT');
  await pressControl(/Tron/);
  await pressControl('Copy address');

  expect(screen.getByText('TQm4 sYk8 RzB3 nE6u Jf5A th7X w2pL d9cVbG')).toBeOnTheScreen();
  expect(await services.clipboard.getText()).toBe(TRON_ADDRESS);
});

test('shares the tag with the address', async () => {
  const shareText = jest.fn();
  await renderDeposit('XRP', {
    routes: { 'GET /deposit-address': { address: 'rExampleAddress', memo: '0' } },
    services: { share: { shareText } },
  });
  await pressControl('Share');

  expect(shareText).toHaveBeenCalledWith(
    expect.stringContaining('rExampleAddress\nDestination tag (required): 0'),
  );
});

test('disables an unavailable network', async () => {
  await renderDeposit('USDT', {
    routes: createAssetRoute({ ...USDT, networks: [{ ...TRON, depositEnabled: false }, ETHEREUM] }),
  });
  await screen.findByText('Your deposit address');
  await pressControl('Network: Ethereum');

  expect(screen.getByRole('radio', { name: /Tron/ })).toBeDisabled();
});

test('offers Convert for a trade-only asset', async () => {
  const { navigationRef } = await renderDeposit('ADA', {
    routes: createAssetRoute({ ...USDT, symbol: 'ADA', networks: [] }),
  });
  await pressControl('Convert');

  expect(navigationRef.getCurrentRoute().params).toMatchObject({
    screen: 'Trade',
    params: { mode: 'convert', toAsset: 'ADA' },
  });
});

test('shows why the address failed to load', async () => {
  await renderDeposit('BTC', {
    routes: { 'GET /deposit-address': createProblemResponse(503, 'network_unavailable') },
  });

  expect(await screen.findByText(/This network is unavailable/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Copy address' })).toBeDisabled();
});

test('shows the confirmation count of an incoming deposit', async () => {
  const deposit = buildTransfer({
    type: 'deposit',
    asset: 'BTC',
    status: 'confirming',
    confirmations: 8,
  });
  await renderDeposit('BTC', { routes: { 'GET /transfers': { items: [deposit] } } });

  expect(await screen.findByText('8 of 12 confirmations')).toBeOnTheScreen();
});
