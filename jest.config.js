const androidPreset = require('jest-expo/android/jest-preset');

/** Published as ES modules only, which Jest cannot load untransformed. */
const ES_MODULE_PACKAGES = [
    '@exodus/bytes',
    '@mapbox/tilebelt',
    '@maplibre',
    '@reduxjs',
    '@rneui',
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

const transformIgnorePatterns = androidPreset.transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
);
const roots = ['<rootDir>/src', '<rootDir>/test'];

function createPhoneProject(system) {
    return {
        displayName: system,
        preset: `jest-expo/${system}`,
        roots,
        testMatch: ['**/*.phone.test.{ts,tsx}'],
        resolver: 'react-native-worklets/jest/resolver.js',
        setupFiles: ['react-native-gesture-handler/jestSetup'],
        clearMocks: true,
        transformIgnorePatterns,
    };
}

module.exports = {
    testTimeout: 120_000,
    projects: [
        {
            displayName: 'node',
            roots,
            testMatch: ['**/*.test.ts', '!**/*.phone.test.ts'],
            transformIgnorePatterns,
        },
        createPhoneProject('android'),
        createPhoneProject('ios'),
    ],
};
