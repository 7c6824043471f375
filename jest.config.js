const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  '@?expo',
  '@gorhom',
  '@noble',
  '@preeternal',
  'd3-dsv',
  'uuid',
];

const shared = {
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  moduleNameMapper: { '^@leeway/protocol/(.*)$': '<rootDir>/protocol/src/$1.ts' },
};

const screensOn = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/screens/**/*.test.tsx'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/screens/setup.ts'],
  moduleNameMapper: {
    ...shared.moduleNameMapper,
    '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
  },
});

module.exports = {
  testTimeout: 180_000,
  projects: [
    {
      ...shared,
      displayName: 'unit',
      testEnvironment: 'node',
      transform: { '\\.(mjs|js|tsx?)$': 'babel-jest' },
      testMatch: ['<rootDir>/test/unit/**/*.test.ts'],
    },
    screensOn('android'),
    screensOn('ios'),
  ],
};
