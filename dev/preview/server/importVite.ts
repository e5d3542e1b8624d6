/** tsx converts a static import to CommonJS, which breaks the helper functions that Vite copies into a bundle. */
export function importVite(): Promise<typeof import('vite')> {
    return import('vite');
}
