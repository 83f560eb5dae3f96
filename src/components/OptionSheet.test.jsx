import { screen, userEvent } from '@testing-library/react-native';
import { renderWithProviders } from '../../test/renderWithProviders';
import { OptionSheet } from './OptionSheet';

const OPTIONS = [
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

async function renderSheet(renderOptions) {
  const onChange = jest.fn();
  await renderWithProviders(
    <OptionSheet
      isOpen
      title="Appearance"
      options={OPTIONS}
      value="light"
      onChange={onChange}
      onClose={jest.fn()}
    />,
    renderOptions,
  );
  return { onChange };
}

test('pressing an option reports its value', async () => {
  const { onChange } = await renderSheet();
  await userEvent.press(screen.getByRole('radio', { name: 'Dark' }));
  expect(onChange).toHaveBeenCalledWith('dark');
});

test('an open sheet is hidden while the session is locked', async () => {
  await renderSheet({ preloadedState: { session: { token: 'test-token', isLocked: true } } });
  expect(screen.queryByText('Appearance')).toBeNull();
});
