import {execFileSync, spawn, spawnSync} from 'node:child_process';
import {once} from 'node:events';
import {mkdirSync, mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {request} from 'node:http';
import {join} from 'node:path';
import {createDatabase, createTestDatabaseUrl, dropDatabase} from '../../dev/server/database';
import {createDevEnvironment} from '../../dev/server/devConfig';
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
    let child;
    let exit;
    let log;
    let apiUrl;

    beforeEach(async () => {
        runCommand('migrate.js');
        child = spawn(process.execPath, [join(outputDirectory, 'main.js')], {env: environment});
        exit = once(child, 'exit');
        log = '';
        child.stdout.on('data', chunk => (log += chunk));
        await waitUntil(() => log.includes('Server listening') || child.exitCode !== null);
        apiUrl = /http:\/\/[\d.:]+/.exec(log)[0];
    });

    afterEach(async () => {
        child.kill('SIGKILL');
        await exit;
    });

    it('starts without sample content', async () => {
        expect(await (await fetch(`${apiUrl}/tours`)).text()).toBe('[]');
    });

    it('has no dev route', async () => {
        expect((await fetch(`${apiUrl}/dev/clock`)).status).toBe(404);
    });

    it('answers a request in progress before it exits on SIGTERM', async () => {
        const pendingRequest = request(`${apiUrl}/auth/passkey/sign-in/options`, {
            method: 'POST',
            headers: {'content-type': 'application/json'},
        });
        pendingRequest.write('{');
        await waitUntil(() => log.includes('incoming request'));

        child.kill('SIGTERM');
        await waitUntil(() => log.includes('shutting down'));
        const [response] = await once(pendingRequest.end('}'), 'response');

        const [exitCode] = await exit;
        expect([response.statusCode, exitCode]).toEqual([200, 0]);
    });
});
