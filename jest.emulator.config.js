const { transformIgnorePatterns } = require('./jest.config');

module.exports = {
  roots: ['<rootDir>/test/emulator'],
  testMatch: ['**/*.test.ts'],
  testEnvironment: 'node',
  testTimeout: 30_000,
  maxWorkers: 1,
  transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
  transformIgnorePatterns,
};
