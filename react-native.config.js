module.exports = {
  dependencies: {
    // The app uses this library on iOS only; Wear OS has its own link.
    'react-native-watch-connectivity': { platforms: { android: null } },
  },
};
