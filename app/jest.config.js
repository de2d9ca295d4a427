// West of UTC and with clock changes, so that code which confuses local and UTC days fails.
process.env.TZ = 'America/Los_Angeles';

const UNTRANSPILED_PACKAGES =
  '@?react-native|@?expo|@react-navigation|standard-navigation|gifted-charts-core';
const PLATFORM_INDEPENDENT_TESTS = '<rootDir>/src/(domain|format|storage|stores)/';

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.ts?(x)'],
    testPathIgnorePatterns: ['/node_modules/', PLATFORM_INDEPENDENT_TESTS],
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES})`],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  };
}

module.exports = {
  testTimeout: 60_000,
  maxWorkers: '100%',
  // A worker retains memory from each screen test file, and would reach Node's heap limit.
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      displayName: 'logic',
      testMatch: [`${PLATFORM_INDEPENDENT_TESTS}**/*.test.ts`],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
