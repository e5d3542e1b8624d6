import {once} from 'node:events';
import {createServer} from 'node:net';
import {assertPortsAreFree} from '../ports';

const server = createServer();

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => once(server.close(), 'close'));

describe('assertPortsAreFree', () => {
    it('names the port that is in use and the server that needs it', async () => {
        const {port} = server.address();

        const assertion = assertPortsAreFree({api: 0, backOffice: port});

        await expect(assertion).rejects.toThrow(`Port ${port}, which the back office needs, is in use.`);
    });
});
