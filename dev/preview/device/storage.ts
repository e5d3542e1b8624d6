import initSqlJs from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import type {KeyValueStore} from '../../../src/adapters/KeyValueStore';
import type {FakeNetwork} from '../../stand-ins/FakeNetwork';
import {SqlJsDriver} from '../../stand-ins/SqlJsDriver';
import documentsWorkerUrl from '../documentsWorker?worker&url';
import {DOCUMENTS_PATH} from '../routes';
import {CacheFileStore} from './CacheFileStore';

const DATABASE_PATH = 'miette.sqlite';

export const keyValueStore: KeyValueStore = {
    getItem: async key => localStorage.getItem(`app.${key}`),
    setItem: async (key, value) => localStorage.setItem(`app.${key}`, value),
    removeItem: async key => localStorage.removeItem(`app.${key}`),
};

async function startDocumentsWorker(): Promise<void> {
    const {serviceWorker} = navigator;
    await serviceWorker.register(documentsWorkerUrl, {type: 'module'});
    // A page has no controller on its first visit and after a hard reload.
    if (!serviceWorker.controller) {
        const controllerChange = new Promise(resolve => serviceWorker.addEventListener('controllerchange', resolve));
        (await serviceWorker.ready).active?.postMessage('claim');
        await controllerChange;
    }
}

export async function openFileStore(network: FakeNetwork): Promise<CacheFileStore> {
    await startDocumentsWorker();
    return new CacheFileStore(await caches.open(DOCUMENTS_PATH), network);
}

export async function openSqliteDriver(fileStore: CacheFileStore): Promise<SqlJsDriver> {
    const storedFile = (await fileStore.hasFile(DATABASE_PATH)) ? await fileStore.readFile(DATABASE_PATH) : undefined;
    return new SqlJsDriver(
        () => initSqlJs({locateFile: () => sqlWasmUrl}),
        storedFile && new Uint8Array(await storedFile.arrayBuffer()),
        databaseFile => fileStore.writeFile(DATABASE_PATH, new Blob([databaseFile.slice()])),
    );
}
