module.exports = {
  assets: ['./assets/fonts'],
  dependencies: {
    // Its ML Kit pod cannot be built for an arm64 simulator. iOS scans QR codes with AVFoundation.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
