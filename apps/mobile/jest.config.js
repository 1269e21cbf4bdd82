const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const esModulePackages =
  'lucide-react-native|@exodus|encoding-sniffer|react-native-toast-message|react-native-picker-select';

module.exports = {
  preset: 'jest-expo',
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  testTimeout: 60_000,
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${esModulePackages}|`),
  ),
};
