const PLATFORMS = ['ios', 'android'];

module.exports = {
  // The first render of the routes transforms the whole app.
  testTimeout: 120_000,
  projects: PLATFORMS.map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/test/helpers/setUpJest.ts'],
    testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
    testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/(native|build)/'],
    modulePathIgnorePatterns: ['<rootDir>/(build|ios|android)/'],
    moduleNameMapper: {
      // The package's CommonJS build of this component is not processed by the worklets plugin.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
  })),
};
