// Loads under React Native's Jest preset, where the server's own modules do not: import only types from them.
import {spawn, type ChildProcess} from 'node:child_process';
import {join} from 'node:path';
import type {Session} from '@miette/domain';
import type {ReceivedEmail} from '../server/Inbox';
import {TEST_LOGINS} from '../server/testLogins';
import type {Faults} from './testRoutes';

export interface SpawnOptions {
    /** Defaults to Monday 14 June 2027, 10:30 in Paris. */
    now?: Date | string;
    /** By default the clock stands still until `advanceClock`. */
    isClockRunning?: boolean;
    /** Leaves the database without the fixture. */
    isEmpty?: boolean;
    /** Overrides variables of the server's configuration. */
    environment?: Record<string, string>;
}

export interface ReadyMessage {
    apiUrl: string;
    databaseUrl: string;
    /** The fixture's tour, or an empty string with `isEmpty`. */
    tourId: string;
    nowMs: number;
    offsetMs: number;
}

export interface SpawnedServer extends Pick<ReadyMessage, 'apiUrl' | 'databaseUrl' | 'tourId'> {
    getNow(): Date;
    advanceClock(durationMs: number): Promise<void>;
    readSignInCode(email: string): Promise<string>;
    /** Sends the queued e-mails first. Returns them oldest first. */
    listEmails(): Promise<ReceivedEmail[]>;
    /** Uses no code, so it does not count towards the address's limits. */
    signInCustomer(email?: string): Promise<Session>;
    signInOperator(email?: string): Promise<Session>;
    /** Runs every job once, without waiting for its interval. */
    runJobs(): Promise<void>;
    /** Replaces the active faults; `{}` clears them. */
    setFaults(faults: Faults): Promise<void>;
    /** Also drops the database. */
    stopServer(): Promise<void>;
}

function waitUntilReady(child: ChildProcess): Promise<ReadyMessage> {
    return new Promise((resolve, reject) => {
        let errorOutput = '';
        child.stderr?.on('data', chunk => (errorOutput += chunk));
        child.once('message', (message: ReadyMessage) => resolve(message));
        child.once('error', reject);
        child.once('close', exitCode => reject(new Error(`Server exited with code ${exitCode}: ${errorOutput}`)));
    });
}

async function requestJson<Body>(url: string, body?: object): Promise<Body> {
    const post = {method: 'POST', headers: {'content-type': 'application/json'}, body: JSON.stringify(body)};
    const response = await fetch(url, body && post);
    if (!response.ok) {
        throw new Error(`${url} returned ${response.status}: ${await response.text()}`);
    }
    return response.json();
}

/** Starts the real server in a child process, with its own port, database, inbox, Stripe fake and clock. */
export async function spawnServer(options: SpawnOptions = {}): Promise<SpawnedServer> {
    const child = spawn(
        process.execPath,
        ['--require', 'tsx/cjs', join(__dirname, 'serverProcess.ts'), JSON.stringify(options)],
        {
            cwd: __dirname,
            stdio: ['ignore', 'inherit', 'pipe', 'ipc'],
        },
    );
    const exit = new Promise(resolve => child.once('exit', resolve));
    const {apiUrl, databaseUrl, tourId, nowMs, offsetMs} = await waitUntilReady(child);
    child.stderr?.pipe(process.stderr);
    const devUrl = `${apiUrl}/dev`;
    let advancedMs = 0;
    return {
        apiUrl,
        databaseUrl,
        tourId,
        getNow: () => new Date((options.isClockRunning ? Date.now() + offsetMs : nowMs) + advancedMs),
        advanceClock: async durationMs => {
            await requestJson(`${devUrl}/clock`, {advanceMs: durationMs});
            advancedMs += durationMs;
        },
        readSignInCode: async email =>
            (await requestJson<{code: string}>(`${devUrl}/sign-in-code?email=${encodeURIComponent(email)}`)).code,
        listEmails: () => requestJson(`${devUrl}/emails`),
        signInCustomer: (email = TEST_LOGINS.customerEmail) => requestJson(`${devUrl}/sessions`, {email, kind: 'app'}),
        signInOperator: (email = TEST_LOGINS.operatorEmail) =>
            requestJson(`${devUrl}/sessions`, {email, kind: 'operator'}),
        runJobs: () => requestJson(`${devUrl}/jobs`, {}),
        setFaults: faults => requestJson(`${devUrl}/faults`, faults),
        stopServer: async () => {
            if (child.connected) {
                child.disconnect();
            }
            await exit;
        },
    };
}
