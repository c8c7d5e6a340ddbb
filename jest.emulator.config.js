const { transformIgnorePatterns } = require('./jest.config');

module.exports = {
  roots: ['<rootDir>/test/emulator'],
  testMatch: ['**/*.test.ts'],
  testEnvironment: 'node',
  setupFiles: ['<rootDir>/test/emulator/support/freshConnections.ts'],
  // A cold emulator on a slow computer, then the SDK's longest wait to reconnect.
  testTimeout: 240_000,
  maxWorkers: 1,
  transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
  transformIgnorePatterns,
};
