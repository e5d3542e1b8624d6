import {execFileSync, spawn, spawnSync} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {mkdirSync, mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {request} from 'node:http';
import {join} from 'node:path';
import {SMTPServer} from 'smtp-server';
import {createDatabase, createTestDatabaseUrl, dropDatabase} from '../../dev/server/database';
import {createDevEnvironment} from '../../dev/server/devConfig';
import {connectDatabase} from '../src/database/dataSource';
import {OutboxEmailEntity} from '../src/entities';
import {runInParallel} from './support/builders';
import {waitUntil} from './support/time';

// Inside server/, so that the bundles resolve their dependencies as dist/ does.
const BUILD_ROOT = join(__dirname, '../build');

let outputDirectory;
let environment;

beforeAll(() => {
    mkdirSync(BUILD_ROOT, {recursive: true});
    outputDirectory = mkdtempSync(join(BUILD_ROOT, 'test-'));
    execFileSync(process.execPath, [join(__dirname, '../build.js'), outputDirectory]);
});

beforeEach(async () => {
    environment = {...createDevEnvironment(createTestDatabaseUrl(), outputDirectory), LOG_LEVEL: 'info'};
    await createDatabase(environment.DATABASE_URL);
});

afterEach(() => dropDatabase(environment.DATABASE_URL));

afterAll(() => rmSync(outputDirectory, {recursive: true}));

function runCommand(fileName, variables = {}) {
    return spawnSync(process.execPath, [join(outputDirectory, fileName)], {
        env: {...environment, ...variables},
        encoding: 'utf8',
    });
}

/** Appends the recipient of each e-mail that it receives to `recipients`. */
async function startSmtpServer(recipients) {
    const listener = new SMTPServer({
        disabledCommands: ['AUTH', 'STARTTLS'],
        disableReverseLookup: true,
        onData: (stream, {envelope}, done) => {
            recipients.push(envelope.rcptTo[0].address);
            stream.resume().on('end', done);
        },
    }).listen(0, '127.0.0.1');
    await once(listener, 'listening');
    return listener.unref();
}

async function enqueueEmails(addresses) {
    const dataSource = await connectDatabase(environment.DATABASE_URL);
    const now = new Date();
    const email = {
        subject: 'Hello',
        text: 'Hello',
        html: 'Hello',
        status: 'pending',
        attemptCount: 0,
        nextAttemptAt: now,
        createdAt: now,
    };
    await dataSource.manager.insert(
        OutboxEmailEntity,
        addresses.map(recipient => ({...email, id: randomUUID(), recipient})),
    );
    await dataSource.destroy();
}

describe('the production build', () => {
    it('holds no dev module or test login', () => {
        expect(readFileSync(join(outputDirectory, 'main.js'), 'utf8')).not.toMatch(/\/dev\/|miette\.test/);
    });

    it('exits and names a missing variable', () => {
        expect(runCommand('main.js', {JWT_SECRET: ''})).toMatchObject({
            status: 1,
            stderr: expect.stringContaining('JWT_SECRET is not set'),
        });
    });

    it('refuses to start with pending migrations', () => {
        expect(runCommand('main.js')).toMatchObject({status: 1, stderr: expect.stringContaining('pending migrations')});
    });

    it('applies each migration once', () => {
        const outputs = [runCommand('migrate.js').stdout, runCommand('migrate.js').stdout];

        expect(outputs).toEqual([expect.stringContaining('Applied CreateAccounts'), 'No pending migration\n']);
    });
});

describe('the production server', () => {
    let servers;

    beforeEach(() => {
        servers = [];
        runCommand('migrate.js');
    });

    afterEach(() => stopServers('SIGKILL'));

    async function stopServers(signal) {
        servers.forEach(({child}) => child.kill(signal));
        await Promise.all(servers.map(({exit}) => exit));
    }

    async function startServer(variables = {}) {
        const child = spawn(process.execPath, [join(outputDirectory, 'main.js')], {
            env: {...environment, ...variables},
        });
        const exit = once(child, 'exit');
        servers.push({child, exit});
        let log = '';
        child.stdout.on('data', chunk => (log += chunk));
        const waitForLog = text => waitUntil(() => log.includes(text));
        await waitForLog('Server listening');
        return {child, exit, waitForLog, apiUrl: /http:\/\/[\d.:]+/.exec(log)[0]};
    }

    it('starts without sample content', async () => {
        const {apiUrl} = await startServer();

        expect(await (await fetch(`${apiUrl}/tours`)).text()).toBe('[]');
    });

    it('has no dev route', async () => {
        const {apiUrl} = await startServer();

        expect((await fetch(`${apiUrl}/dev/clock`)).status).toBe(404);
    });

    it('answers a request in progress before it exits on SIGTERM', async () => {
        const {apiUrl, child, exit, waitForLog} = await startServer();
        const pendingRequest = request(`${apiUrl}/auth/passkey/sign-in/options`, {
            method: 'POST',
            headers: {'content-type': 'application/json'},
        });
        pendingRequest.write('{');
        await waitForLog('incoming request');

        child.kill('SIGTERM');
        await waitForLog('shutting down');
        const [response] = await once(pendingRequest.end('}'), 'response');

        const [exitCode] = await exit;
        expect([response.statusCode, exitCode]).toEqual([200, 0]);
    });

    it('sends each queued e-mail once from two processes', async () => {
        const recipients = [];
        const smtpServer = await startSmtpServer(recipients);
        await runInParallel(2, () => startServer({SMTP_URL: `smtp://127.0.0.1:${smtpServer.address().port}`}));
        const addresses = Array.from({length: 25}, (_, index) => `shop${index}@miette.test`);

        await enqueueEmails(addresses);
        await waitUntil(() => new Set(recipients).size === addresses.length);
        await stopServers('SIGTERM');
        smtpServer.close();

        expect(recipients.sort()).toEqual(addresses.sort());
    });
});
