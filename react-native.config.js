module.exports = {
  dependencies: {
    // Deckle uses Bluetooth only on Android. On iOS this library would link ExternalAccessory and need its plist keys.
    'react-native-bluetooth-classic': {platforms: {ios: null}},
  },
};
