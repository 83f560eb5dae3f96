import { useQrOutput as useAndroidQrOutput } from './useQrOutput.android';
import { useQrOutput as useIosQrOutput } from './useQrOutput.ios';

// Each mocked hook returns its callback, which the test calls as the camera would.
jest.mock('react-native-vision-camera', () => ({
  useObjectOutput: ({ onObjectsScanned }) => onObjectsScanned,
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: ({ onBarcodeScanned }) => onBarcodeScanned,
}));

describe.each([
  { platform: 'Android', createOutput: useAndroidQrOutput, code: { rawValue: 'bitcoin:bc1q' } },
  { platform: 'iOS', createOutput: useIosQrOutput, code: { value: 'bitcoin:bc1q' } },
])('on $platform', ({ createOutput, code }) => {
  test('a frame with a code reports its text', () => {
    const onScan = jest.fn();
    createOutput({ onScan })([code]);
    expect(onScan).toHaveBeenCalledWith('bitcoin:bc1q');
  });

  test('a frame without a code reports nothing', () => {
    const onScan = jest.fn();
    createOutput({ onScan })([]);
    expect(onScan).not.toHaveBeenCalled();
  });
});
