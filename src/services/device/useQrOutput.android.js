import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';

const BARCODE_FORMATS = ['qr-code'];

/** Returns a camera output that decodes QR codes with ML Kit. */
export function useQrOutput({ onScan, onError }) {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned([barcode]) {
      if (barcode?.rawValue) {
        onScan(barcode.rawValue);
      }
    },
    onError,
  });
}
