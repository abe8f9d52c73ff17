const path = require('node:path');

const ESM_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@shopify',
  'd3-',
  'internmap',
  'immer',
  '@reduxjs',
  'react-redux',
  'react-error-boundary',
];

function createProject(platform) {
  const preset = `jest-expo/${platform}`;
  const [transformer, options] = require(`${preset}/jest-preset`).transform['\\.[jt]sx?$'];
  // Jest runs CommonJS, so the screens' import() calls become require() calls.
  const transform = [
    transformer,
    { ...options, plugins: ['@babel/plugin-transform-dynamic-import'] },
  ];
  return {
    preset,
    displayName: platform,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    resolver: 'react-native-reanimated/jest/resolver',
    transform: { '\\.[jt]sx?$': transform, '\\.mjs$': transform },
    transformIgnorePatterns: [
      `/node_modules/(?!(${ESM_PACKAGES.join('|')}))`,
      '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
    ],
    // Only the Node build of axios has an HTTP adapter that works under Jest.
    moduleNameMapper: { '^axios$': path.join(__dirname, 'node_modules/axios/dist/node/axios.cjs') },
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '@shopify/flash-list/jestSetup',
      './test/support/mockNativeModules.js',
    ],
    setupFilesAfterEnv: ['./test/support/unmountAfterEach.js', './test/support/configureTests.ts'],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  globalSetup: './test/support/startServer.js',
  globalTeardown: './test/support/stopServer.js',
  // A file's first test also transforms and loads the screens that it opens.
  testTimeout: 360_000,
  // Each test file leaves a copy of the app's modules in its worker's heap.
  workerIdleMemoryLimit: '1500MB',
};
