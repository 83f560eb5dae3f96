import {
  Camera,
  getDefaultCameraDevice,
  useCameraDevice,
  VisionCamera,
} from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';

const BARCODE_FORMATS = ['qr-code'];

// The library's own CodeScanner throws while the device list is still loading.
function CameraView({ style, onScan, onError }) {
  const device = useCameraDevice('back');
  const output = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned([barcode]) {
      if (barcode?.rawValue) {
        onScan(barcode.rawValue);
      }
    },
    onError,
  });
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
