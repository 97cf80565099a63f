const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };

/** The phone's adapters and the screens, with React Native's modules for that platform. */
function phoneProject(platform) {
    return {
        displayName: platform,
        preset: `jest-expo/${platform}`,
        testMatch: ['<rootDir>/{device,app}/**/__tests__/**/*.test.{ts,tsx}'],
        // No test uses snapshots, and Jest crashes when it transpiles both presets' resolvers at once.
        snapshotResolver: undefined,
        resolver: 'react-native-worklets/jest/resolver',
        setupFiles: [
            'react-native-gesture-handler/jestSetup',
            '<rootDir>/test/phone/native-module-mocks.ts',
        ],
        moduleNameMapper: {
            '\\.css$': '<rootDir>/test/phone/no-styles.ts',
            '^lucide-react-native/icons/(.*)$':
                '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
            // Metro resolves the `react-native` field of these packages, and Jest `main`.
            '^(@gorhom/bottom-sheet|@backpackapp-io/react-native-toast)$': '$1/src',
            ...moduleNameMapper,
        },
        transformIgnorePatterns: [
            '/node_modules/(?!(jest-)?expo|@expo|@?react-native|@react-navigation|standard-navigation|@rn-primitives|@gorhom|@shopify|@backpackapp-io|nativewind)',
            '/node_modules/(react-native-worklets/plugin|@react-native/babel-preset)/',
        ],
    };
}

module.exports = {
    projects: [
        {
            displayName: 'logic',
            testEnvironment: 'node',
            testMatch: ['<rootDir>/{dev,lib,locales,scripts,utils}/**/__tests__/**/*.test.ts'],
            moduleNameMapper,
            setupFiles: ['<rootDir>/test/seed-properties.ts'],
        },
        phoneProject('ios'),
        phoneProject('android'),
    ],
    // The first test of a file also pays for compiling what it loads.
    testTimeout: 180_000,
};
