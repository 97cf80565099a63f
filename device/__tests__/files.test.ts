import { mkdir } from '@dr.pogodin/react-native-fs';
import { native } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';
import { deviceFiles } from '../files';

jest.mock('expo-file-system', () => {
    const native = { existing: [], calls: [], failing: undefined };
    const call = (name, ...parts) => {
        native.calls.push([name, ...parts]);
        if (name === native.failing) throw new Error(`${name} failed`);
    };
    const itemAt = (kind, uri) => ({
        uri,
        name: uri.split('/').at(-1),
        get exists() {
            return native.existing.includes(uri);
        },
        size: 0,
        list: () =>
            native.existing
                .filter((each) => each !== uri && each.startsWith(uri))
                .map((each) => itemAt('File', each)),
        create: (options) => call(`${kind}.create`, uri, options),
        delete: () => call(`${kind}.delete`, uri),
        write: (...parts) => call('write', uri, ...parts),
        text: async () => `text of ${uri}`,
        bytes: async () => `bytes of ${uri}`,
        async move(target, ...options) {
            // Android's fallback to copying creates the target before it can fail.
            native.existing.push(target.uri);
            call('move', uri, target.uri, ...options);
        },
        copy: async (target, ...options) => call('copy', uri, target.uri, ...options),
        open(mode) {
            call('open', uri, mode);
            return {
                readBytes: (length) => `${length} bytes of ${uri}`,
                writeBytes: (bytes) => call('writeBytes', bytes),
                close: () => call('close'),
            };
        },
    });
    return {
        native,
        FileMode: { ReadOnly: 'r', WriteOnly: 'w' },
        Paths: { document: { uri: 'file:///documents/' }, cache: { uri: 'file:///cache/' } },
        File: jest.fn((uri) => itemAt('File', uri)),
        Directory: jest.fn((base, name) =>
            itemAt('Directory', name ? `${base.uri}${name}/` : base)
        ),
    };
});
jest.mock('expo-file-system/legacy', () => ({
    readDirectoryAsync: jest.fn(),
    getFreeDiskStorageAsync: async () => 123,
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
    mkdir: jest.fn(),
    TemporaryDirectoryPath: '/tmp/',
}));

const FOLDER = 'file:///documents/catalog/';
const FILE = `${FOLDER}a.jpg`;

beforeEach(() => {
    jest.clearAllMocks();
    Object.assign(native, { existing: [], calls: [], failing: undefined });
});

test('a folder is made with its parents, and may be there already', async () => {
    await deviceFiles.makeFolder(FOLDER);
    expect(native.calls).toEqual([
        ['Directory.create', FOLDER, { intermediates: true, idempotent: true }],
    ]);
});

test('a listing marks folders, and a missing folder is empty', async () => {
    readDirectoryAsync.mockResolvedValue(['days', 'format-1.txt']);
    expect(await deviceFiles.list(FOLDER)).toEqual([]);
    native.existing = [FOLDER];
    expect(await deviceFiles.list(FOLDER)).toEqual(['days/', 'format-1.txt']);
});

test('a folder that cannot be listed is not taken for an empty one', async () => {
    native.existing = [FOLDER];
    readDirectoryAsync.mockRejectedValue(new Error('busy'));
    await expect(deviceFiles.list(FOLDER)).rejects.toThrow('busy');
});

test('an empty file has a size, and a missing one has none', async () => {
    expect(await deviceFiles.size(FILE)).toBeUndefined();
    native.existing = [FILE];
    expect(await deviceFiles.size(FILE)).toBe(0);
});

test('only the start of a file is read through a handle, which is closed', async () => {
    expect(await deviceFiles.readText(FILE)).toBe(`text of ${FILE}`);
    expect(await deviceFiles.readBytes(FILE)).toBe(`bytes of ${FILE}`);
    expect(await deviceFiles.readBytes(FILE, 16)).toBe(`16 bytes of ${FILE}`);
    expect(native.calls).toEqual([['open', FILE, 'r'], ['close']]);
});

test('a failed write of text rejects', async () => {
    native.failing = 'write';
    await expect(deviceFiles.write(FILE, '[]')).rejects.toThrow('write failed');
    expect(native.calls).toEqual([['write', FILE, '[]']]);
});

test('bytes are written through a handle, which is closed even on a full disk', async () => {
    const bytes = Uint8Array.of(1, 2);
    native.failing = 'writeBytes';
    await expect(deviceFiles.write(FILE, bytes)).rejects.toThrow('writeBytes failed');
    expect(native.calls).toEqual([
        ['File.create', FILE, { overwrite: true }],
        ['open', FILE, 'w'],
        ['writeBytes', bytes],
        ['close'],
    ]);
});

test.each(['move', 'copy'])('%s never overwrites, and passes a failure on', async (method) => {
    native.failing = method;
    await expect(deviceFiles[method]('file:///tmp/1.jpeg', FILE)).rejects.toThrow('failed');
    expect(native.calls).toEqual([[method, 'file:///tmp/1.jpeg', FILE]]);
});

test('a failed move removes the partial target that it created', async () => {
    Object.assign(native, { existing: ['file:///tmp/1.jpeg'], failing: 'move' });
    await expect(deviceFiles.move('file:///tmp/1.jpeg', FILE)).rejects.toThrow('move failed');
    expect(native.calls.at(-1)).toEqual(['File.delete', FILE]);
});

test('a failed move keeps a target that existed before it', async () => {
    Object.assign(native, { existing: ['file:///tmp/1.jpeg', FILE], failing: 'move' });
    await expect(deviceFiles.move('file:///tmp/1.jpeg', FILE)).rejects.toThrow('move failed');
    expect(native.calls).toEqual([['move', 'file:///tmp/1.jpeg', FILE]]);
});

test('files and folders are removed as what they are, and only if they exist', async () => {
    native.existing = [FOLDER, FILE];
    for (const uri of [FILE, FOLDER, `${FOLDER}gone.jpg`]) await deviceFiles.remove(uri);
    expect(native.calls).toEqual([
        ['File.delete', FILE],
        ['Directory.delete', FOLDER],
    ]);
});

test('free space is what the system would give the app', async () => {
    expect(await deviceFiles.freeBytes()).toBe(123);
});

test('temporary files are the camera’s and the image library’s, as of the call', async () => {
    const shots = { ios: 'file:///tmp/1.jpeg', android: 'file:///cache/VisionCamera_1.jpg' };
    const resized = 'file:///cache/ImageManipulator/2.jpg';
    const folders = ['file:///tmp/', 'file:///cache/', 'file:///cache/ImageManipulator/'];
    const others = ['file:///tmp/system.tmp', 'file:///cache/ExponentAsset-1.tflite'];
    native.existing = [...folders, ...others, shots.ios, shots.android, resized];

    const listing = deviceFiles.listTemporaryFiles();
    native.existing.push('file:///tmp/3.jpeg', 'file:///cache/VisionCamera_3.jpg');
    expect(await listing).toEqual([shots[Platform.OS], resized]);
});

test('on Android, temporary files include the partial file of a failed CameraX write', async () => {
    const partialUri = 'file:///cache/CameraX0b1c-4d.jpg';
    native.existing = ['file:///cache/', partialUri];
    const expectedUris = { ios: [], android: [partialUri] }[Platform.OS];
    expect(await deviceFiles.listTemporaryFiles()).toEqual(expectedUris);
});

test('iOS excludes the folder from iCloud backup, and Android leaves it to its manifest', async () => {
    await deviceFiles.excludeFromBackup('file:///My%20Documents/catalog/');
    const exclusion = ['file:///My Documents/catalog/', { NSURLIsExcludedFromBackupKey: true }];
    expect(mkdir.mock.calls).toEqual({ ios: [exclusion], android: [] }[Platform.OS]);
});
