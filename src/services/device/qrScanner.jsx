import {
  Camera,
  getDefaultCameraDevice,
  useCameraDevice,
  VisionCamera,
} from 'react-native-vision-camera';
import { useQrOutput } from './useQrOutput';

function CameraView({ style, onScan, onError }) {
  const device = useCameraDevice('back');
  const output = useQrOutput({ onScan, onError });
  return device ? (
    <Camera style={style} isActive device={device} outputs={[output]} onError={onError} />
  ) : null;
}

export const qrScanner = {
  async requestAccess() {
    if (!(await getDefaultCameraDevice('back'))) {
      return 'unavailable';
    }
    return (await VisionCamera.requestCameraPermission()) ? 'granted' : 'denied';
  },
  CameraView,
};
