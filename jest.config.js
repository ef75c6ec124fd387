const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify',
  'p-limit',
  'yocto-queue',
  'react-error-boundary',
];

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@assets/(.*)$': '<rootDir>/assets/$1',
    },
    testEnvironment: '<rootDir>/test/support/environment.js',
    testMatch: ['<rootDir>/{src,test}/**/*.test.ts?(x)'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // The first test of a file includes loading the app's modules.
  testTimeout: 120_000,
  workerIdleMemoryLimit: '2GB',
};
