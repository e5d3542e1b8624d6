const {version: babelRuntimeVersion} = require('@babel/runtime/package.json');

module.exports = {
    // Without the version, Babel assumes 7.0 and copies every newer helper into each module that uses it.
    presets: [['module:@react-native/babel-preset', {enableBabelRuntime: babelRuntimeVersion}]],
    plugins: [
        // TypeORM's published code contains static blocks.
        '@babel/plugin-transform-class-static-block',
        // zod's published code contains `export * as`.
        '@babel/plugin-transform-export-namespace-from',
    ],
};
