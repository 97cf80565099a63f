import { fakeJpeg } from '@/test/fakes/fake-jpeg';
import { createMemoryFiles } from '@/test/fakes/memory-files';
import { createFakeThumbnailer, openTestCatalog, settle } from '@/test/fakes/test-catalog';
import { createGate, entriesOf, later, MONDAY, TUESDAY, urisMatching } from './inspect';

/** Its thumbnailer finishes nothing until `release` is called. */
async function openWithSlowThumbnailer(files = createMemoryFiles()) {
    const gate = createGate();
    const real = createFakeThumbnailer(files);
    const resize = jest.fn((uri, size) => gate.opened.then(() => real.resize(uri, size)));
    const app = await openTestCatalog({ files, thumbnailer: { resize } });
    async function release() {
        gate.open();
        await settle();
    }
    return { ...app, resize, release };
}

test('a capture does not wait for its thumbnail, which is announced when it is there', async () => {
    const { catalog, files, capture, release } = await openWithSlowThumbnailer();
    const { photo } = await capture();
    expect(catalog.thumbnailUri(photo.id)).toBeUndefined();

    const announced: unknown[] = [];
    catalog.subscribe(() => announced.push(catalog.thumbnailUri(photo.id)));
    await release();
    expect(announced).toHaveLength(1);
    expect(announced).toEqual(urisMatching(files, /thumb/));
});

test.each([
    [3024, 4032, 400, 533],
    [4032, 2268, 711, 400],
    [320, 240, 320, 240],
])('a photo of %i × %i gets a thumbnail of %i × %i', async (width, height, ...expected) => {
    const { capture, resize } = await openWithSlowThumbnailer();
    await capture({ bytes: fakeJpeg({ width, height }) });
    expect(resize.mock.calls[0][1]).toEqual({ width: expected[0], height: expected[1] });
});

test('missing thumbnails are rebuilt one at a time, newest first, behind a new capture’s', async () => {
    const earlier = await openTestCatalog();
    for (const takenAt of [MONDAY, later(MONDAY, { minutes: 1 }), TUESDAY]) {
        await earlier.capture({ takenAt });
    }
    await settle();
    for (const uri of urisMatching(earlier.files, /thumb/)) await earlier.files.remove(uri);

    const { catalog, files, capture, resize, release } = await openWithSlowThumbnailer(
        earlier.files.relaunch()
    );
    await capture();
    expect(resize).toHaveBeenCalledTimes(1);
    await release();
    const [captured, tuesday, ...monday] = entriesOf(catalog).map(({ photo }) =>
        catalog.resolve(photo.fileUri)
    );
    expect(resize.mock.calls.map(([uri]) => uri)).toEqual([tuesday, captured, ...monday]);
    expect(urisMatching(files, /thumb/)).toHaveLength(4);
});

test('a thumbnail that would not display is made again, once a launch', async () => {
    const { catalog, files, capture, resize, release } = await openWithSlowThumbnailer();
    const { photo } = await capture();
    await release();
    const uri = catalog.thumbnailUri(photo.id);
    files.put(uri, '');

    catalog.rebuildThumbnail(photo.id);
    expect(catalog.thumbnailUri(photo.id)).toBeUndefined();
    await settle();
    catalog.rebuildThumbnail(photo.id);
    expect(catalog.thumbnailUri(photo.id)).toBe(uri);
    expect(files.contents().get(uri)).toHaveLength(photo.byteSize);
    expect(resize).toHaveBeenCalledTimes(2);
});

test('a thumbnail that a full disk refused is made once a deletion frees space', async () => {
    const { catalog, files, capture, release } = await openWithSlowThumbnailer();
    const large = await capture({ bytes: fakeJpeg({ content: 'x'.repeat(9000) }) });
    const { photo } = await capture();
    files.fill();
    await release();
    expect(catalog.thumbnailUri(photo.id)).toBeUndefined();

    await catalog.deletePhotos([large.photo.id]);
    await settle();
    expect(catalog.thumbnailUri(photo.id)).toBeDefined();
});
