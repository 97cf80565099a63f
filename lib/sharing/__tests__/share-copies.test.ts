import { sweepOldCopies } from '../utils/copies';
import { MAX_SHARED_PHOTOS, makeShareCopies } from '../utils/share-copies';
import { copiesIn, libraryWithPhotos, nameOf } from './library-with-photos';

const contentsOf = (files, uris) => uris.map((uri) => files.contents().get(uri));

function moveClock(minutes) {
    const time = Date.now() + minutes * 60_000;
    jest.spyOn(Date, 'now').mockReturnValue(time);
}

afterEach(() => jest.restoreAllMocks());

test('12 photos from one minute get 12 names in shooting order, each with its own bytes', async () => {
    const library = await libraryWithPhotos(12);
    await library.tag(library.ids, (await library.catalog.addChild('Mia')).id);

    const { uris } = await makeShareCopies(library, [...library.ids].reverse());

    expect(uris.map(nameOf)).toEqual([
        'photo-20240912-0930.jpg',
        ...Array.from({ length: 11 }, (_, at) => `photo-20240912-0930-${at + 2}.jpg`),
    ]);
    expect(contentsOf(library.files, uris)).toEqual(library.originals);
    expect(uris.join()).not.toContain('Mia');
});

test('a second share does not replace the copies of the first', async () => {
    const library = await libraryWithPhotos(2);
    const first = await makeShareCopies(library, [library.ids[0]]);
    const second = await makeShareCopies(library, [library.ids[1]]);

    expect(second.uris.map(nameOf)).toEqual(first.uris.map(nameOf));
    expect(contentsOf(library.files, [...first.uris, ...second.uris])).toEqual(library.originals);
});

test('a sweep takes copies after an hour, and touches nothing else', async () => {
    const library = await libraryWithPhotos(3);
    const { files } = library;
    const before = files.contents();
    const early = await makeShareCopies(library, library.ids);
    moveClock(59);
    const late = await makeShareCopies(library, library.ids);

    await sweepOldCopies(files);
    expect(copiesIn(files)).toEqual([...early.uris, ...late.uris]);

    moveClock(2);
    await sweepOldCopies(files);
    expect(copiesIn(files)).toEqual(late.uris);

    moveClock(-24 * 60);
    await sweepOldCopies(files);
    expect(files.contents()).toEqual(before);
});

test('Share works after the document folder has moved', async () => {
    const library = await libraryWithPhotos(2);
    const moved = await library.reopen('file:///updated-app/');

    const { uris } = await makeShareCopies(moved, library.ids);

    expect(uris[0]).toMatch(/^file:\/\/\/updated-app\/cache\//);
    expect(contentsOf(moved.files, uris)).toEqual(library.originals);
});

test('deleting a photo also removes its shared copy', async () => {
    const library = await libraryWithPhotos(1);
    await makeShareCopies(library, library.ids);
    expect(copiesIn(library.files)).toHaveLength(1);

    await library.catalog.deletePhotos(library.ids);

    expect(copiesIn(library.files)).toEqual([]);
});

test('one photo past the limit is refused before any file is touched', async () => {
    const library = await libraryWithPhotos(MAX_SHARED_PHOTOS + 1);
    library.files.intercept = jest.fn();

    expect(await makeShareCopies(library, library.ids)).toEqual({ refusal: 'tooMany' });
    expect(library.files.intercept).not.toHaveBeenCalled();

    const { uris } = await makeShareCopies(library, library.ids.slice(1));
    expect(uris).toHaveLength(MAX_SHARED_PHOTOS);
});

test('a photo whose file is missing is left out and counted', async () => {
    const library = await libraryWithPhotos(3);
    await library.files.remove(library.uris[0]);

    const { uris, missingCount } = await makeShareCopies(library, library.ids);

    expect(missingCount).toBe(1);
    expect(contentsOf(library.files, uris)).toEqual(library.originals.slice(1));
});

test('a disk that fills midway is named as the reason, and gets its space back', async () => {
    const library = await libraryWithPhotos(3);
    const { files } = library;
    const before = files.contents();
    files.capacityBytes = files.usedBytes() + library.originals[0].length + 5;

    expect(await makeShareCopies(library, library.ids)).toEqual({ refusal: 'storageFull' });
    expect(files.contents()).toEqual(before);
});

test('a copy that was cut short is never offered', async () => {
    const library = await libraryWithPhotos(2);
    const before = library.files.contents();
    library.files.intercept = ({ uri }) => (uri.endsWith('-2.jpg') ? 'cutShort' : undefined);

    expect(await makeShareCopies(library, library.ids)).toEqual({ refusal: 'failed' });
    expect(library.files.contents()).toEqual(before);
});
