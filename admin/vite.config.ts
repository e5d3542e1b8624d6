import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';

export default defineConfig({
    base: '/admin/',
    plugins: [react()],
    // MapLibre is one module of about 1,000 kB, loaded only with the tour editor.
    build: {chunkSizeWarningLimit: 1500},
});
