import { launchImageLibrary } from 'react-native-image-picker';
import { VisionCamera } from 'react-native-vision-camera';
import { imagePicker } from './imagePicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-vision-camera', () => ({
  VisionCamera: { requestCameraPermission: jest.fn() },
}));

test("pickImages returns a value for React Native's FormData", async () => {
  launchImageLibrary.mockResolvedValue({
    assets: [{ uri: 'file:///a.jpg', fileName: 'a.jpg', fileSize: 12, type: 'image/jpeg' }],
  });
  const [image] = await imagePicker.pickImages({ limit: 1 });
  expect(image.formDataValue).toEqual({ uri: 'file:///a.jpg', name: 'a.jpg', type: 'image/jpeg' });
});

test('pickImages returns no images when the user cancels', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });
  expect(await imagePicker.pickImages({ limit: 3 })).toEqual([]);
});

test('takePhoto rejects with code=permission when the camera is denied', async () => {
  VisionCamera.requestCameraPermission.mockResolvedValue(false);
  await expect(imagePicker.takePhoto({ camera: 'front' })).rejects.toMatchObject({
    code: 'permission',
  });
});
