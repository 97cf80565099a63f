import { type DBSchema, type IDBPObjectStore, openDB } from 'idb';
import { useSwitches } from '@/dev/switches';
import type { Files } from '@/lib/catalog/files';

const ROOT = `${location.origin}/phone/`;
const DOCUMENTS = `${ROOT}documents/`;
const CACHE = `${ROOT}cache/`;

/** Where the stand-in camera leaves its captures. */
export const CAMERA_FOLDER = `${CACHE}Camera/`;
const TEMPORARY_FOLDERS = [CAMERA_FOLDER, `${CACHE}ImageManipulator/`];

const FREE_BYTES = { ample: 32e9, low: 60e6, full: 0 };

/** A folder is an empty entry whose name ends with a slash. public/file-worker.js reads it too. */
interface Disk extends DBSchema {
    entries: { key: [folder: string, name: string]; value: Uint8Array };
}
type Entries = IDBPObjectStore<Disk, ['entries'], 'entries', 'readwrite'>;

const disk = openDB<Disk>('phone', 1, {
    upgrade: (database) => database.createObjectStore('entries'),
});

/** The phone's storage, kept in IndexedDB. It refuses whatever a phone refuses. */
export const browserFiles: Files = {
    documentFolder: DOCUMENTS,
    cacheFolder: CACHE,
    makeFolder: (folder) => change((entries) => makeFolder(entries, folder)),
    list,
    size: async (uri) => (await (await disk).get('entries', keyOf(uri)))?.length,
    readText: async (uri) => new TextDecoder().decode(await read(uri)),
    readBytes: async (uri, maxBytes) => (await read(uri)).slice(0, maxBytes),
    write(uri, content) {
        const bytes = copyToBytes(content);
        return change(async (entries) => {
            await requireParent(entries, uri);
            await store(entries, uri, bytes);
        });
    },
    move: (from, to) =>
        change(async (entries) => {
            await entries.put(await readForTransfer(entries, from, to), keyOf(to));
            await entries.delete(keyOf(from));
        }),
    copy: (from, to) =>
        change(async (entries) => store(entries, to, await readForTransfer(entries, from, to))),
    remove: (uri) =>
        change(async (entries) => {
            await entries.delete(keyOf(uri));
            if (uri.endsWith('/')) await entries.delete(IDBKeyRange.bound([uri], [`${uri}\uffff`]));
        }),
    async freeBytes() {
        const { fullStorage, lowStorage } = useSwitches.getState();
        if (fullStorage) return FREE_BYTES.full;
        return lowStorage ? FREE_BYTES.low : FREE_BYTES.ample;
    },
    async listTemporaryFiles() {
        const listUris = async (folder: string) =>
            (await list(folder)).map((name) => folder + name);
        return (await Promise.all(TEMPORARY_FOLDERS.map(listUris))).flat();
    },
    async excludeFromBackup() {
        // Nothing backs up a browser's storage.
    },
};

export interface FileWrite {
    uri: string;
    content: string | Uint8Array;
}

/** For seeding: one transaction, without the parent directory and free space checks of `write`. */
export async function writeFileBatch(writes: readonly FileWrite[]): Promise<void> {
    await change(async (entries) => {
        await Promise.all(
            writes.map(({ uri, content }) => entries.put(copyToBytes(content), keyOf(uri)))
        );
    });
}

/** Resolves once an `<img>` can show a file by its URI. */
export async function serveFileUris(): Promise<void> {
    const { serviceWorker } = navigator;
    // The worker opens the database too, and must not be the one to create it.
    await disk;
    if (serviceWorker.controller) return;
    await serviceWorker.register('/file-worker.js');
    const { active } = await serviceWorker.ready;
    await new Promise((resolve) => {
        serviceWorker.addEventListener('controllerchange', resolve, { once: true });
        active?.postMessage('claim');
    });
}

/** Copies, because IndexedDB would store all of the buffer behind a view. */
function copyToBytes(content: string | Uint8Array): Uint8Array {
    return typeof content === 'string' ? new TextEncoder().encode(content) : content.slice();
}

async function list(folder: string): Promise<string[]> {
    // An array sorts after every string.
    const inFolder = IDBKeyRange.bound([folder], [folder, []]);
    return (await (await disk).getAllKeys('entries', inFolder)).map(([, name]) => name);
}

async function read(uri: string): Promise<Uint8Array> {
    const bytes = await (await disk).get('entries', keyOf(uri));
    if (!bytes) throw new Error(`No such file: ${uri}`);
    return bytes;
}

/** What `edit` did before it threw stays done, as on a disk. */
async function change(edit: (entries: Entries) => Promise<void>): Promise<void> {
    const transaction = (await disk).transaction('entries', 'readwrite', { durability: 'relaxed' });
    await Promise.all([edit(transaction.store), transaction.done]);
}

async function store(entries: Entries, uri: string, bytes: Uint8Array) {
    const { fullStorage } = useSwitches.getState();
    await entries.put(fullStorage ? bytes.slice(0, bytes.length / 2) : bytes, keyOf(uri));
    if (fullStorage && bytes.length > 0) throw new Error(`No space left for ${uri}`);
}

async function makeFolder(entries: Entries, folder: string) {
    if (!folder.endsWith('/')) throw new Error(`Not a folder's URI: ${folder}`);
    if (await exists(entries, folder)) return;
    await makeFolder(entries, keyOf(folder)[0]);
    await entries.put(new Uint8Array(), keyOf(folder));
}

async function readForTransfer(entries: Entries, from: string, to: string): Promise<Uint8Array> {
    const bytes = await entries.get(keyOf(from));
    if (!bytes || from.endsWith('/')) throw new Error(`No such file: ${from}`);
    await requireParent(entries, to);
    if (await exists(entries, to)) throw new Error(`Already exists: ${to}`);
    return bytes;
}

async function requireParent(entries: Entries, uri: string) {
    const [folder] = keyOf(uri);
    if (!(await exists(entries, folder))) throw new Error(`No such folder: ${folder}`);
}

async function exists(entries: Entries, uri: string): Promise<boolean> {
    return uri === DOCUMENTS || uri === CACHE || (await entries.getKey(keyOf(uri))) !== undefined;
}

function keyOf(uri: string): Disk['entries']['key'] {
    if (!uri.startsWith(DOCUMENTS) && !uri.startsWith(CACHE)) {
        throw new Error(`Outside the app's folders: ${uri}`);
    }
    const nameStart = uri.lastIndexOf('/', uri.length - 2) + 1;
    return [uri.slice(0, nameStart), uri.slice(nameStart)];
}
