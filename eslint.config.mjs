import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import importX from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const MOBILE = 'packages/mobile';
const SRC = `${MOBILE}/src`;
const TESTS = '**/*.test.{ts,tsx}';

// Each layer may import only the layers after it.
const LAYERS = [
  'navigation',
  'screens',
  'hooks',
  'components',
  'context',
  'stores',
  'services',
  'domain',
];

const screenAreas = readdirSync(new URL(`${SRC}/screens`, import.meta.url));

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `${SRC}/${layer}`,
    from: LAYERS.slice(0, index + 1).map(name => `${SRC}/${name}`),
    message: `Imports run one way: ${LAYERS.join(' → ')}.`,
  })),
  ...screenAreas.map(area => ({
    target: `${SRC}/screens/${area}`,
    from: `${SRC}/screens`,
    except: [area],
    message: 'Screen areas do not import each other.',
  })),
  {
    target: [SRC, `${MOBILE}/App.tsx`, `${MOBILE}/index.js`],
    from: `${MOBILE}/dev`,
    message: 'Production code never imports dev/.',
  },
  {
    target: [
      ...LAYERS.map(layer => `${SRC}/${layer}`),
      `${MOBILE}/App.tsx`,
      `${MOBILE}/dev`,
    ],
    from: `${SRC}/native`,
    message: 'Only the phone entry point imports native/.',
  },
  {
    target: `${SRC}/components`,
    from: `${SRC}/context/ServicesContext.ts`,
    message: 'Shared components take props and fetch nothing.',
  },
];

export default typescript.config(
  {
    ignores: [
      'build',
      'packages/server',
      `${MOBILE}/{android,ios}`,
      '**/generated',
    ],
  },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    plugins: { 'import-x': importX },
    settings: { 'import-x/resolver-next': [createTypeScriptImportResolver()] },
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      'import-x/no-duplicates': 'error',
    },
  },
  {
    files: ['**/*.config.js'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: [`${MOBILE}/**/*.{ts,tsx}`],
    ...reactHooks.configs.flat.recommended,
  },
  {
    files: [`${MOBILE}/**/*.{js,ts,tsx}`],
    ignores: [TESTS],
    rules: {
      'import-x/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: importZones },
      ],
    },
  },
  {
    files: [`${SRC}/**`, `${MOBILE}/App.tsx`],
    ignores: [`${SRC}/theme/**`, `${SRC}/native/**/*.test.*`],
    rules: {
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Entry points choose stand-ins.' },
      ],
      'no-restricted-properties': [
        'error',
        {
          object: 'jest',
          property: 'mock',
          message: 'Pass a fake in instead.',
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Colours belong in the theme.',
        },
        {
          selector:
            'ImportDeclaration[source.value="lucide-react-native"][importKind="value"]',
          message:
            'Import each icon from lucide-react-native/icons/, or all are bundled.',
        },
      ],
    },
  },
  {
    files: [`${SRC}/{domain,services,stores}/**`],
    ignores: [TESTS],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex:
                '^(react|react-native.*|@react-.*|zustand|@tanstack/react-query)$',
              allowTypeImports: true,
              message: 'This code outlives screens, so it does not use React.',
            },
          ],
        },
      ],
    },
  }
);
