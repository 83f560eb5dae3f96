import { View } from 'react-native';
import { getDeviceFlag } from './deviceFlags';

/** Stands in for the camera: type the text of a QR code and press Enter. */
function CameraView({ style, onScan }) {
  return (
    <View style={style}>
      <input
        className="camera-input"
        placeholder="QR code text"
        aria-label="QR code text"
        onKeyUp={({ key, target }) => key === 'Enter' && onScan(target.value)}
      />
    </View>
  );
}

export const browserQrScanner = {
  requestAccess: async () => (getDeviceFlag('isCameraDenied') ? 'denied' : 'granted'),
  CameraView,
};
