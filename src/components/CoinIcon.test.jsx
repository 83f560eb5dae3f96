import { screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../test/renderWithProviders';
import { CoinIcon } from './CoinIcon';

test('an asset without a logo shows its first letter', async () => {
  await renderWithProviders(<CoinIcon asset="UNLISTED" />);

  expect(screen.getByText('U', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('two icons of one asset define different gradient ids', async () => {
  await renderWithProviders(
    <>
      <CoinIcon asset="SOL" />
      <CoinIcon asset="SOL" />
    </>,
  );

  const gradientReferences = JSON.stringify(screen.toJSON()).match(/"brushRef":"\w+"/g);
  expect(new Set(gradientReferences).size).toBe(2);
});
