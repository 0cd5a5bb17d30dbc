const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/native/**/*.test.ts?(x)'],
  modulePathIgnorePatterns: ['<rootDir>/dist'],
  setupFilesAfterEnv: ['<rootDir>/test/native/set-up.ts'],
  transform: {
    // The preset's own, with a plugin for `import()`, which jest can't run.
    '(create-app\\.tsx|languages/index\\.ts)$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'jest', platform }, plugins: ['@babel/plugin-transform-dynamic-import'] },
    ],
  },
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    // Its Node build can reach the fake server.
    '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
  },
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000 };
