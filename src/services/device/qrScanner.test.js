import { getDefaultCameraDevice, VisionCamera } from 'react-native-vision-camera';
import { qrScanner } from './qrScanner';

jest.mock('react-native-vision-camera', () => ({
  getDefaultCameraDevice: jest.fn(),
  VisionCamera: { requestCameraPermission: jest.fn() },
}));

test.each([
  { device: undefined, isPermitted: true, expectedAccess: 'unavailable' },
  { device: { id: 'back' }, isPermitted: false, expectedAccess: 'denied' },
  { device: { id: 'back' }, isPermitted: true, expectedAccess: 'granted' },
])(
  'requestAccess is $expectedAccess for device=$device, isPermitted=$isPermitted',
  async ({ device, isPermitted, expectedAccess }) => {
    getDefaultCameraDevice.mockResolvedValue(device);
    VisionCamera.requestCameraPermission.mockResolvedValue(isPermitted);
    expect(await qrScanner.requestAccess()).toBe(expectedAccess);
  },
);
