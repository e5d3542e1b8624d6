import {assertReleaseModules} from '../assertReleaseModules';

describe('assertReleaseModules', () => {
    it.each([
        'dev/stand-ins/DevClock.ts',
        'node_modules/react-native-web/dist/index.js',
        'node_modules/sql.js/dist/sql-wasm.js',
    ])('rejects %s', modulePath => {
        expect(() => assertReleaseModules('/miette', ['/miette/index.js', `/miette/${modulePath}`])).toThrow(
            `development modules: ${modulePath}`,
        );
    });

    it('accepts other directories named dev', () => {
        const modulePaths = ['/home/dev/miette/index.js', '/home/dev/miette/node_modules/library/dev/index.js'];

        expect(() => assertReleaseModules('/home/dev/miette', modulePaths)).not.toThrow();
    });
});
