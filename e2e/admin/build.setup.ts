import {test} from '@playwright/test';
import {join} from 'node:path';

test('builds the back office', async () => {
    const {build} = await import('vite');
    await build({root: join(__dirname, '../../admin'), logLevel: 'warn'});
});
