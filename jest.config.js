process.env.TZ = 'Europe/Prague';

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,test}/**/*.test.tsx', '<rootDir>/src/adapters/**/*.test.ts'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/jestSetup.ts'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@dev/(.*)$': '<rootDir>/dev/$1',
      '^@test/(.*)$': '<rootDir>/test/$1',
      // Metro bundles this build of jszip, which has no Node streams.
      '^jszip$': 'jszip/dist/jszip.min.js',
    },
    modulePathIgnorePatterns: ['<rootDir>/dist'],
    transformIgnorePatterns: [
      '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|@noble|@iconify-icons|standard-navigation))',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [createProject('ios'), createProject('android')],
};
