module.exports = {
  assets: ['./assets/fonts'],
  dependencies: {
    // iOS scans with AVFoundation. This package's ML Kit pod has no Apple Silicon simulator build.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
