const {buildSync} = require('esbuild');
const {dependencies} = require('./package.json');

// Usage: node build.js [output directory]
buildSync({
    absWorkingDir: __dirname,
    entryPoints: ['src/main.ts', 'src/migrate.ts'],
    outdir: process.argv[2] ?? 'dist',
    bundle: true,
    platform: 'node',
    target: 'node20',
    // @miette/domain is TypeScript source, so it is bundled with its own dependencies.
    external: Object.keys(dependencies).filter(name => name !== '@miette/domain'),
});
