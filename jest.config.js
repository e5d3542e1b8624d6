/** Packages that publish JSX, Flow or only ES modules, none of which Jest runs untransformed. */
const APP_PACKAGES = ['(jest-)?react-native[^/]*', '@react-native[^/]*', '@rneui', 'cheap-ruler', 'typeorm', 'uuid'];
const NODE_PACKAGES = ['cheap-ruler', 'content-disposition', 'cookie'];

const createIgnorePattern = packages => `node_modules/(?!(.*/node_modules/)?(${packages.join('|')})/)`;

const createAppProject = (platform, testMatch) => ({
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: {defaultPlatform: platform, platforms: ['android', 'ios', 'native']},
    testMatch,
    transformIgnorePatterns: [createIgnorePattern(APP_PACKAGES)],
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
});

const createNodeProject = (displayName, testMatch) => ({
    displayName,
    testMatch,
    transform: {
        '\\.[jt]s$': [
            'babel-jest',
            {
                configFile: false,
                presets: [['@babel/preset-env', {targets: {node: 'current'}}], '@babel/preset-typescript'],
            },
        ],
    },
    transformIgnorePatterns: [createIgnorePattern(NODE_PACKAGES)],
});

module.exports = {
    testTimeout: 120_000,
    workerIdleMemoryLimit: '1500MB',
    projects: [
        createNodeProject('domain', ['<rootDir>/domain/__tests__/**/*.test.ts']),
        createNodeProject('server', ['<rootDir>/server/__tests__/**/*.test.ts']),
        createNodeProject('tools', ['<rootDir>/{admin,bench,dev,scripts}/__tests__/**/*.test.ts']),
        createAppProject('ios', ['<rootDir>/__tests__/**/*.test.{ts,tsx}']),
        createAppProject('android', ['<rootDir>/__tests__/{acceptance,adapters}/**/*.test.{ts,tsx}']),
    ],
};
