const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const esModulePackages =
  'lucide-react-native|@exodus|encoding-sniffer|react-native-toast-message|react-native-picker-select';

const common = {
  rootDir: __dirname,
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  transform: {
    '\\.mjs$': 'babel-jest',
    // Metro handles `import()`, and Jest does not.
    'platform.pdf.index\\.ts$': ['babel-jest', { plugins: ['@babel/plugin-transform-dynamic-import'] }],
  },
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${esModulePackages}|`),
  ),
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    { ...common, preset: 'jest-expo', testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'] },
    // The preset above is iOS. The whole app is drawn again with Android's files and branches.
    { ...common, preset: 'jest-expo/android', testMatch: ['<rootDir>/test/wholeApp.test.tsx'] },
  ],
};
