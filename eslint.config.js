const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// Each layer may import only the layers after it.
const LAYERS = ['app', 'components', 'hooks', 'stores', 'lib'];
const TOOLING = ['dev', 'e2e', 'test'];
const TEST_FILES = ['**/__tests__/**'];

function forbidImports(files, directories) {
  const group = directories.flatMap((name) => [`@/${name}/*`, `./${name}/*`, `../**/${name}/*`]);
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group, message: 'See "Layers" in docs/architecture.md.' }] },
      ],
    },
  };
}

module.exports = defineConfig([
  { ignores: ['**/dist/**', '**/.expo/**', 'server/**', 'var/**', 'lib/api/schema.d.ts'] },
  expoConfig,
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  // The browser tests run in Node, where process.env is not inlined by the bundler.
  { files: ['e2e/**'], rules: { 'expo/no-dynamic-env-var': 'off' } },
  forbidImports(['*.{ts,tsx}', '{constants,context,locales,services}/**'], TOOLING),
  ...LAYERS.map((layer, index) => forbidImports([`${layer}/**`], [...LAYERS.slice(0, index), ...TOOLING])),
]);
