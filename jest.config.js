const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify',
  'nanoid',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/benchmarks'],
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    setupFilesAfterEnv: [
      '<rootDir>/src/testing/setupJest.ts',
      '<rootDir>/src/testing/setupDataLayer.ts',
      '<rootDir>/src/testing/setupDatePicker.ts',
      '<rootDir>/src/testing/images/setupImages.ts',
    ],
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  testTimeout: 60_000,
  // Every test runs as iOS. The tests of the device implementations also run as Android.
  projects: [
    createProject('ios', ['**/*.test.{ts,tsx}']),
    createProject('android', ['<rootDir>/src/infrastructure/device/**/*.test.{ts,tsx}']),
  ],
};
