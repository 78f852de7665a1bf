function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [allowListPattern, ...otherPatterns] = preset.transformIgnorePatterns;
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-reanimated/jest/resolver',
    // Under these presets, Jest's cleanup of globals between files prints a deprecation warning (JEST-01).
    testEnvironmentOptions: { ...preset.testEnvironmentOptions, globalsCleanup: 'off' },
    roots: ['<rootDir>/src', '<rootDir>/test'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transformIgnorePatterns: [allowListPattern.replace('(?!(', '(?!(@shopify/flash-list|'), ...otherPatterns],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first screen test of a cold run transforms all of React Native.
  testTimeout: 180_000,
  workerIdleMemoryLimit: '2GB',
};
