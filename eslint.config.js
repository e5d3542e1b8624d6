const reactNativeConfig = require('@react-native/eslint-config/flat');

const forbidDirectories = directories => ({
    regex: `^(\\.\\.?/)+(${directories.join('|')})(/|$)`,
    message: 'Imports run one way; see docs/architecture.md.',
});

const NATIVE_LIBRARIES = {
    group: [
        '@dr.pogodin/*',
        '@maplibre/maplibre-react-native',
        '@notifee/*',
        '@react-native-async-storage/*',
        '@react-native-community/*',
        '@sayem314/*',
        '@sentry/*',
        '@stripe/*',
        'react-native-config',
        'react-native-get-random-values',
        'react-native-keychain',
        'react-native-localize',
        'react-native-navigation',
        'react-native-nfc-manager',
        'react-native-passkey',
        'react-native-sqlite-storage',
        'react-native-track-player',
    ],
    message: 'Only src/adapters/native/ imports a native library.',
};
const NODE_MODULES = {group: ['node:*'], message: 'React Native has no Node modules.'};
const OUTSIDE_APP = ['dev', 'server', 'admin', 'domain'];

const restrictImports = (files, patterns) => ({files, rules: {'no-restricted-imports': ['error', {patterns}]}});
const restrictAppLayer = (files, higherLayers) =>
    restrictImports(files, [
        forbidDirectories([...OUTSIDE_APP, 'adapters/native', ...higherLayers]),
        NATIVE_LIBRARIES,
        NODE_MODULES,
    ]);

/** Present in Node or Chromium, and missing or incomplete in Hermes and React Native. */
const MISSING_GLOBALS = [
    'Buffer',
    'DOMException',
    'TextDecoder',
    'URL',
    'crypto',
    'document',
    'localStorage',
    'location',
    'navigator',
    'process',
    'structuredClone',
    'window',
];
const MISSING_PROPERTIES = [
    {object: 'AbortSignal'},
    {object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat']},
    {property: 'throwIfAborted'},
    {property: 'toSorted'},
];

module.exports = [
    {ignores: ['**/build/', '**/dist/', '.dev-data/', 'android/', 'ios/', 'test-results/', 'vendor/']},
    ...reactNativeConfig,
    {rules: {curly: 'error', 'no-void': ['error', {allowAsStatement: true}]}},
    {files: ['**/*.{ts,tsx}'], rules: {'@typescript-eslint/no-explicit-any': 'error'}},
    {
        files: ['src/**', 'domain/src/**'],
        rules: {
            'no-restricted-globals': ['error', ...MISSING_GLOBALS],
            'no-restricted-properties': ['error', ...MISSING_PROPERTIES],
        },
    },
    restrictAppLayer(['src/**'], []),
    restrictAppLayer(['src/components/**'], ['screens']),
    restrictAppLayer(['src/hooks/**'], ['screens', 'components']),
    restrictAppLayer(['src/services/**'], ['screens', 'components', 'hooks']),
    restrictAppLayer(
        ['src/{adapters,entities,factories,migrations,styles,utils}/**'],
        ['screens', 'components', 'hooks', 'services'],
    ),
    restrictImports(
        ['src/adapters/native/**'],
        [forbidDirectories([...OUTSIDE_APP, 'screens', 'hooks', 'services']), NODE_MODULES],
    ),
    restrictImports(['index.js'], [forbidDirectories(OUTSIDE_APP)]),
    restrictImports(['domain/src/**'], [forbidDirectories(['src', 'server', 'admin', 'dev']), NODE_MODULES]),
    restrictImports(['server/src/**'], [forbidDirectories(['src', 'admin/src', 'dev', 'domain'])]),
    restrictImports(['admin/src/**'], [forbidDirectories(['src', 'server', 'dev', 'domain'])]),
];
