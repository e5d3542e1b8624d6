const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {withSentryConfig} = require('@sentry/react-native/metro');
const babelConfig = require('./babel.config');

const config = mergeConfig(getDefaultConfig(__dirname), {
    // Metro's cache key does not include the Babel configuration.
    cacheVersion: JSON.stringify(babelConfig),
    // TypeORM requires sql.js as an optional driver. It is installed only for the tests and the browser preview.
    resolver: {blockList: [/node_modules[/\\]sql\.js[/\\]/]},
});

module.exports = withSentryConfig(config, {includeWebReplay: false, includeWebFeedback: false});
