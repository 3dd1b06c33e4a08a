import jestConfig from './jest.config.js';

const logic = jestConfig.projects.find(({ displayName }) => displayName === 'logic');

export default {
  mutate: ['lib/estimate/**/*.ts', 'lib/night/**/*.ts'],
  testRunner: 'jest',
  // Only the rules' own suites: the others are too slow to run for each mutant.
  jest: {
    config: {
      ...logic,
      projects: [],
      testMatch: [
        '<rootDir>/__tests__/unit/{estimate,estimateProperties,drinks,plans,clock,nightEdges,verdicts,servings,timeZones}.test.ts',
      ],
    },
  },
  ignorePatterns: ['build', 'dist', 'docs'],
  tempDirName: 'build/stryker',
  reporters: ['progress', 'clear-text', 'html'],
  clearTextReporter: { logTests: false, reportTests: false },
  htmlReporter: { fileName: 'build/mutation.html' },
  thresholds: { break: 90 },
};
