import {CleanupStack} from '../CleanupStack';

describe('CleanupStack', () => {
    it('runs the newest cleanup first', async () => {
        const cleanups = new CleanupStack();
        const stoppedNames = [];
        cleanups.addCleanup(async () => stoppedNames.push('database'));
        cleanups.addCleanup(async () => stoppedNames.push('server'));

        await cleanups.runCleanups();

        expect(stoppedNames).toEqual(['server', 'database']);
    });

    it('runs the remaining cleanups after one has failed', async () => {
        const cleanups = new CleanupStack();
        const dropDatabase = jest.fn(async () => {});
        cleanups.addCleanup(dropDatabase);
        cleanups.addCleanup(() => Promise.reject(new Error('close failed')));

        await expect(cleanups.runCleanups()).rejects.toThrow('close failed');

        expect(dropDatabase).toHaveBeenCalledTimes(1);
    });
});
