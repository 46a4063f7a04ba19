import expoPreset from 'jest-expo/jest-preset.js';

const [nodeModulesPattern, ...otherPatterns] = expoPreset.transformIgnorePatterns;

export default {
  testTimeout: 120_000,
  // One worker per platform. The default is a single worker on two cores.
  maxWorkers: 2,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test/screens'],
    testMatch: ['<rootDir>/test/screens/*.test.jsx'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['./test/screens/support/nativeMocks.js'],
    // d3-random ships only ES modules, so Babel must transform it too.
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      nodeModulesPattern.replace('(?!(', '(?!(d3-random|'),
      ...otherPatterns,
    ],
  })),
};
