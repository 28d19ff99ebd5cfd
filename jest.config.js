const preset = require('react-native/jest-preset');

const sharedConfig = {
  ...preset,
  transform: {
    '\\.png$': require.resolve('react-native/jest/assetFileTransformer'),
    '\\.(js|mjs|ts|tsx)$': [
      'babel-jest',
      { configFile: require.resolve('./apps/mobile/babel.config.js') },
    ],
  },
  // These packages publish JSX, Flow or ES modules only.
  transformIgnorePatterns: [
    'node_modules/(?!(@react-native|react-native|@react-navigation|@shopify/flash-list|lucide-react-native|p-[a-z]+/|uuid|yocto-queue))',
  ],
  setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/apps/mobile/jest.setup.js'],
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    { ...sharedConfig, displayName: 'app', roots: ['<rootDir>/apps/mobile'] },
    { ...sharedConfig, displayName: 'acceptance', roots: ['<rootDir>/test/acceptance'] },
  ],
};
