import { fireEventAsync, screen } from '@testing-library/react-native';
import { buildAccount } from '../../../../test/buildAccount';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { VerificationFormScreen } from './VerificationFormScreen';

const renderForm = (services) =>
  renderWithProviders(<VerificationFormScreen />, {
    routes: { 'GET /account': buildAccount({ kycStatus: 'none' }) },
    services,
  });

async function enterDateOfBirth(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await fireEventAsync.changeText(screen.getByLabelText(label), text);
  }
}

test('spells out the date of birth', async () => {
  await renderForm();
  await enterDateOfBirth({ Day: '3', Month: '4', Year: '1990' });
  expect(screen.getByText('April 3, 1990')).toBeVisible();
});

test('refuses a trader under 18 at the field', async () => {
  await renderForm();
  await enterDateOfBirth({ Day: '1', Month: '1', Year: String(new Date().getFullYear() - 10) });
  await fireEventAsync.press(screen.getByText('Submit for review'));
  expect(screen.getByText('You must be 18 or older to use Daric.')).toBeVisible();
});

test('explains a denied camera', async () => {
  await renderForm({ imagePicker: { takePhoto: () => Promise.reject({ code: 'permission' }) } });
  await fireEventAsync.press(screen.getByRole('button', { name: 'Take photo: Selfie' }));
  expect(await screen.findByText(/You can allow it in Settings/)).toBeVisible();
});
