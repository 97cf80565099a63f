import { startTestCatalog } from '@/test/fakes/test-catalog';
import { exportPhotos, listWholeLibrary } from '../utils/export-photos';
import { copiesIn, libraryWithPhotos, nameOf } from './library-with-photos';

function withPhoneLibrary({ catalog, files }, arrived = []) {
    const add = jest.fn(async (uri) => {
        arrived.push({ name: nameOf(uri), bytes: await files.readBytes(uri) });
    });
    return { catalog, files, arrived, photoLibrary: { add } };
}

const exportAll = async (source, filter = 'unexported') =>
    exportPhotos(source, await listWholeLibrary(source.catalog, filter));

const marksOf = ({ catalog }, ids) => ids.map((id) => catalog.entry(id).photo.exportedAt !== null);

test('exporting all twice delivers each photo once, renamed, with its original bytes', async () => {
    const library = await libraryWithPhotos(3);
    const arrived = [];

    expect(await exportAll(withPhoneLibrary(library, arrived))).toEqual({ exported: 3, total: 3 });
    expect(copiesIn(library.files)).toEqual([]);
    await exportAll(withPhoneLibrary(await library.reopen(), arrived));

    expect(arrived).toEqual([
        { name: 'photo-20240912-0930.jpg', bytes: library.originals[0] },
        { name: 'photo-20240912-0930-2.jpg', bytes: library.originals[1] },
        { name: 'photo-20240912-0930-3.jpg', bytes: library.originals[2] },
    ]);
});

test('exporting again rewrites no record, and needs room for one copy only', async () => {
    const library = await libraryWithPhotos(3);
    const { files } = library;
    const source = withPhoneLibrary(library);
    await exportAll(source);
    const before = files.contents();
    files.capacityBytes = files.usedBytes() + library.originals[0].length;

    expect(await exportAll(source, 'all')).toEqual({ exported: 3, total: 3 });
    expect(files.contents()).toEqual(before);
});

test('exporting all waits for the days that are still loading', async () => {
    const library = await libraryWithPhotos(5, { secondsApart: 86_400 });
    const source = withPhoneLibrary(startTestCatalog({ files: library.files.relaunch() }));
    expect(source.catalog.status()).toBe('loading');

    await exportAll(source);

    expect(source.arrived.map(({ bytes }) => bytes)).toEqual(library.originals);
});

test('a photo that the phone refuses stays unmarked, and the others go on', async () => {
    const library = await libraryWithPhotos(3);
    const source = withPhoneLibrary(library);
    source.photoLibrary.add.mockRejectedValueOnce(new Error('Refused'));

    expect(await exportAll(source)).toEqual({ exported: 2, total: 3, problem: 'failed' });
    expect(marksOf(library, library.ids)).toEqual([false, true, true]);
    expect(copiesIn(library.files)).toEqual([]);
});

test('a missing file is named as the reason, and the others go on', async () => {
    const library = await libraryWithPhotos(3);
    await library.files.remove(library.uris[1]);

    const result = await exportAll(withPhoneLibrary(library));

    expect(result).toEqual({ exported: 2, total: 3, problem: 'missingFile' });
    expect(marksOf(library, library.ids)).toEqual([true, false, true]);
});

test('a full disk ends the export at once, and no half photo arrives', async () => {
    const library = await libraryWithPhotos(4);
    const source = withPhoneLibrary(library);
    const onProgress = jest.fn((position) => position === 2 && library.files.fill());

    const result = await exportPhotos(source, library.photos, { onProgress });

    expect(result).toEqual({ exported: 1, total: 4, problem: 'storageFull' });
    expect(onProgress.mock.calls).toEqual([[1], [2]]);
    expect(source.arrived).toHaveLength(1);
    expect(copiesIn(library.files)).toEqual([]);
});

test('exportedAt is saved when the temporary copy takes all the free space', async () => {
    const library = await libraryWithPhotos(1);
    const { files } = library;
    const photoBytes = new Uint8Array(100_000);
    files.put(library.uris[0], photoBytes);
    files.capacityBytes = files.usedBytes() + photoBytes.length;

    expect(await exportAll(withPhoneLibrary(library))).toEqual({ exported: 1, total: 1 });
    expect(marksOf(library, library.ids)).toEqual([true]);
});

test('it stops when a mark cannot be saved, and still counts the photo that arrived', async () => {
    const library = await libraryWithPhotos(3);
    library.files.intercept = ({ method }) => (method === 'write' ? 'fail' : undefined);

    const result = await exportAll(withPhoneLibrary(library));

    expect(result).toEqual({ exported: 1, total: 3, problem: 'notRecorded' });
});

test('Stop finishes the photo under way and starts no other', async () => {
    const library = await libraryWithPhotos(4);
    const stopper = new AbortController();

    const result = await exportPhotos(withPhoneLibrary(library), library.photos, {
        signal: stopper.signal,
        onProgress: (position) => position === 2 && stopper.abort(),
    });

    expect(result).toEqual({ exported: 2, total: 4 });
    expect(marksOf(library, library.ids)).toEqual([true, true, false, false]);
});

test('wherever the app dies, the next export misses no photo and repeats at most one', async () => {
    let cutPoint = 0;
    for (let hasDied = true; hasDied; cutPoint++) {
        const library = await libraryWithPhotos(3);
        const arrived = [];
        let operation = 0;
        library.files.intercept = () => (operation++ === cutPoint ? 'stopMidway' : undefined);
        hasDied = await Promise.race([
            exportAll(withPhoneLibrary(library, arrived)).then(() => false),
            library.files.stopped.then(() => true),
        ]);

        await exportAll(withPhoneLibrary(await library.reopen(), arrived));

        const contents = new Set(arrived.map(({ bytes }) => bytes.join()));
        expect([...contents]).toEqual(library.originals.map((bytes) => bytes.join()));
        expect(arrived.length).toBeLessThanOrEqual(4);
    }
    expect(cutPoint).toBeGreaterThan(15);
});
