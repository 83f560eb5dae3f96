import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { VisionCamera } from 'react-native-vision-camera';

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

export const imagePicker = {
  async pickImages({ limit }) {
    return toPickedImages(await launchImageLibrary({ ...PICKER_OPTIONS, selectionLimit: limit }));
  },
  async takePhoto({ camera }) {
    // The picker does not ask. Without the permission Android fails and iOS shows a black camera.
    if (!(await VisionCamera.requestCameraPermission())) {
      throw createPickerError('permission');
    }
    return toPickedImages(await launchCamera({ ...PICKER_OPTIONS, cameraType: camera }));
  },
};
