module.exports = {
  dependencies: {
    // The app uses these libraries on iOS only.
    '@react-native-ai/apple': { platforms: { android: null } },
    'react-native-watch-connectivity': { platforms: { android: null } },
  },
};
