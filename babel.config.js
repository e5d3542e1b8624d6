module.exports = {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
        // TypeORM's published code contains static blocks.
        '@babel/plugin-transform-class-static-block',
        // zod's published code contains `export * as`.
        '@babel/plugin-transform-export-namespace-from',
    ],
};
