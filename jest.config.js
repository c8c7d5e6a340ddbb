// Set before Jest starts its workers, so that no result depends on where the tests run.
process.env.TZ = process.env.TEST_TZ ?? 'Europe/London';

const publishedAsModules = [
  '@?react-native[^/]*',
  '@react-navigation',
  'standard-navigation',
  'lucide-react-native',
  'react-redux',
  'immer',
  '@reduxjs',
  '@scure',
  'pako',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: [
    '<rootDir>/src',
    '<rootDir>/dev',
    '<rootDir>/functions/scripts',
    '<rootDir>/test',
  ],
  testMatch: ['**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: ['<rootDir>/test/emulator'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(${publishedAsModules.join('|')})/)`,
  ],
};
