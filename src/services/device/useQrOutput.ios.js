import { useObjectOutput } from 'react-native-vision-camera';

const OBJECT_TYPES = ['qr'];

/** Returns a camera output that decodes QR codes with AVFoundation. */
export function useQrOutput({ onScan }) {
  return useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned([code]) {
      if (code?.value) {
        onScan(code.value);
      }
    },
  });
}
