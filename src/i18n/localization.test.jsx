import { fireEventAsync, screen, userEvent, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { Translation } from 'react-i18next';
import { Text } from 'react-native';
import { buildAccount } from '../../test/buildAccount';
import { renderWithProviders } from '../../test/renderWithProviders';
import { DecimalField } from '../components';
import { AccountHost } from '../screens/auth/AccountHost';
import { WelcomeScreen } from '../screens/auth/sign-in/WelcomeScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { listCountries } from '../screens/profile/verification/countries';
import { DateOfBirthField } from '../screens/profile/verification/DateOfBirthField';

/** Renders on a device with a decimal comma. `deviceLanguage` is undefined if the app ships none that matches. */
const renderOnDevice = (element, { deviceLanguage, ...options } = {}) =>
  renderWithProviders(element, {
    services: {
      locale: {
        findBestLanguage: () => deviceLanguage,
        getNumberSeparators: () => ({ decimalSeparator: ',', groupingSeparator: '.' }),
      },
    },
    ...options,
  });

describe('at start', () => {
  const renderWelcome = (options) =>
    renderOnDevice(<WelcomeScreen />, { isSignedIn: false, ...options });

  test.each([
    ['es', 'Correo electrónico'],
    ['pt-BR', 'E-mail'],
    ['tr', 'E-posta adresi'],
    ['zh-Hans', '邮箱地址'],
  ])('the app uses the device language %s', async (deviceLanguage, expectedLabel) => {
    await renderWelcome({ deviceLanguage });
    expect(screen.getByLabelText(expectedLabel)).toBeVisible();
  });

  test('the app uses English when it does not ship the device language', async () => {
    await renderWelcome({ deviceLanguage: undefined });
    expect(screen.getByLabelText('E-mail address')).toBeVisible();
  });

  test('the request for a sign-in code carries the language', async () => {
    const { fakeApi } = await renderWelcome({
      deviceLanguage: 'tr',
      routes: { 'POST /auth/code': {} },
    });
    await fireEventAsync.changeText(screen.getByLabelText('E-posta adresi'), 'ali@example.com');
    await fireEventAsync.press(screen.getByRole('button', { name: 'Devam' }));
    await waitFor(() =>
      expect(fakeApi.listBodies('POST /auth/code')).toEqual([
        { email: 'ali@example.com', language: 'tr' },
      ]),
    );
  });
});

describe('a language chosen in Profile', () => {
  async function selectTurkish() {
    const account = buildAccount();
    const view = await renderOnDevice(
      <>
        <ProfileScreen />
        <AccountHost />
      </>,
      {
        routes: {
          'GET /account': () => account,
          'PATCH /account': ({ body }) => Object.assign(account, body),
        },
      },
    );
    await screen.findByText(account.email);
    await fireEventAsync.press(screen.getByRole('button', { name: /^Language/ }));
    await fireEventAsync.press(await screen.findByRole('radio', { name: 'Türkçe' }));
    return view;
  }

  test('applies without a restart', async () => {
    await selectTurkish();
    expect(await screen.findByText('Tercihler')).toBeVisible();
  });

  test('is stored on the account', async () => {
    const { fakeApi } = await selectTurkish();
    await waitFor(() => expect(fakeApi.listBodies('PATCH /account')).toEqual([{ language: 'tr' }]));
  });
});

describe('with a decimal comma', () => {
  function AmountForm({ initialValue = '' }) {
    const [value, setValue] = useState(initialValue);
    return (
      <>
        <DecimalField label="Amount" value={value} onChangeValue={setValue} />
        <Text testID="parsed-value">{value}</Text>
      </>
    );
  }

  test('a typed "1,234" is a fraction', async () => {
    await renderOnDevice(<AmountForm />);
    await userEvent.type(screen.getByLabelText('Amount'), '1,234');
    expect(screen.getByTestId('parsed-value')).toHaveTextContent('1.234');
  });

  test('a pasted "1.234,56" loses its grouping', async () => {
    await renderOnDevice(<AmountForm />);
    await userEvent.paste(screen.getByLabelText('Amount'), '1.234,56');
    expect(screen.getByTestId('parsed-value')).toHaveTextContent('1234.56');
  });

  test('a pasted "1.234" is refused as ambiguous', async () => {
    await renderOnDevice(<AmountForm />);
    await userEvent.paste(screen.getByLabelText('Amount'), '1.234');
    expect(screen.getByText('The separator is ambiguous. Type 1234 or 1,2340.')).toBeVisible();
  });

  test('a prefilled amount has a comma and no grouping', async () => {
    await renderOnDevice(<AmountForm initialValue="1234.5" />);
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1234,5');
  });

  test('a `decimal` placeholder uses the separators of the device', async () => {
    await renderOnDevice(
      <Translation>
        {(t) => <Text>{t('example', '{{amount, decimal}} USDT', { amount: '1234.5' })}</Text>}
      </Translation>,
    );
    expect(screen.getByText('1.234,5 USDT')).toBeVisible();
  });
});

test.each([
  ['tr', ['Gün', 'Ay', 'Yıl']],
  ['zh-Hans', ['年', '月', '日']],
])('the date fields in %s are ordered %j', async (deviceLanguage, expectedPlaceholders) => {
  await renderOnDevice(<DateOfBirthField value={{ day: '', month: '', year: '' }} />, {
    deviceLanguage,
  });
  const placeholders = screen.getAllByPlaceholderText(/./).map(({ props }) => props.placeholder);
  expect(placeholders).toEqual(expectedPlaceholders);
});

test.each([
  ['es', 'Polonia'],
  ['pt-BR', 'Polônia'],
  ['tr', 'Polonya'],
  ['zh-Hans', '波兰'],
])('the country list in %s names Poland %s', (language, expectedName) => {
  expect(listCountries(language).find(({ code }) => code === 'PL').name).toBe(expectedName);
});
