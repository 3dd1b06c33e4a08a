const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/build/'],
  // Global look-ups are slow in Jest's sandbox, and the literal model makes millions.
  sandboxInjectedGlobals: ['Math'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/helpers/setup.ts'],
};

const screens = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/__tests__/**/*.test.tsx'],
  // The screens are tested as they ship: through the React Compiler.
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
    ],
  },
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: [...shared.setupFilesAfterEnv, '<rootDir>/__tests__/helpers/phone.tsx'],
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    { ...shared, displayName: 'logic', testMatch: ['<rootDir>/__tests__/**/*.test.ts'] },
    screens('ios'),
    screens('android'),
  ],
};
