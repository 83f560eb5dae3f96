import { PermissionsAndroid, Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

// 'compatible' converts HEIC to JPEG, which the server can decode.
const PICKER_OPTIONS = {
  mediaType: 'photo',
  assetRepresentationMode: 'compatible',
  maxWidth: 2560,
  maxHeight: 2560,
  quality: 0.9,
};

const createPickerError = (code) =>
  Object.assign(new Error(`The image picker failed with code=${code}`), { code });

function toPickedImages({ errorCode, assets = [] }) {
  if (errorCode) {
    throw createPickerError(errorCode);
  }
  return assets.map(({ uri, fileName, fileSize, type }) => ({
    uri,
    fileName,
    sizeBytes: fileSize,
    formDataValue: { uri, type, name: fileName },
  }));
}

/** Android's camera intent needs the CAMERA permission once the manifest declares it. */
async function requestAndroidCameraPermission() {
  const result = await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.CAMERA);
  if (result !== PermissionsAndroid.RESULTS.GRANTED) {
    throw createPickerError('permission');
  }
}

export const imagePicker = {
  async pickImages({ limit }) {
    return toPickedImages(await launchImageLibrary({ ...PICKER_OPTIONS, selectionLimit: limit }));
  },
  async takePhoto({ camera }) {
    if (Platform.OS === 'android') {
      await requestAndroidCameraPermission();
    }
    return toPickedImages(await launchCamera({ ...PICKER_OPTIONS, cameraType: camera }));
  },
};
