module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/build'],
  testEnvironment: 'node',
  // Metro already uses every core.
  maxWorkers: 1,
  testTimeout: 900_000,
};
