const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {withSentryConfig} = require('@sentry/react-native/metro');

const config = mergeConfig(getDefaultConfig(__dirname), {
    // TypeORM requires sql.js as an optional driver. It is installed only for the tests and the browser preview.
    resolver: {blockList: [/node_modules[/\\]sql\.js[/\\]/]},
});

module.exports = withSentryConfig(config, {includeWebReplay: false, includeWebFeedback: false});
