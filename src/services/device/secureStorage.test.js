import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { secureStorage } from './secureStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'AccessibleWhenUnlockedThisDeviceOnly' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

test('setItem restricts the item to this device while it is unlocked', async () => {
  await secureStorage.setItem('sessionToken', 'token');
  expect(setGenericPassword).toHaveBeenCalledWith('sessionToken', 'token', {
    service: 'com.daric.app.sessionToken',
    accessible: 'AccessibleWhenUnlockedThisDeviceOnly',
  });
});

test('getItem returns null when the library resolves with false', async () => {
  getGenericPassword.mockResolvedValue(false);
  expect(await secureStorage.getItem('sessionToken')).toBeNull();
});
