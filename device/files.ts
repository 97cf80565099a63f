import { Directory, File, type FileHandle, FileMode, Paths } from 'expo-file-system';
import { getFreeDiskStorageAsync, readDirectoryAsync } from 'expo-file-system/legacy';
import type { Files } from '@/lib/catalog/files';
import { cameraTemporaryFiles, excludeFromBackup } from './files-platform';

export const deviceFiles: Files = {
    documentFolder: Paths.document.uri,
    cacheFolder: Paths.cache.uri,
    async makeFolder(folder) {
        new Directory(folder).create({ intermediates: true, idempotent: true });
    },
    // `Directory.list` would block the interface, and make a native object for every name.
    async list(folder) {
        const names = new Directory(folder).exists ? await readDirectoryAsync(folder) : [];
        return names.map((name) => (name.includes('.') ? name : `${name}/`));
    },
    async size(uri) {
        const file = new File(uri);
        return file.exists ? file.size : undefined;
    },
    readText: async (uri) => new File(uri).text(),
    async readBytes(uri, maxBytes) {
        const file = new File(uri);
        if (maxBytes === undefined) return file.bytes();
        return withHandle(file, FileMode.ReadOnly, (handle) => handle.readBytes(maxBytes));
    },
    async write(uri, content) {
        const file = new File(uri);
        if (typeof content === 'string') return file.write(content);
        // Given bytes, Android's `File.write` can stop short without a word. A handle cannot.
        file.create({ overwrite: true });
        withHandle(file, FileMode.WriteOnly, (handle) => handle.writeBytes(content));
    },
    async move(from, to) {
        const source = new File(from);
        const target = new File(to);
        const targetExisted = target.exists;
        try {
            await source.move(target);
        } catch (error) {
            // If the rename fails, Android copies instead, and a failed copy leaves a partial target.
            if (!targetExisted && source.exists && target.exists) target.delete();
            throw error;
        }
    },
    copy: async (from, to) => new File(from).copy(new File(to)),
    async remove(uri) {
        const target = uri.endsWith('/') ? new Directory(uri) : new File(uri);
        if (target.exists) target.delete();
    },
    // Unlike `Paths.availableDiskSpace`, it counts what the system would purge for the app.
    freeBytes: () => getFreeDiskStorageAsync(),
    // Synchronous, so that it lists nothing made after the call.
    async listTemporaryFiles() {
        const { folder, name } = cameraTemporaryFiles;
        return [
            ...contentsOf(new Directory(folder)).filter((file) => name.test(file.name)),
            ...contentsOf(new Directory(Paths.cache, 'ImageManipulator')),
        ].map((file) => file.uri);
    },
    excludeFromBackup,
};

function contentsOf(folder: Directory) {
    return folder.exists ? folder.list() : [];
}

function withHandle<Result>(file: File, mode: FileMode, work: (handle: FileHandle) => Result) {
    const handle = file.open(mode);
    try {
        return work(handle);
    } finally {
        handle.close();
    }
}
