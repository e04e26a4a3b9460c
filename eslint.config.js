const { readdirSync } = require('node:fs');

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const globals = require('globals');

const APP_SOURCE = 'apps/mobile/src';
const featureNames = readdirSync(`${__dirname}/${APP_SOURCE}/features`);

const featureZones = featureNames.map((name) => ({
  target: `${APP_SOURCE}/features/${name}`,
  from: `${APP_SOURCE}/features`,
  except: [name, ...featureNames.map((otherName) => `${otherName}/index.js`)],
  message: 'Import another feature through its index.js.',
}));

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/*.d.ts', 'server', 'apps/mobile/android', 'apps/mobile/ios']),
  expoConfig,
  prettierConfig,
  { rules: { 'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }] } },
  {
    files: ['apps/mobile/**/*.js'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            ...featureZones,
            {
              target: ['api', 'components', 'services', 'stores', 'theme', 'utils'].map(
                (name) => `${APP_SOURCE}/${name}`,
              ),
              from: `${APP_SOURCE}/features`,
            },
            { target: 'apps/mobile', from: 'dev' },
          ],
        },
      ],
      // Metro does not remove unused exports, so each of these root imports adds hundreds of kilobytes.
      'no-restricted-imports': [
        'error',
        { name: 'lucide-react-native', message: 'Import lucide-react-native/icons/<name>.' },
        { name: '@expo-google-fonts/inter', message: 'Import @expo-google-fonts/inter/<weight>.' },
        { name: 'date-fns', message: 'Import date-fns/<function>.' },
        { name: 'zod', message: 'Import zod/v3.' },
      ],
    },
  },
  { files: ['apps/mobile/**/*.test.js', 'apps/mobile/test/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['**/*.config.js', '**/scripts/**', 'e2e/**', '**/*.test.js'],
    languageOptions: { globals: globals.node },
    // Metro does not bundle these files, so it inlines nothing in them.
    rules: { 'expo/no-env-var-destructuring': 'off' },
  },
]);
