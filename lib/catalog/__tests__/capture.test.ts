import fc from 'fast-check';
import sharp from 'sharp';
import { parsePhotoName, photoName } from '@/lib/catalog/store/layout';
import { toLocalIsoString } from '@/lib/catalog/store/local-time';
import { fakeJpeg } from '@/test/fakes/fake-jpeg';
import { openTestCatalog } from '@/test/fakes/test-catalog';
import { idsOf, later, MONDAY, urisMatching } from './inspect';

function setZone(hoursAheadOfUtc: number) {
    jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-hoursAheadOfUtc * 60);
}

afterEach(() => jest.restoreAllMocks());

test('a capture moves the camera’s bytes into the document folder, unchanged', async () => {
    const { catalog, files, capture } = await openTestCatalog();
    const bytes = fakeJpeg({ width: 640, height: 480, content: 'sandpit' });
    const { photo } = await capture({ bytes, cameraFacing: 'front' });
    expect(photo).toMatchObject({
        width: 640,
        height: 480,
        byteSize: bytes.length,
        cameraFacing: 'front',
        analysisState: 'pending',
    });
    expect(files.contents().get(files.documentFolder + photo.fileUri)).toEqual(bytes);
    expect(catalog.newest('all').photo).toBe(photo);
});

test.each([1, 2, 3, 4, 5, 6, 7, 8])('EXIF orientation %i gives the upright size', async (turn) => {
    const bytes = await sharp({
        create: { width: 40, height: 30, channels: 3, background: 'teal' },
    })
        .withMetadata({ orientation: turn })
        .jpeg()
        .toBuffer();
    const { info } = await sharp(bytes).autoOrient().toBuffer({ resolveWithObject: true });
    const { photo } = await (await openTestCatalog()).capture({ bytes });
    expect([photo.width, photo.height]).toEqual([info.width, info.height]);
});

test('only the header of a large photo is read', async () => {
    const { capture, files } = await openTestCatalog();
    await capture({ bytes: Buffer.concat([fakeJpeg(), Buffer.alloc(3_000_000)]) });
    expect(files.totals.bytesRead).toBeLessThan(200_000);
});

test('the size is found behind half a megabyte of metadata', async () => {
    const jpeg = fakeJpeg({ width: 12, height: 34 });
    const segment = Buffer.concat([Buffer.from([0xff, 0xe4, 0xff, 0xff]), Buffer.alloc(0xfffd)]);
    const bytes = Buffer.concat([jpeg.subarray(0, 2), ...Array(8).fill(segment), jpeg.subarray(2)]);
    const { photo } = await (await openTestCatalog()).capture({ bytes });
    expect(photo).toMatchObject({ width: 12, height: 34 });
});

test.each([
    ['an empty file', new Uint8Array()],
    ['a cut-off header', fakeJpeg().subarray(0, 11)],
    ['text', new TextEncoder().encode('not a photo')],
])('%s is refused and removed', async (_name, bytes) => {
    const { catalog, files, capture } = await openTestCatalog();
    await expect(capture({ bytes })).rejects.toMatchObject({ reason: 'failed' });
    expect(catalog.count('all')).toBe(0);
    expect(urisMatching(files, /\.jpg$/)).toEqual([]);
});

test('a capture on a full disk says so and leaves nothing, and the next one saves', async () => {
    const { catalog, files, capture } = await openTestCatalog();
    files.fill();
    await expect(capture()).rejects.toMatchObject({ name: 'SaveError', reason: 'storageFull' });
    expect(files.usedBytes()).toBe(0);
    files.capacityBytes = 1e6;
    await capture();
    expect(catalog.count('all')).toBe(1);
});

test('twenty captures in one instant keep their order, even if their records are lost', async () => {
    const app = await openTestCatalog();
    const shots = Array.from({ length: 20 }, () => app.capture({ takenAt: MONDAY }));
    const newestFirst = (await Promise.all(shots)).map(({ photo }) => photo.id).reverse();
    expect(idsOf(app.catalog)).toEqual(newestFirst);

    const reopened = await app.reopen();
    expect(idsOf(reopened.catalog)).toEqual(newestFirst);
    await reopened.files.remove(urisMatching(reopened.files, /records/)[0]);
    expect(idsOf((await reopened.reopen()).catalog)).toEqual(newestFirst);
});

test('a photo taken after the clock was set back goes by its time', async () => {
    const { catalog, capture } = await openTestCatalog();
    const ids: string[] = [];
    for (const minutes of [10, 30, 20]) {
        ids.push((await capture({ takenAt: later(MONDAY, { minutes }) })).photo.id);
    }
    expect(idsOf(catalog)).toEqual([ids[1], ids[2], ids[0]]);
});

test('15:52 and 16:09 at UTC−8 stay one section of the same date in Sydney', async () => {
    setZone(-8);
    const app = await openTestCatalog();
    await app.capture({ takenAt: new Date('2024-01-15T23:52:00.125Z') });
    const { photo } = await app.capture({ takenAt: new Date('2024-01-16T00:09:00.250Z') });
    expect(photo.takenAt).toBe('2024-01-15T16:09:00.250-08:00');

    setZone(11);
    const { catalog } = await app.reopen();
    expect(catalog.sections('all')).toEqual([
        { day: '2024-01-15', photoIds: [photo.id, expect.any(String)] },
    ]);
});

test('in any zone, the stored time is the same instant and the file’s name gives it back', () => {
    const dates = fc.date({ min: new Date(0), max: new Date('2200-01-01'), noInvalidDate: true });
    const quarterHours = fc.integer({ min: -48, max: 56 });
    const facings = fc.constantFrom('back', 'front');
    fc.assert(
        fc.property(dates, quarterHours, facings, fc.uuid(), (date, quarters, cameraFacing, id) => {
            setZone(quarters / 4);
            const identity = { id, takenAt: toLocalIsoString(date), cameraFacing };
            expect(Date.parse(identity.takenAt)).toBe(date.getTime());
            expect(parsePhotoName(photoName(identity, 7))).toEqual(identity);
            expect(photoName(identity, 9) < photoName({ ...identity, id: '0' }, 10)).toBe(true);
        })
    );
});
