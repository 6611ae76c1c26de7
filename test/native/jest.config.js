module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/native'],
  testEnvironment: 'node',
  testMatch: ['**/*.test.ts'],
  testTimeout: 120_000,
  transform: { '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', platform: 'ios' } }] },
  // The Expo preset rewrites `process.env` references to import this untranspiled module.
  transformIgnorePatterns: ['/node_modules/(?!expo/virtual/)'],
};
