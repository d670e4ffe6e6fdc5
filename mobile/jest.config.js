module.exports = {
  maxWorkers: 2,
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/native/*.test.tsx'],
    setupFiles: ['<rootDir>/test/native/mock-native-modules.ts'],
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: {
      // Metro resolves this entry to its source, which Babel needs in order to find the worklets.
      '^(react-native-gesture-handler)/(ReanimatedSwipeable)$': '$1/src/components/$2',
      '^@/(.*)$': '<rootDir>/$1',
    },
  })),
};
