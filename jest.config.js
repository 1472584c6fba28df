const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native.*',
  '@react-native.*',
  'expo.*',
  '@expo.*',
  '@shopify/flash-list',
  'standard-navigation',
  'lucide-react-native',
  'double-metaphone',
  'n2words',
];

const sharedOptions = {
  transform: { '\\.m?[jt]sx?$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
  modulePathIgnorePatterns: ['<rootDir>/dev/package.json'],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/adapters/native/'],
    },
    {
      ...sharedOptions,
      displayName: 'phone',
      preset: 'jest-expo',
      transform: { '\\.mjs$': 'babel-jest' },
      setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
      testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/src/adapters/native/**/*.test.ts'],
    },
  ],
};
