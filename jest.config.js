// Day boundaries in tests are those of the app's users, on any machine.
process.env.TZ = 'Asia/Seoul';

const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/react-native-skia',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testEnvironment: '<rootDir>/test/support/environment.js',
    testMatch: ['<rootDir>/{src,test,dev}/**/*.test.js'],
    modulePathIgnorePatterns: ['<rootDir>/dist'],
    setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/react-native-skia/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first screen test on a cold cache also transpiles React Native.
  testTimeout: 180_000,
  workerIdleMemoryLimit: '1GB',
};
