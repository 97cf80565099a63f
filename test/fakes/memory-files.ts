import type { Files } from '@/lib/catalog/files';

export type FileMethod = Exclude<keyof Files, 'documentFolder' | 'cacheFolder'>;

export interface FileOperation {
    method: FileMethod;
    /** The target of a move or copy, and empty for a method that takes no URI. */
    uri: string;
}

/**
 * - `fail`: it rejects and changes nothing.
 * - `cutShort`: a write or copy leaves half of its bytes, and rejects.
 * - `stop`: the app dies before it. Neither it nor any later operation ever settles.
 * - `stopMidway`: the same, once a write or copy has left half of its bytes.
 */
export type Fault = 'fail' | 'cutShort' | 'stop' | 'stopMidway';

export interface MemoryFiles extends Files {
    /** Where the camera and the image library put their files. */
    readonly temporaryFolder: string;
    /** Asked before each operation. It may hold one up by answering with a promise. */
    intercept?: (operation: FileOperation) => Fault | undefined | Promise<Fault | undefined>;
    /** Of the whole disk. A write that would pass it is cut short and rejects. */
    capacityBytes: number;
    /** Since this launch. */
    readonly totals: { bytesWritten: number; bytesRead: number };
    readonly excludedFromBackup: string[];
    /** Resolves when a fault stops the app. */
    readonly stopped: Promise<void>;
    usedBytes(): number;
    /** Leaves no byte free. */
    fill(): void;
    /** Every file by its URI. Like `put`, it knows no fault and counts for nothing. */
    contents(): Map<string, Uint8Array>;
    /** Sets a file and creates its folders, whatever the capacity. */
    put(uri: string, content: string | Uint8Array): void;
    /** Ends this launch, and gives the same disk to the next, in another container if named. */
    relaunch(container?: string): MemoryFiles;
}

/** Paths are relative to the container. A folder maps its names to bytes, or to null for folders. */
interface Disk {
    folders: Map<string, Map<string, Uint8Array | null>>;
    usedBytes: number;
}

const ROOMY_DISK_BYTES = 256e9;

/** A phone's storage in memory, which refuses whatever the phone's would. */
export function createMemoryFiles({ capacityBytes = ROOMY_DISK_BYTES } = {}): MemoryFiles {
    const disk: Disk = { folders: new Map([['', new Map()]]), usedBytes: 0 };
    for (const folder of ['documents/', 'cache/', 'tmp/']) makeFolder(disk, folder);
    return launch(disk, 'file:///app/', capacityBytes);
}

function launch(disk: Disk, container: string, capacityBytes: number): MemoryFiles {
    const never = new Promise<never>(() => undefined);
    let isStopped = false;
    let reportStop = () => {};

    function pathOf(uri: string): string {
        if (!uri.startsWith(container)) throw new Error(`Outside the app's container: ${uri}`);
        return uri.slice(container.length);
    }

    function folderPathOf(uri: string): string {
        if (!uri.endsWith('/')) throw new Error(`Not a folder's URI: ${uri}`);
        return pathOf(uri);
    }

    function bytesOf(uri: string): Uint8Array {
        const bytes = find(disk, pathOf(uri));
        if (!bytes) throw new Error(`No such file: ${uri}`);
        return bytes;
    }

    function read(uri: string, maxBytes?: number): Uint8Array {
        const bytes = bytesOf(uri).subarray(0, maxBytes);
        files.totals.bytesRead += bytes.length;
        return bytes;
    }

    function write(uri: string, bytes: Uint8Array, isCutShort: boolean) {
        const replaced = find(disk, pathOf(uri))?.length ?? 0;
        const room = Math.max(0, files.capacityBytes - disk.usedBytes + replaced);
        const length = Math.min(room, isCutShort ? bytes.length >> 1 : bytes.length);
        set(disk, pathOf(uri), length < bytes.length ? bytes.subarray(0, length) : bytes);
        files.totals.bytesWritten += length;
        if (room < bytes.length) throw new Error('No space left on device');
    }

    function refuseExisting(uri: string) {
        if (find(disk, pathOf(uri))) throw new Error(`Already exists: ${uri}`);
    }

    async function run<Result>(
        method: FileMethod,
        uri: string,
        work: (isCutShort: boolean) => Result
    ): Promise<Result> {
        if (isStopped) return never;
        const fault = files.intercept && (await files.intercept({ method, uri }));
        if (isStopped) return never;
        if (!fault) return work(false);
        const leavesHalf = fault === 'cutShort' || fault === 'stopMidway';
        if (leavesHalf && (method === 'write' || method === 'copy')) work(true);
        if (fault === 'fail' || fault === 'cutShort') throw new Error(`${method} failed: ${uri}`);
        isStopped = true;
        reportStop();
        return never;
    }

    const files: MemoryFiles = {
        documentFolder: `${container}documents/`,
        cacheFolder: `${container}cache/`,
        temporaryFolder: `${container}tmp/`,
        capacityBytes,
        totals: { bytesWritten: 0, bytesRead: 0 },
        excludedFromBackup: [],
        stopped: new Promise((resolve) => {
            reportStop = resolve;
        }),

        makeFolder: (uri) => run('makeFolder', uri, () => makeFolder(disk, folderPathOf(uri))),
        // Reversed, since callers may count on no order.
        list: (uri) => run('list', uri, () => namesIn(disk, folderPathOf(uri)).reverse()),
        size: (uri) => run('size', uri, () => find(disk, pathOf(uri))?.length),
        readText: (uri) =>
            run('readText', uri, () => new TextDecoder('utf-8', { fatal: true }).decode(read(uri))),
        readBytes: (uri, maxBytes) =>
            run('readBytes', uri, () => new Uint8Array(read(uri, maxBytes))),
        write: (uri, content) => run('write', uri, (cut) => write(uri, toBytes(content), cut)),
        move: (from, to) =>
            run('move', to, () => {
                refuseExisting(to);
                set(disk, pathOf(to), bytesOf(from));
                remove(disk, pathOf(from));
            }),
        copy: (from, to) =>
            run('copy', to, (isCutShort) => {
                refuseExisting(to);
                write(to, bytesOf(from), isCutShort);
            }),
        remove: (uri) => run('remove', uri, () => remove(disk, pathOf(uri))),
        freeBytes: () =>
            run('freeBytes', '', () => Math.max(0, files.capacityBytes - disk.usedBytes)),
        listTemporaryFiles() {
            const uris = namesIn(disk, 'tmp/').map((name) => files.temporaryFolder + name);
            return run('listTemporaryFiles', '', () => uris);
        },
        excludeFromBackup: (uri) =>
            run('excludeFromBackup', uri, () => void files.excludedFromBackup.push(uri)),

        usedBytes: () => disk.usedBytes,
        fill() {
            files.capacityBytes = disk.usedBytes;
        },
        contents() {
            const contents = new Map<string, Uint8Array>();
            for (const [path, folder] of disk.folders) {
                for (const [name, bytes] of folder) {
                    if (bytes) contents.set(container + path + name, bytes);
                }
            }
            return contents;
        },
        put(uri, content) {
            makeFolder(disk, split(pathOf(uri)).parent);
            set(disk, pathOf(uri), toBytes(content));
        },
        relaunch(nextContainer = container) {
            isStopped = true;
            return launch(disk, nextContainer, files.capacityBytes);
        },
    };
    return files;
}

function toBytes(content: string | Uint8Array): Uint8Array {
    return typeof content === 'string'
        ? new TextEncoder().encode(content)
        : new Uint8Array(content);
}

function split(path: string) {
    const nameStart = path.lastIndexOf('/', path.length - 2) + 1;
    return { parent: path.slice(0, nameStart), name: path.slice(nameStart) };
}

function namesIn(disk: Disk, path: string): string[] {
    return [...(disk.folders.get(path)?.keys() ?? [])];
}

function find(disk: Disk, path: string): Uint8Array | undefined {
    const { parent, name } = split(path);
    return disk.folders.get(parent)?.get(name) ?? undefined;
}

function set(disk: Disk, path: string, bytes: Uint8Array) {
    const { parent, name } = split(path);
    const folder = disk.folders.get(parent);
    if (!folder || name.endsWith('/')) throw new Error(`No folder can hold the file ${path}`);
    disk.usedBytes += bytes.length - (folder.get(name)?.length ?? 0);
    folder.set(name, bytes);
}

function makeFolder(disk: Disk, path: string) {
    if (disk.folders.has(path)) return;
    const { parent, name } = split(path);
    if (name.includes('.')) throw new Error(`A listing would take this folder for a file: ${path}`);
    makeFolder(disk, parent);
    disk.folders.get(parent)?.set(name, null);
    disk.folders.set(path, new Map());
}

function remove(disk: Disk, path: string) {
    for (const name of namesIn(disk, path)) remove(disk, path + name);
    disk.folders.delete(path);
    disk.usedBytes -= find(disk, path)?.length ?? 0;
    const { parent, name } = split(path);
    disk.folders.get(parent)?.delete(name);
}
