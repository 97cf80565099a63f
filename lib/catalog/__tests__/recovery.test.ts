import fc from 'fast-check';
import { createMemoryFiles } from '@/test/fakes/memory-files';
import { openTestCatalog, settle, startTestCatalog } from '@/test/fakes/test-catalog';
import {
    copyOfDisk,
    entriesOf,
    expectNothingDangling,
    idsOf,
    later,
    MONDAY,
    TUESDAY,
    textOf,
    urisMatching,
} from './inspect';

/** Three photos on Monday and one on Tuesday, each with a face and tagged with Mia. */
async function setUp() {
    const app = await openTestCatalog();
    const mia = await app.catalog.addChild('Mia');
    const noah = await app.catalog.addChild('Noah');
    for (const takenAt of [0, 1, 2].map((minutes) => later(MONDAY, { minutes })).concat(TUESDAY)) {
        await app.analyze((await app.capture({ takenAt })).photo.id, [{}]);
    }
    await app.tag(idsOf(app.catalog), mia.id);
    await settle();
    const [mondayRecords] = urisMatching(app.files, /2024-09-09\/records/);
    return { ...app, mia, noah, mondayRecords, photoIds: idsOf(app.catalog) };
}

describe('damage', () => {
    test('a photo without a record is taken back, with its id, time and camera', async () => {
        const app = await openTestCatalog();
        const entry = await app.capture({ takenAt: MONDAY, cameraFacing: 'front' });
        await app.files.remove(urisMatching(app.files, /records/)[0]);
        expect(entriesOf((await app.reopen()).catalog)).toEqual([entry]);
    });

    test.each([
        ['nothing', ''],
        ['zeros', new Uint8Array(900)],
        ['broken UTF-8', Uint8Array.from([0x5b, 0xff, 0xfe, 0xc0])],
        ['other JSON', '{"photos":7}'],
        ['null', 'null'],
    ])(
        'a day’s file holding %s is kept aside, and costs only that day’s tags',
        async (_, content) => {
            const { files, reopen, mia, mondayRecords, photoIds } = await setUp();
            files.put(mondayRecords, content);
            const damaged = files.contents().get(mondayRecords);

            const app = await (await reopen()).reopen();
            expect(idsOf(app.catalog)).toEqual(photoIds);
            expect(idsOf(app.catalog, `child:${mia.id}`)).toEqual([photoIds[0]]);
            expect(app.catalog.damagedFileCount()).toBe(1);
            expect(app.files.contents().get(urisMatching(app.files, /damaged/)[0])).toEqual(
                damaged
            );

            await app.catalog.discardDamagedFiles();
            expect(app.catalog.damagedFileCount()).toBe(0);
            await expectNothingDangling(app);
        }
    );

    test.each([
        ['cut off in its last line', (text: string) => text.slice(0, -50)],
        [
            'with one impossible record',
            (text: string) => text.replace('"width":3024', '"width":-1'),
        ],
        [
            'naming a folder as a photo',
            (text: string) => text.replace(/"fileUri":"[^"]+"/, '"fileUri":"catalog/"'),
        ],
    ])('a day’s file %s keeps the other photos’ tags', async (_name, damage) => {
        const { files, reopen, mia, mondayRecords, photoIds } = await setUp();
        files.put(mondayRecords, damage(textOf(files, mondayRecords)));
        const { catalog } = await (await reopen()).reopen();
        expect(idsOf(catalog)).toEqual(photoIds);
        expect(catalog.count(`child:${mia.id}`)).toBe(3);
        expect(catalog.damagedFileCount()).toBe(1);
    });

    test('the readable lines of a damaged file survive a crash at any point of the launch', async () => {
        const { files: disk, mia, mondayRecords } = await setUp();
        disk.put(mondayRecords, textOf(disk, mondayRecords).slice(0, -50));
        let hasCrashed = true;
        for (let crashIndex = 0; hasCrashed; crashIndex += 1) {
            const files = copyOfDisk(disk);
            let operationCount = 0;
            files.intercept = () => (operationCount++ === crashIndex ? 'stopMidway' : undefined);
            const app = startTestCatalog({ files });
            await Promise.race([app.catalog.loaded, files.stopped]);
            hasCrashed = operationCount > crashIndex;

            const { catalog } = await app.reopen();
            expect(catalog.count(`child:${mia.id}`)).toBe(3);
            expect(catalog.damagedFileCount()).toBe(1);
        }
    });

    test('the readable lines of a damaged file survive launches on a full disk', async () => {
        const { files, reopen, mia, mondayRecords } = await setUp();
        files.put(mondayRecords, textOf(files, mondayRecords).slice(0, -50));
        files.capacityBytes = 0;
        const { catalog } = await (await reopen()).reopen();
        expect(catalog.count(`child:${mia.id}`)).toBe(3);
        expect(catalog.damagedFileCount()).toBe(1);
    });

    test('a damaged file found on a full disk is kept aside in full by the next write', async () => {
        const { files, reopen, noah, mondayRecords, photoIds } = await setUp();
        const damagedText = textOf(files, mondayRecords).slice(0, -50);
        files.put(mondayRecords, damagedText);
        files.capacityBytes = 0;
        const app = await reopen();
        app.files.capacityBytes = 1e9;
        await app.tag(photoIds, noah.id);
        const copies = urisMatching(app.files, /damaged/).map((uri) => textOf(app.files, uri));
        expect(copies).toEqual([damagedText]);
    });

    test('whichever byte of a day’s file changes, every photo is there once', async () => {
        const { files, catalog: intact, mondayRecords } = await setUp();
        const original = files.contents().get(mondayRecords);
        const photoFilesOf = (catalog) =>
            entriesOf(catalog)
                .map(({ photo }) => photo.fileUri)
                .sort();
        const places = fc.noBias(fc.nat(original.length - 1));
        const values = fc.oneof(fc.nat(255), fc.constant('7'.charCodeAt(0)));
        await fc.assert(
            fc.asyncProperty(places, values, async (place, value) => {
                const copy = copyOfDisk(files);
                copy.put(mondayRecords, original.with(place, value));
                const { catalog } = await openTestCatalog({ files: copy });
                expect(photoFilesOf(catalog)).toEqual(photoFilesOf(intact));
            }),
            { numRuns: 400 }
        );
    });

    test('a cut-short newest version beside a good older one is not damage', async () => {
        const { files, catalog, reopen, mondayRecords, noah, photoIds } = await setUp();
        const cutShort = textOf(files, mondayRecords).slice(0, 700);
        files.put(mondayRecords.replace(/\d+\.json/, '99.json'), cutShort);
        const app = await reopen();
        expect(entriesOf(app.catalog)).toEqual(entriesOf(catalog));
        expect(app.catalog.damagedFileCount()).toBe(0);
        await expectNothingDangling(app);

        await app.tag(photoIds, noah.id);
        expect((await app.reopen()).catalog.count(`child:${noah.id}`)).toBe(4);
    });

    test('a damaged child’s file costs one name, and the tags stay under a placeholder', async () => {
        const { files, reopen, mia } = await setUp();
        files.put(urisMatching(files, new RegExp(`children/${mia.id}`))[0], '{"id":');
        const app = await reopen();
        expect(app.catalog.children().map(({ name }) => name)).toEqual(['#1', 'Noah']);
        expect(app.catalog.count(`child:${mia.id}`)).toBe(4);
        expect(app.catalog.damagedFileCount()).toBe(1);

        await app.catalog.renameChild(mia.id, 'Mia');
        expect((await app.reopen()).catalog.child(mia.id).name).toBe('Mia');
    });

    test('with every child’s file lost, each gets a placeholder that lasts', async () => {
        const { catalog, files, reopen, tag, noah, photoIds } = await setUp();
        await tag([photoIds[3]], noah.id);
        await files.remove(catalog.resolve('catalog/children/'));
        const app = await reopen();
        expect(app.catalog.children().map(({ name }) => name)).toEqual(['#1', '#2']);
        expect(entriesOf(app.catalog)).toEqual(entriesOf(catalog));
        expect((await app.reopen()).catalog.children()).toEqual(app.catalog.children());
    });

    test('a photo whose file is missing keeps its records, and can be deleted', async () => {
        const { catalog, files, reopen, photoIds } = await setUp();
        const entry = catalog.entry(photoIds[1]);
        await files.remove(catalog.resolve(entry.photo.fileUri));
        await files.remove(catalog.thumbnailUri(entry.photo.id));
        const app = await reopen();
        await settle();
        expect(app.catalog.entry(entry.photo.id)).toEqual(entry);
        expect(app.catalog.thumbnailUri(entry.photo.id)).toBeUndefined();

        await app.catalog.deletePhotos([entry.photo.id]);
        await expectNothingDangling(app);
    });

    test('a lost or cut-short embeddings file costs only its own faces', async () => {
        const { catalog, files, photoIds } = await setUp();
        const [lost, cutShort] = urisMatching(files, /\.f32$/);
        await files.remove(lost);
        files.put(cutShort, new Uint8Array(301));
        expect((await catalog.readEmbeddings(photoIds)).size).toBe(2);
    });

    test('files that the catalog does not know are left alone', async () => {
        const { catalog, files, reopen } = await setUp();
        for (const folder of ['', 'children/', 'days/', 'days/2024-09-09/']) {
            files.put(catalog.resolve(`catalog/${folder}stranger.jpg`), 'unknown');
        }
        const before = files.contents();
        const app = await reopen();
        expect(app.catalog.status()).toBe('ready');
        expect(app.files.contents()).toEqual(before);
    });
});

describe('a disk that will not read', () => {
    test('any one refusal during a launch changes nothing', async () => {
        const { catalog: intact, files: disk } = await setUp();
        let operationCount = 1;
        for (let position = 0; position < operationCount; position += 1) {
            const files = copyOfDisk(disk);
            operationCount = 0;
            files.intercept = () => (operationCount++ === position ? 'fail' : undefined);
            const { catalog } = await openTestCatalog({ files });
            expect(entriesOf(catalog)).toEqual(entriesOf(intact));
            expect(catalog.children()).toEqual(intact.children());
            expect(files.contents()).toEqual(disk.contents());
        }
        expect(operationCount).toBeGreaterThan(8);
    });

    test('an unreadable day is counted and never overwritten, while the rest works', async () => {
        const { files: disk, mia, noah, mondayRecords, photoIds } = await setUp();
        const files = copyOfDisk(disk);
        files.intercept = ({ method, uri }) =>
            method.startsWith('read') && uri === mondayRecords ? 'fail' : undefined;
        const app = await openTestCatalog({ files });
        expect(app.catalog.status()).toBe('ready');
        expect(app.catalog.unreadableDayCount()).toBe(1);
        expect(app.catalog.damagedFileCount()).toBe(0);

        await expect(app.capture({ takenAt: MONDAY })).rejects.toMatchObject({ reason: 'failed' });
        await app.catalog.deleteChild(mia.id);
        expect(textOf(files, mondayRecords)).toBe(textOf(disk, mondayRecords));

        const next = await app.reopen();
        expect(idsOf(next.catalog, 'untagged')).toEqual(photoIds);
        expect(next.catalog.children()).toEqual([noah]);
        await expectNothingDangling(next);
    });

    test('unreadable children are not replaced by placeholders', async () => {
        const { files: disk } = await setUp();
        const files = copyOfDisk(disk);
        files.intercept = ({ method, uri }) =>
            method.startsWith('read') && uri.includes('children/') ? 'fail' : undefined;
        const { catalog } = await openTestCatalog({ files });
        expect(catalog.status()).toBe('unreadable');
        await expect(catalog.addChild('Mia')).rejects.toMatchObject({ reason: 'failed' });
        expect(files.contents()).toEqual(disk.contents());
    });

    test('embeddings that are there but unreadable are an error, not an absence', async () => {
        const { catalog, files, photoIds } = await setUp();
        files.intercept = ({ method }) => (method === 'readBytes' ? 'fail' : undefined);
        await expect(catalog.readEmbeddings(photoIds)).rejects.toThrow('readBytes failed');
    });
});

test('a newer format is refused and left untouched, whatever is tried', async () => {
    const { files: disk, catalog: old, reopen, mia, photoIds } = await setUp();
    await disk.move(old.resolve('catalog/format-1.txt'), old.resolve('catalog/format-2.txt'));
    disk.put(old.resolve('catalog/damaged-1-records.1.json'), '[');
    const before = disk.contents();

    const { catalog, files, capture, tag } = await reopen();
    expect(catalog.status()).toBe('newerFormat');
    const writes = await Promise.allSettled([
        capture(),
        tag(photoIds, mia.id),
        catalog.saveAnalysis(photoIds[0], 'test', []),
        catalog.deletePhotos(photoIds),
        catalog.addChild('Zoë'),
        catalog.renameChild(mia.id, 'Zoë'),
        catalog.deleteChild(mia.id),
        catalog.discardDamagedFiles(),
    ]);
    for (const write of writes) expect(write).toMatchObject({ reason: { name: 'SaveError' } });
    expect(files.contents()).toEqual(before);
});

test('after the document folder moves, photos, thumbnails, crops and embeddings are found', async () => {
    const { catalog, reopen } = await setUp();
    const app = await reopen('file:///after-the-update/');
    expect(entriesOf(app.catalog)).toEqual(entriesOf(catalog));
    await expectNothingDangling(app);
});

test('every launch keeps the whole catalog out of cloud backups, before any photo is in it', async () => {
    const files = createMemoryFiles();
    const first = await openTestCatalog({ files });
    const folder = `${files.documentFolder}catalog/`;
    expect(files.excludedFromBackup).toEqual([folder]);

    await first.analyze((await first.capture()).photo.id, [{}]);
    await first.catalog.addChild('Mia');
    await settle();
    expect([...files.contents().keys()].filter((uri) => !uri.startsWith(folder))).toEqual([]);
    expect((await first.reopen()).files.excludedFromBackup).toEqual([folder]);
});

test.each([
    ['photo', (app) => app.capture()],
    ['child', (app) => app.catalog.addChild('Mia')],
])('a backup exclusion that failed at launch is retried for the first %s', async (_name, add) => {
    const files = createMemoryFiles();
    files.intercept = ({ method }) =>
        ['makeFolder', 'excludeFromBackup'].includes(method) ? 'fail' : undefined;
    const app = await openTestCatalog({ files });
    files.intercept = undefined;
    await add(app);
    expect(files.excludedFromBackup).toEqual([`${files.documentFolder}catalog/`]);
});
