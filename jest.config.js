const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };

module.exports = {
    projects: [
        {
            displayName: 'logic',
            testEnvironment: 'node',
            testMatch: ['<rootDir>/{lib,locales,utils}/**/__tests__/**/*.test.ts'],
            moduleNameMapper,
            setupFiles: ['<rootDir>/test/seed-properties.ts'],
        },
    ],
};
