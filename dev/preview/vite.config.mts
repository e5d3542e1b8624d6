import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';

// Libraries such as react-native-svg publish their browser code as `.web.js`.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

export default defineConfig(({mode}) => ({
    appType: 'mpa',
    cacheDir: '../../node_modules/.vite/preview',
    plugins: [react()],
    define: {global: 'globalThis', __DEV__: mode === 'development'},
    resolve: {
        alias: {'react-native': 'react-native-web'},
        extensions,
        // The default adds `jsnext:main`, which loads a second copy of moment without its locales.
        mainFields: ['browser', 'module', 'main'],
    },
    optimizeDeps: {
        entries: ['*.html', 'documentsWorker.ts'],
        rolldownOptions: {resolve: {extensions}, moduleTypes: {'.js': 'jsx', '.png': 'dataurl'}},
    },
    build: {
        // A service worker controls only the pages of its own directory.
        assetsDir: '',
        // TypeORM reads a migration's timestamp from its class name.
        minify: false,
        reportCompressedSize: false,
        rolldownOptions: {input: 'phone.html', moduleTypes: {'.js': 'jsx'}},
    },
}));
