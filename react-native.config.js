module.exports = {
  dependencies: {
    // iOS has no Serial Port Profile, and this module crashes there at start-up without MFi protocols.
    'react-native-bluetooth-classic': {platforms: {ios: null}},
  },
};
