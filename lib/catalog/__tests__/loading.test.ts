import { CLASS } from '@/bench/catalog/made-up-class';
import { NEWEST_DAY, PHOTOS_PER_DAY, writeLibrary } from '@/bench/catalog/write-library';
import type { EntryChange } from '@/lib/catalog/catalog';
import { fakeJpeg } from '@/test/fakes/fake-jpeg';
import { createMemoryFiles, type MemoryFiles } from '@/test/fakes/memory-files';
import { openTestCatalog, settle, startTestCatalog } from '@/test/fakes/test-catalog';
import { createGate, expectNothingDangling, idsOf, urisMatching } from './inspect';

async function diskWithDays(dayCount: number) {
    const files = createMemoryFiles();
    await writeLibrary(files, { photoCount: dayCount * PHOTOS_PER_DAY });
    return files.relaunch();
}

/** Holds up every operation on the second-newest day. */
function stallOlderDay(files: MemoryFiles) {
    const [reached, released] = [createGate(), createGate()];
    files.intercept = ({ uri }) => {
        if (!uri.includes('2024-09-10')) return undefined;
        reached.open();
        return released.opened;
    };
    return { reached: reached.opened, release: released.open };
}

afterEach(() => jest.restoreAllMocks());

test('the benchmark’s library is a sound catalog of the stated make-up', async () => {
    const app = await openTestCatalog({ files: await diskWithDays(2) });
    expect(app.catalog.children()).toHaveLength(24);
    expect(app.catalog.count('untagged')).toBe(36);
    expect(app.catalog.pendingSuggestionCount()).toBe(108);
    await expectNothingDangling(app);
});

test('captures and tags are saved while older days still load', async () => {
    const files = await diskWithDays(3);
    const stall = stallOlderDay(files);
    const { catalog, capture, tag } = startTestCatalog({ files });
    const { photo } = await capture({ takenAt: new Date(`${NEWEST_DAY}T12:00`) });
    await stall.reached;
    await capture();
    expect(await tag([photo.id], CLASS[0].id)).toHaveLength(1);
    expect([catalog.status(), catalog.count('all')]).toEqual(['loading', 62]);

    stall.release();
    await catalog.loaded;
    expect([catalog.status(), catalog.count('all')]).toEqual(['ready', 182]);
});

test('a write to a photo that has yet to load waits for it', async () => {
    const earlier = await openTestCatalog({ files: await diskWithDays(3) });
    const oldest = idsOf(earlier.catalog).at(-1);
    const { catalog } = startTestCatalog({ files: earlier.files.relaunch() });
    await catalog.deletePhotos([oldest]);
    expect(catalog.count('all')).toBe(179);
});

test('a capture overtakes a write of many days, and a later write does not', async () => {
    const { catalog, files, capture, tag } = await openTestCatalog({
        files: await diskWithDays(3),
    });
    const photoIds = idsOf(catalog);
    const stall = stallOlderDay(files);
    const tagging = tag(photoIds, CLASS[0].id);
    const untagging = catalog.update(photoIds.slice(-1), (entry) => ({ ...entry, tags: [] }));
    await stall.reached;
    await capture({ takenAt: new Date(`${NEWEST_DAY}T12:00`) });
    expect(catalog.count('all')).toBe(181);

    stall.release();
    await Promise.all([tagging, untagging]);
    expect(catalog.count(`child:${CLASS[0].id}`)).toBe(179);
});

test('nothing shows until it is on disk', async () => {
    const { catalog, files, tag } = await openTestCatalog({ files: await diskWithDays(2) });
    const photoId = idsOf(catalog, 'untagged').at(-1);
    const stall = stallOlderDay(files);
    const tagging = tag([photoId], CLASS[0].id);
    await stall.reached;
    expect(catalog.entry(photoId).tags).toHaveLength(0);
    stall.release();
    await tagging;
    expect(catalog.entry(photoId).tags).toHaveLength(1);
});

test('a launch lists and reads each day once, and writes nothing', async () => {
    const files = await diskWithDays(10);
    const counts: Record<string, number> = {};
    files.intercept = ({ method }) => {
        counts[method] = (counts[method] ?? 0) + 1;
    };
    await openTestCatalog({ files });
    await settle();
    expect(counts).toEqual({
        listTemporaryFiles: 1,
        excludeFromBackup: 1,
        list: 3 + 10,
        readText: CLASS.length + 10,
    });
});

test('loading announces the newest day at once, the rest in batches, and lets timers run', async () => {
    const files = await diskWithDays(30);
    let now = 0;
    jest.spyOn(Date, 'now').mockImplementation(() => now);
    files.intercept = ({ uri }) => {
        if (uri.includes('records')) now += 40;
    };
    const { catalog } = startTestCatalog({ files });
    const batches: (readonly EntryChange[])[] = [];
    catalog.subscribe((changes) => batches.push(changes));
    const statusAtTap = await new Promise((resolve) => setTimeout(() => resolve(catalog.status())));
    await catalog.loaded;

    expect(statusAtTap).toBe('loading');
    expect(batches.map(({ length }) => length / PHOTOS_PER_DAY)).toEqual([1, 10, 10, 9, 0]);
    expect(batches.flat().map(({ after }) => after.photo.id)).toEqual(idsOf(catalog));
});

test('the launch sweep removes old temporary files, and none that is in use', async () => {
    const files = await diskWithDays(2);
    const [old, handedIn, stillWithCamera] = ['old', 'handed-in', 'new'].map(
        (name) => `${files.temporaryFolder}${name}.jpg`
    );
    files.put(old, fakeJpeg());
    files.put(handedIn, fakeJpeg());
    const [loadGate, captureGate] = [createGate(), createGate()];
    const lastDayReached = createGate();
    files.intercept = ({ method, uri }) => {
        if (method === 'readBytes' && uri === handedIn) return captureGate.opened;
        if (!uri.includes('2024-09-10')) return undefined;
        lastDayReached.open();
        return loadGate.opened;
    };

    const { catalog } = startTestCatalog({ files });
    files.put(stillWithCamera, fakeJpeg());
    await lastDayReached.opened;
    const saving = catalog.addPhoto({
        temporaryUri: handedIn,
        takenAt: new Date(),
        cameraFacing: 'back',
    });
    loadGate.open();
    await catalog.loaded;
    expect(urisMatching(files, /tmp\//)).toEqual([handedIn, stillWithCamera]);
    captureGate.open();
    await expect(saving).resolves.toMatchObject({ photo: { width: 3024 } });
});
