const { transformIgnorePatterns } = require('jest-expo/jest-preset');

/** Packages that publish only ES modules, which jest has to transform as Metro does. */
const ES_MODULES = 'p-limit|yocto-queue|react-error-boundary|standard-navigation';

const project = (displayName, platform, folder) => ({
  displayName,
  preset: `jest-expo/${platform}`,
  testMatch: [`<rootDir>/test/${folder}/**/*.test.{ts,tsx}`],
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ES_MODULES}|`),
  ),
});

module.exports = {
  testTimeout: 60_000,
  // By default a core is left idle, which is half of a two-core machine.
  maxWorkers: '100%',
  projects: [
    project('unit', 'ios', 'unit'),
    project('ios', 'ios', 'device'),
    project('android', 'android', 'device'),
  ],
};
