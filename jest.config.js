const androidPreset = require('jest-expo/android/jest-preset');

/** These need Babel, for ES module syntax or for worklets. */
const TRANSFORMED_PACKAGES = [
    '@exodus/bytes',
    '@gorhom',
    '@mapbox/tilebelt',
    '@maplibre',
    '@reduxjs',
    '@rneui',
    'cheap-ruler',
    'd3-',
    'encoding-sniffer',
    'flatbush',
    'flatqueue',
    'immer',
    'internmap',
    'p-queue',
    'p-timeout',
    'react-error-boundary',
    'react-redux',
    'standard-navigation',
    'uuid',
];

const commonOptions = {
    roots: ['<rootDir>/src', '<rootDir>/test'],
    transformIgnorePatterns: androidPreset.transformIgnorePatterns.map((pattern) =>
        pattern.replace('(?!(', `(?!(${TRANSFORMED_PACKAGES.join('|')}|`),
    ),
};

function createPhoneProject(system) {
    return {
        displayName: system,
        preset: `jest-expo/${system}`,
        ...commonOptions,
        transform: {
            '\\.mjs$': 'babel-jest',
            '\\.(wav|gpx)$': 'jest-expo/src/preset/assetFileTransformer.js',
        },
        testMatch: ['**/*.phone.test.{ts,tsx}'],
        resolver: 'react-native-worklets/jest/resolver.js',
        setupFiles: [
            'react-native-gesture-handler/jestSetup',
            '<rootDir>/test/support/mockNativeLibraries.ts',
        ],
        clearMocks: true,
    };
}

module.exports = {
    testTimeout: 120_000,
    projects: [
        {
            displayName: 'node',
            ...commonOptions,
            transform: { '\\.(ts|js|mjs)$': 'babel-jest' },
            testMatch: ['**/*.test.ts', '!**/*.phone.test.ts'],
        },
        createPhoneProject('android'),
        createPhoneProject('ios'),
    ],
};
