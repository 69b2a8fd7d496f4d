import { readFileSync } from 'node:fs';
import expo from 'eslint-config-expo/flat.js';
import prettier from 'eslint-config-prettier';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const CORE = 'packages/core';
const SERVER = 'apps/server';
const MOBILE = 'apps/mobile';
const TESTS = ['**/test/**', '**/__tests__/**', '**/*.test.*', 'e2e/**'];

/**
 * Zones in which no layer imports from a layer listed before it.
 * @param {string} base
 * @param {string[][]} layers Folders under `base`, top layer first.
 * @returns {{ target: string[], from: string[], message: string }[]}
 */
function downwardOnly(base, layers) {
  const message = `Imports run one way: ${layers.map((layer) => layer.join(', ')).join(' → ')}.`;
  const folders = layers.map((layer) => layer.map((folder) => `${base}/${folder}`));
  return folders
    .slice(1)
    .map((target, above) => ({ target, from: folders.slice(0, above + 1).flat(), message }));
}

const bundledPaperNames =
  readFileSync(`${import.meta.dirname}/${MOBILE}/paper-subset.js`, 'utf8').match(/\w+(?=,| })/g) ??
  [];

const importZones = [
  { target: CORE, from: 'apps', message: 'Core imports neither app.' },
  { target: SERVER, from: MOBILE, message: 'The apps share code through core only.' },
  { target: MOBILE, from: SERVER, message: 'The apps share code through core only.' },
  ...downwardOnly(`${SERVER}/src`, [
    ['http', 'workers'],
    ['routes'],
    ['services'],
    ['db', 'adapters', 'geo'],
  ]),
  ...downwardOnly(MOBILE, [
    ['app'],
    ['src/components/business'],
    ['src/components/layout'],
    ['src/components/ui'],
    ['src/design-system'],
  ]),
  ...downwardOnly(MOBILE, [['app'], ['src/hooks'], ['src/store'], ['src/services']]),
  {
    target: [`${MOBILE}/src/components`, `${MOBILE}/src/design-system`],
    from: `${MOBILE}/src/store`,
    message: 'Components take data and callbacks.',
  },
];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/expo-env.d.ts', '.data', 'test-results']),
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.strict],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/explicit-function-return-type': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // RTK Query spells "no argument" and "no reply" as void.
      '@typescript-eslint/no-invalid-void-type': 'off',
      // Metro loads fonts and pictures through require.
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(otf|ttf|woff2|png)$'] }],
      // A schema and its type may share a name.
      '@typescript-eslint/no-redeclare': 'off',
    },
  },
  {
    settings: {
      'import/ignore': ['node_modules'],
      'import/resolver': {
        typescript: { project: `${import.meta.dirname}/${MOBILE}/tsconfig.json` },
      },
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: importZones },
      ],
      // The compiler checks these, and here they would parse every imported package.
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: [`${CORE}/src/**`],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...[
          'NewExpression[callee.name="Date"][arguments.length=0]',
          'CallExpression[callee.name="Date"]',
          'MemberExpression[object.name=/^(Date|performance)$/][property.name="now"]',
        ].map((selector) => ({ selector, message: 'Core never reads the clock; pass `now` in.' })),
      ],
    },
  },
  {
    files: [`${MOBILE}/**`],
    rules: {
      'no-console': ['error', { allow: ['warn', 'error'] }],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'react-native-paper',
              allowImportNames: bundledPaperNames,
              allowTypeImports: true,
              message: 'Add it to paper-subset.js first.',
            },
          ],
        },
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Alert', property: 'alert', message: 'It does nothing on the web.' },
        { object: 'StyleSheet', property: 'absoluteFillObject', message: 'It is gone on phones.' },
      ],
    },
  },
  {
    // Outside the app, a function named use… is no React hook.
    ignores: [`${MOBILE}/**`],
    rules: Object.fromEntries(
      expo
        .flatMap((config) => Object.keys(config.rules ?? {}))
        .filter((rule) => /^(react|react-hooks|expo)\//.test(rule))
        .map((rule) => [rule, 'off']),
    ),
  },
  {
    files: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
      // jest.mock factories cannot use imports.
      '@typescript-eslint/no-require-imports': 'off',
      // Playwright fixtures must destructure their first argument.
      'no-empty-pattern': 'off',
    },
  },
  prettier,
);
