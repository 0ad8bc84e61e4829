import js from '@eslint/js'
import queryPlugin from '@tanstack/eslint-plugin-query'
import reactHooks from 'eslint-plugin-react-hooks'
import { defineConfig, globalIgnores } from 'eslint/config'
import typescript from 'typescript-eslint'

const testFiles = ['**/*.test.ts', 'e2e/**']

const deviceLibraries = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@react-native-async-storage/*',
    '@react-native-clipboard/*',
    '@react-native-community/netinfo',
    '@react-native-documents/*',
    '@tonewell/*',
    'react-native-audio-api',
    'react-native-bootsplash',
    'react-native-cloud-storage',
    'react-native-haptic-feedback',
    'react-native-iap',
    'react-native-keychain',
    'react-native-localize',
    'react-native-nitro-*',
    'react-native-quick-*',
    'react-native-share',
    'react-native-zip-archive',
  ],
  message: 'Only src/platform imports a library that reaches the device.',
}
const platform = {
  group: ['@/platform/*', '**/platform/*'],
  message: 'Only entry points import src/platform.',
}
const devCode = { group: ['@dev/*', '**/dev/*'], message: 'Nothing that ships imports dev/.' }
const screens = {
  group: ['@/screens/*', '**/screens/*'],
  message: 'Imports point one way: screens, features, services.',
}
const features = {
  group: ['@/features/*', '**/features/*'],
  message: 'Components and services know no feature.',
}

function restrictImports(files, patterns) {
  return {
    files,
    ignores: testFiles,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  }
}

export default defineConfig(
  globalIgnores(['**/build/', 'android/', 'ios/', 'modules/*/nitrogen/', '.preview-data/']),
  js.configs.recommended,
  typescript.configs.recommended,
  queryPlugin.configs['flat/recommended'],
  { files: ['{src,dev}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['{src,dev,bench,modules}/**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['**/*.{js,mjs}'],
    rules: { 'no-undef': 'off', '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['src/{features,screens,platform}/**'],
    ignores: testFiles,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: ':function CallExpression[callee.object.name="z"]',
          message: 'Declare a schema at module level: building one allocates tens of kilobytes.',
        },
      ],
    },
  },
  restrictImports(['src/**'], [deviceLibraries, platform, devCode]),
  restrictImports(['src/features/**'], [deviceLibraries, platform, devCode, screens]),
  restrictImports(
    ['src/{components,services,theme,database,i18n,utils}/**'],
    [deviceLibraries, platform, devCode, screens, features]
  ),
  restrictImports(['src/platform/**'], [devCode, screens]),
  restrictImports(['index.js', 'modules/*/src/**'], [devCode])
)
