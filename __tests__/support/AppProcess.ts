import initSqlJs from 'sql.js';
import {SqlJsDriver} from '../../dev/stand-ins/SqlJsDriver';
import type {Adapters} from '../../src/adapters/Adapters';
import type {HttpRequest} from '../../src/adapters/HttpTransport';
import type {Navigator} from '../../src/adapters/Navigator';
import {createServices} from '../../src/services/createServices';
import {restoreServices, startServices} from '../../src/services/startServices';
import type {FakePhone} from './FakePhone';

export function createMockNavigator(): jest.Mocked<Navigator> {
    return {
        registerScreen: jest.fn(),
        subscribeToLaunch: jest.fn().mockReturnValue(() => {}),
        subscribeToVisibility: jest.fn(),
        showTabs: jest.fn(),
        setLabels: jest.fn(),
        selectTab: jest.fn(),
        setTitle: jest.fn(),
        pushScreen: jest.fn(),
        replaceStack: jest.fn(),
        popScreen: jest.fn(),
        popToRoot: jest.fn(),
        showModal: jest.fn().mockResolvedValue(undefined),
        dismissModal: jest.fn(),
    };
}

/** One run of the app's services on a phone. Once it is killed, none of its I/O calls starts or returns. */
export class AppProcess {
    readonly services;
    isKilled = false;
    private readonly killed: Promise<void>;
    private remainingStepCount = Infinity;
    private resolveKilled!: () => void;
    private stopServices?: () => void;

    constructor(phone: FakePhone) {
        this.services = createServices(this.createAdapters(phone));
        this.killed = new Promise(resolve => {
            this.resolveKilled = resolve;
        });
    }

    async startProcess() {
        await restoreServices(this.services);
        this.stopServices = startServices(this.services);
        await this.services.bookingStore.loadBookings();
    }

    killProcess() {
        this.isKilled = true;
        this.stopServices?.();
        this.resolveKilled();
    }

    /** Each I/O call has two steps: its start, and its return after it has taken effect. */
    killAfterSteps(stepCount: number) {
        this.remainingStepCount = stepCount;
    }

    rejectOnKill<Result>(task: Promise<Result>) {
        return Promise.race([task, this.killed.then(() => Promise.reject(new Error('The process was killed')))]);
    }

    private createAdapters(phone: FakePhone): Adapters {
        const adapters = phone.createAdapters(createMockNavigator());
        const writeDatabaseFile = async (databaseFile: Uint8Array) => {
            phone.sqliteDriver.databaseFile = databaseFile;
        };
        const sendRequest = this.interceptFunction(async (url: string, request: HttpRequest) => {
            const response = await adapters.httpTransport(url, request);
            const text = await response.text();
            return {status: response.status, text: async () => text};
        });
        return {
            ...adapters,
            fileStore: this.interceptMethods(adapters.fileStore, ['getFileUrl']),
            // A request fails instead of hanging, because its timeout would keep the Jest worker alive.
            httpTransport: (url, request) => this.rejectOnKill(sendRequest(url, request)),
            keyValueStore: this.interceptMethods(adapters.keyValueStore),
            notificationScheduler: this.interceptMethods(adapters.notificationScheduler),
            sqliteDriver: new SqlJsDriver(
                initSqlJs,
                phone.sqliteDriver.databaseFile,
                this.interceptFunction(writeDatabaseFile),
            ),
            tokenStore: this.interceptMethods(adapters.tokenStore),
        };
    }

    private interceptMethods<Adapter extends object>(adapter: Adapter, synchronousNames: PropertyKey[] = []) {
        return new Proxy(adapter, {
            get: (target, name) => {
                const method = Reflect.get<object, PropertyKey>(target, name).bind(target);
                return synchronousNames.includes(name) ? method : this.interceptFunction(method);
            },
        });
    }

    private interceptFunction<Args extends unknown[], Result>(callAdapter: (...args: Args) => Promise<Result>) {
        return async (...args: Args) => {
            await this.countStep();
            return callAdapter(...args).finally(() => this.countStep());
        };
    }

    /** Never resolves in a killed process. */
    private async countStep() {
        if (this.remainingStepCount-- === 0) {
            this.killProcess();
        }
        if (this.isKilled) {
            await new Promise(() => {});
        }
    }
}
