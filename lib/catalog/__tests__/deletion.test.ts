import { outgoingFolder } from '@/lib/catalog/outgoing-folder';
import { fakeJpeg } from '@/test/fakes/fake-jpeg';
import { createMemoryFiles, type MemoryFiles } from '@/test/fakes/memory-files';
import {
    createFakeThumbnailer,
    openTestCatalog,
    settle,
    startTestCatalog,
} from '@/test/fakes/test-catalog';
import {
    createGate,
    expectNothingDangling,
    filesHolding,
    idsOf,
    later,
    MONDAY,
    suggest,
    TUESDAY,
} from './inspect';

const PIXELS = 'the pixels of the chosen photo';
const embedding = Float32Array.from({ length: 128 }, (_, at) => Math.sin(at) / 8);
const EMBEDDING_BYTES = new Uint8Array(embedding.buffer);

const DISKS: [string, (files: MemoryFiles) => void][] = [
    ['with room', () => undefined],
    ['with no byte free', (files) => files.fill()],
    ['that stays full whatever is freed', (files) => Object.assign(files, { capacityBytes: 0 })],
    [
        'that is full but reports purgeable space as free',
        (files) => Object.assign(files, { capacityBytes: 0, freeBytes: async () => 2e9 }),
    ],
];

async function setUp() {
    const app = await openTestCatalog();
    const { catalog, files } = app;
    const child = await catalog.addChild('Wilhelmina');
    await catalog.renameChild(child.id, 'Wilhelmina K');
    const { photo } = await app.capture({ takenAt: MONDAY, bytes: fakeJpeg({ content: PIXELS }) });
    const others: string[] = [];
    for (const takenAt of [1, 2, 3].map((minutes) => later(MONDAY, { minutes })).concat(TUESDAY)) {
        others.unshift((await app.capture({ takenAt })).photo.id);
        await app.analyze(others[0], [{}]);
    }
    await app.analyze(photo.id, [{ embedding }]);
    await app.tag([photo.id, others[0]], child.id);
    await suggest(catalog, others[1], child.id);
    await settle();
    await files.makeFolder(`${outgoingFolder(files)}share/`);
    await files.copy(catalog.resolve(photo.fileUri), `${outgoingFolder(files)}share/photo.jpg`);
    return { ...app, child, photoId: photo.id, others };
}

function tracesOf(files: MemoryFiles, photoId: string): string[] {
    return [PIXELS, `crop of ${photoId}`, EMBEDDING_BYTES].flatMap((each) =>
        filesHolding(files, each)
    );
}

describe.each(DISKS)('on a disk %s', (_name, prepareDisk) => {
    test('no file holds a deleted photo, its thumbnail, crop, embedding or shared copy', async () => {
        const { catalog, files, reopen, photoId, others } = await setUp();
        expect(tracesOf(files, photoId)).toHaveLength(5);
        prepareDisk(files);
        await catalog.deletePhotos([photoId]);
        expect(tracesOf(files, photoId)).toEqual([]);
        expect(idsOf(catalog)).toEqual(others);

        const next = await reopen();
        expect(idsOf(next.catalog)).toEqual(others);
        next.files.capacityBytes = 1e9;
        const withRoom = await next.reopen();
        expect(filesHolding(withRoom.files, photoId)).toEqual([]);
        await expectNothingDangling(withRoom);
    });

    test('no file holds a deleted child’s name, and the photos are kept', async () => {
        const { catalog, files, reopen, child } = await setUp();
        expect(filesHolding(files, 'Wilhelmina')).toHaveLength(1);
        prepareDisk(files);
        await catalog.deleteChild(child.id);
        expect(filesHolding(files, 'Wilhelmina')).toEqual([]);

        const next = await reopen();
        for (const each of [catalog, next.catalog]) {
            expect(each.children()).toEqual([]);
            expect(each.count('untagged')).toBe(5);
            expect(each.pendingSuggestionCount()).toBe(0);
        }
        next.files.capacityBytes = 1e9;
        expect(filesHolding((await next.reopen()).files, child.id)).toEqual([]);
    });
});

test('with room, not even the ids of a deleted photo and child remain', async () => {
    const { catalog, files, child, photoId } = await setUp();
    await catalog.deletePhotos([photoId]);
    await catalog.deleteChild(child.id);
    expect([...filesHolding(files, photoId), ...filesHolding(files, child.id)]).toEqual([]);
});

test('a full disk that refuses even renames and empty files still lets a photo go', async () => {
    const { catalog, files, photoId, others } = await setUp();
    files.capacityBytes = 0;
    files.intercept = ({ method }) => (['write', 'move'].includes(method) ? 'fail' : undefined);
    await catalog.deletePhotos([photoId]);
    expect(tracesOf(files, photoId)).toEqual([]);
    expect(idsOf(catalog)).toEqual(others);
});

test('a launch on a disk that is still full finishes a deletion that a crash cut off', async () => {
    const { catalog, files, reopen, photoId, others } = await setUp();
    files.capacityBytes = 0;
    files.intercept = ({ uri }) => (uri === outgoingFolder(files) ? 'stop' : undefined);
    void catalog.deletePhotos([photoId]);
    await files.stopped;

    const next = await reopen();
    expect(idsOf(next.catalog)).toEqual(others);
    expect(tracesOf(next.files, photoId)).toEqual([]);
});

test('an older record file that could not be removed earlier goes with the deletion', async () => {
    const { catalog, files, tag, child, photoId, others } = await setUp();
    files.intercept = ({ method }) => (method === 'remove' ? 'fail' : undefined);
    await tag(others, child.id);
    await catalog.renameChild(child.id, 'Billie');
    files.intercept = undefined;

    await catalog.deletePhotos([photoId]);
    await catalog.deleteChild(child.id);
    expect([...filesHolding(files, photoId), ...filesHolding(files, 'Wilhelmina')]).toEqual([]);
});

test('a deletion that cannot remove the photo says so, and later writes do not undo it', async () => {
    const { catalog, files, reopen, tag, child, photoId, others } = await setUp();
    files.intercept = ({ method, uri }) =>
        method === 'remove' && uri.endsWith('.jpg') ? 'fail' : undefined;
    await expect(catalog.deletePhotos([photoId])).rejects.toMatchObject({ reason: 'failed' });
    await tag(others, child.id);

    const next = await reopen();
    expect(idsOf(next.catalog)).toEqual(others);
    expect(tracesOf(next.files, photoId)).toEqual([]);
});

test('a deletion that cannot remove the photo rejects when storage is low too', async () => {
    const { catalog, files, photoId } = await setUp();
    files.capacityBytes = 1e6;
    files.intercept = ({ method, uri }) =>
        method === 'remove' && uri.endsWith('.jpg') ? 'fail' : undefined;
    await expect(catalog.deletePhotos([photoId])).rejects.toMatchObject({ name: 'SaveError' });
});

test('a thumbnail and an analysis that finish after the deletion leave nothing', async () => {
    const files = createMemoryFiles();
    const gate = createGate();
    const { resize } = createFakeThumbnailer(files);
    const thumbnailer = { resize: (uri, size) => resize(uri, size).finally(() => gate.opened) };
    const app = await openTestCatalog({ files, thumbnailer });
    const { photo } = await app.capture({ bytes: fakeJpeg({ content: PIXELS }) });

    await Promise.all([
        app.catalog.deletePhotos([photo.id]),
        app.analyze(photo.id, [{ embedding }]),
    ]);
    gate.open();
    await settle();
    expect(files.usedBytes()).toBe(0);
});

test('a tag that waited behind the child’s deletion is not stored', async () => {
    const app = await setUp();
    const [, changes] = await Promise.all([
        app.catalog.deleteChild(app.child.id),
        app.tag([app.others[2]], app.child.id),
    ]);
    expect(changes).toEqual([]);
    expect(filesHolding(app.files, app.child.id)).toEqual([]);
});

test('an undo brings back everything but the child deleted since', async () => {
    const app = await setUp();
    const { catalog, child, photoId } = app;
    const noah = await catalog.addChild('Noah');
    await app.tag([photoId], noah.id);
    const [{ before }] = await catalog.update([photoId], (entry) => ({ ...entry, tags: [] }));
    await catalog.deleteChild(child.id);

    await catalog.update([photoId], () => before);
    expect(catalog.entry(photoId).tags.map(({ childId }) => childId)).toEqual([noah.id]);
    expect((await app.reopen()).catalog.children()).toEqual([noah]);
});

test('a child deleted while older days load is gone from them too', async () => {
    const { files: earlier, child } = await setUp();
    const files = earlier.relaunch();
    const gate = createGate();
    files.intercept = ({ uri }) => (uri.endsWith('days/') ? gate.opened : undefined);
    const { catalog } = startTestCatalog({ files });

    await catalog.deleteChild(child.id);
    gate.open();
    await catalog.loaded;
    expect(catalog.children()).toEqual([]);
    expect(catalog.count('untagged')).toBe(5);
    expect(filesHolding(files, child.id)).toEqual([]);
});
