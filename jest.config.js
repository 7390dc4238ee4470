const expoPreset = require('jest-expo/ios/jest-preset');

const ESM_PACKAGES = [
  '(jest-)?react-native.*',
  '@react-native.*',
  'expo.*',
  '@expo.*',
  '@react-navigation',
  'react-error-boundary',
  'firebase',
  '@firebase',
];

const nodeProject = {
  testEnvironment: 'node',
  transform: {
    '\\.ts$': [
      'babel-jest',
      {
        caller: { name: 'metro', platform: 'web', isServer: true },
        plugins: ['@babel/plugin-transform-dynamic-import'],
      },
    ],
  },
  modulePathIgnorePatterns: ['<rootDir>/(\\.cache|\\.dev-data|dist)/'],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...nodeProject,
      displayName: 'unit',
      testMatch: ['<rootDir>/{src/domain,functions/src,content,dev,scripts}/**/*.test.ts'],
    },
    {
      displayName: 'app',
      preset: 'jest-expo/ios',
      testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
      testPathIgnorePatterns: ['<rootDir>/src/domain/'],
      modulePathIgnorePatterns: nodeProject.modulePathIgnorePatterns,
      setupFilesAfterEnv: ['<rootDir>/test/app/setup.ts'],
      transform: { '\\.mjs$': expoPreset.transform['\\.[jt]sx?$'] },
      transformIgnorePatterns: [`node_modules/(?!(${ESM_PACKAGES.join('|')})/)`],
    },
    { ...nodeProject, displayName: 'rules', testMatch: ['<rootDir>/test/rules/**/*.test.ts'] },
    {
      ...nodeProject,
      displayName: 'functions',
      testMatch: ['<rootDir>/test/{functions,contracts}/**/*.test.ts'],
    },
  ],
};
