import JailMonkey from 'jail-monkey';
import { deviceInfo } from './deviceInfo';

jest.mock('jail-monkey', () => ({ isJailBroken: jest.fn(() => true) }));
jest.mock('react-native-device-info', () => ({}));

test('isRooted runs the native check only once', () => {
  expect([deviceInfo.isRooted(), deviceInfo.isRooted()]).toEqual([true, true]);
  expect(JailMonkey.isJailBroken).toHaveBeenCalledTimes(1);
});
