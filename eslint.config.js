const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

/** Lowest first. A directory may import from its own row and from the rows above it. */
const LAYERS = [
    ['geo'],
    ['model'],
    ['ports'],
    ['storage', 'i18n', 'theme'],
    ['services'],
    ['store'],
    ['providers', 'hooks', 'components', 'navigation'],
];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'playwright.config.ts'];

const toSourcePaths = (directories) => directories.map((directory) => `./src/${directory}`);

const IMPORT_ZONES = [
    ...LAYERS.map((directories, index) => ({
        target: toSourcePaths(directories),
        from: toSourcePaths([...LAYERS.slice(index + 1).flat(), 'platform']),
    })),
    { target: './src/App.tsx', from: './src/platform' },
    { target: './src/platform', from: toSourcePaths(['storage', ...LAYERS.slice(4).flat()]) },
    { target: ['./src', './index.ts'], from: ['./dev', './test'] },
];

module.exports = defineConfig([
    globalIgnores(['build', 'dev/dist', 'android', 'ios', '**/.expo']),
    expoConfig,
    { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
    { files: ['**/*.{ts,tsx}'], extends: [typescriptEslint.configs.recommended] },
    {
        rules: {
            'import/order': [
                'error',
                {
                    groups: ['builtin', 'external', 'parent', 'sibling'],
                    alphabetize: { order: 'asc', caseInsensitive: true },
                },
            ],
        },
    },
    {
        files: ['**/*.{ts,tsx}'],
        ignores: TEST_FILES,
        languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
        rules: {
            'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
            '@typescript-eslint/no-floating-promises': 'error',
            '@typescript-eslint/no-non-null-assertion': 'error',
        },
    },
    {
        files: ['src/{geo,model,i18n,storage,services}/**'],
        ignores: TEST_FILES,
        rules: {
            'no-restricted-imports': [
                'error',
                {
                    patterns: [
                        {
                            regex: '^@?(react|expo)',
                            message: 'This layer must run in Node and with no screen.',
                        },
                    ],
                },
            ],
        },
    },
]);
