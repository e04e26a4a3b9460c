const { dirname, join } = require('node:path');

const lucideDirectory = dirname(require.resolve('lucide-react-native'));

module.exports = {
  testTimeout: 60_000,
  workerIdleMemoryLimit: '1500MB',
  projects: ['android', 'ios'].map((platform) => {
    const preset = `jest-expo/${platform}`;
    const [ignoredPackages] = require(`${preset}/jest-preset`).transformIgnorePatterns;
    return {
      preset,
      displayName: platform,
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
      transformIgnorePatterns: [ignoredPackages.replace('(?!(', '(?!(@gorhom|@iconify-icons|')],
      moduleNameMapper: {
        '^axios$': require.resolve('axios'),
        // Its source, as Metro loads it: the CommonJS build's worklets capture all of react-native.
        '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src/index.ts',
        '^lucide-react-native/icons/(.*)$': join(lucideDirectory, 'icons/$1.js'),
      },
    };
  }),
};
