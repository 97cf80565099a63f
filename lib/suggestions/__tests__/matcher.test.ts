import { removeReference } from '@/lib/catalog/rules/references';
import { type Classroom, closeClassrooms, openClassroom } from '@/test/fakes/classroom';
import { saveDecision } from '../utils/decisions';
import { PASS_DELAY_MS } from '../utils/matcher';

const MIA = { look: [1] };
const LEO = { look: [0, 0, 0, 1] };

/** A face with this cosine to Mia's. */
const likeMia = (score, side = 1) => ({ look: [score, side * Math.sqrt(1 - score ** 2)] });

let room: Classroom;
beforeEach(async () => {
    room = await openClassroom();
});
afterEach(() => {
    closeClassrooms();
    jest.useRealTimers();
});

async function suggested() {
    await room.finishBackgroundWork();
    return room.pending();
}

async function shootOnEachOfDays(dayCount, face) {
    const photoIds = [];
    for (let day = 1; day <= dayCount; day++) photoIds.push(await room.shoot([face], day));
    return photoIds;
}

/** Lets `action` reach the disk just ahead of the matcher's next write. */
function beforeNextWrite(action) {
    const { update } = room.catalog;
    room.catalog.update = async (...args) => {
        room.catalog.update = update;
        await action();
        return update(...args);
    };
}

describe('faults that other apps had', () => {
    test('young siblings are not taken for one child', async () => {
        await room.teach('Ada', likeMia(0.88));
        await room.shoot([MIA]);
        expect(await suggested()).toMatchObject([{ score: expect.closeTo(0.88) }]);
        await room.teach('Ida', likeMia(0.86, -1), 1);
        expect(await suggested()).toEqual([]);
    });

    test('two faces in one photo never get the same name', async () => {
        await room.teach('Mia', MIA);
        const photoId = await room.shoot([likeMia(0.85), likeMia(0.9)]);
        expect(await suggested()).toMatchObject([
            { faceId: room.catalog.entry(photoId).faces[1].id },
        ]);
    });

    test('a rejected match never comes back', async () => {
        const mia = await room.teach('Mia', MIA);
        const photoId = await room.shoot([MIA]);
        expect((await saveDecision(room.catalog, 'rejected', await suggested())).count).toBe(1);
        room = await room.restart();
        await room.tag([await room.shoot([MIA]), photoId], mia);
        await room.untag([photoId], mia);
        const newerId = await room.shoot([MIA]);
        expect(await suggested()).toMatchObject([{ photoId: newerId }]);
    });

    test('tagging three photos brings suggestions for the older ones', async () => {
        const photoIds = await shootOnEachOfDays(10, MIA);
        const { id } = await room.catalog.addChild('Mia');
        await room.tag(photoIds.slice(0, 2), id);
        expect(await suggested()).toEqual([]);
        await room.tag(photoIds.slice(2, 3), id);
        expect(await suggested()).toHaveLength(7);
    });
});

test('a face rejected as one twin is not offered as the other', async () => {
    await room.teach('Ada', MIA);
    await room.teach('Ida', likeMia(0.85));
    await room.shoot([MIA]);
    expect((await saveDecision(room.catalog, 'rejected', await suggested())).count).toBe(1);
    expect(await suggested()).toEqual([]);
});

test('a photo that loses its last tag is matched again', async () => {
    const mia = await room.teach('Mia', MIA);
    const photoId = await room.shoot([MIA, LEO]);
    await room.tag([photoId], mia);
    expect(await suggested()).toEqual([]);
    await room.untag([photoId], mia);
    expect(await suggested()).toMatchObject([{ photoId, childId: mia }]);
});

test.each([
    ['deleted', ({ photo }) => room.catalog.deletePhotos([photo.id])],
    ['untagged', ({ photo, tags }) => room.untag([photo.id], tags[0].childId)],
    [
        'removed',
        ({ photo, faces }) =>
            room.catalog.update([photo.id], (entry) => removeReference(entry, faces[0].id)),
    ],
])('a suggestion is withdrawn when its third reference is %s', async (_, loseReference) => {
    const mia = await room.teach('Mia', MIA);
    const leo = await room.teach('Leo', LEO);
    await room.shoot([MIA], 1);
    await room.shoot([MIA, LEO], 2);
    const forLeo = (await suggested()).filter(({ childId }) => childId === leo);
    await saveDecision(room.catalog, 'accepted', forLeo);
    expect(await suggested()).toHaveLength(2);
    await loseReference(room.catalog.newest(`reference:${mia}`));
    expect(await suggested()).toEqual([]);
});

test('deleting a look-alike child frees the suggestions that it blocked', async () => {
    const mia = await room.teach('Mia', MIA);
    const duplicate = await room.teach('Mia B', MIA, 1);
    await room.shoot([MIA]);
    expect(await suggested()).toEqual([]);
    await room.catalog.deleteChild(duplicate);
    expect(await suggested()).toMatchObject([{ childId: mia }, { childId: mia }]);
});

test.each([
    ['tagged', (photoId, mia) => room.tag([photoId], mia)],
    ['left without its child', (_, mia) => room.catalog.deleteChild(mia)],
])('a photo %s while its suggestion waits to be written gets none', async (_, interrupt) => {
    const mia = await room.teach('Mia', MIA);
    const photoId = await room.shoot([MIA, LEO]);
    await room.queue.flush();
    const action = jest.fn(() => interrupt(photoId, mia));
    beforeNextWrite(action);
    await room.matcher.flush();
    expect(action).toHaveBeenCalled();
    expect(room.catalog.entry(photoId).suggestions).toEqual([]);
});

test('scores are discarded if a reference changes before they are written', async () => {
    const mia = await room.teach('Mia', MIA);
    await room.shoot([MIA], 1);
    const before = await suggested();
    const referenceId = room.catalog.newest(`reference:${mia}`).photo.id;
    await room.untag([referenceId], mia);
    beforeNextWrite(() => room.tag([referenceId], mia));
    expect(await suggested()).toEqual([before[0]]);
});

test('faces from different engine versions are never compared', async () => {
    await room.teach('Mia', MIA);
    await room.shoot([LEO]);
    await room.finishBackgroundWork();
    room = await room.restart('next');
    await room.teach('Leo', LEO);
    await room.shoot([MIA]);
    const photoId = await room.shoot([LEO]);
    expect(await suggested()).toMatchObject([{ photoId }]);
});

test('a restart in the middle of a pass loses nothing', async () => {
    await shootOnEachOfDays(6, MIA);
    await room.teach('Mia', MIA);
    await room.queue.flush();
    room.files.intercept = () => (room.pending().length === 2 ? 'stop' : undefined);
    room.matcher.flush();
    await room.files.stopped;
    room = await room.restart();
    expect(room.pending()).toHaveLength(2);
    expect(await suggested()).toHaveLength(6);
});

describe('an unreadable embeddings file', () => {
    function failReadsOf(photoId) {
        const { readEmbeddings } = room.catalog;
        room.catalog.readEmbeddings = (photoIds) =>
            photoIds.includes(photoId)
                ? Promise.reject(new Error('EIO'))
                : readEmbeddings(photoIds);
    }

    test('blocks no other photo of its day or of older days', async () => {
        await room.teach('Mia', MIA);
        await shootOnEachOfDays(3, MIA);
        failReadsOf(await room.shoot([MIA], 3));
        expect(await suggested()).toHaveLength(3);
    });

    test('excludes no other reference of its day', async () => {
        const mia = await room.teach('Mia', MIA, 4);
        failReadsOf(room.catalog.newest(`child:${mia}`).photo.id);
        await room.shoot([MIA], 1);
        expect(await suggested()).toHaveLength(1);
    });
});

describe('what it costs', () => {
    let photoIds: string[];
    let mia: string;
    let read: jest.SpyInstance;
    const timesRead = (photoId) => read.mock.calls.filter(([ids]) => ids.includes(photoId)).length;

    beforeEach(async () => {
        mia = await room.teach('Mia', MIA);
        photoIds = await shootOnEachOfDays(8, MIA);
        await room.finishBackgroundWork();
        read = jest.spyOn(room.catalog, 'readEmbeddings');
    });

    test('a new photo reads no embedding but its own', async () => {
        const photoId = await room.shoot([MIA], 3);
        expect(await suggested()).toHaveLength(9);
        expect(read.mock.calls).toEqual([[[photoId]]]);
    });

    test('a run of changes causes one pass, which rewrites nothing that still holds', async () => {
        const [bystanderId, ...others] = photoIds;
        const oldReferenceId = room.catalog.newest(`reference:${mia}`).photo.id;
        jest.useFakeTimers();
        for (const photoId of others) {
            await room.tag([photoId], mia);
            await jest.advanceTimersByTimeAsync(PASS_DELAY_MS / 2);
        }
        const { bytesWritten } = room.files.totals;
        await jest.advanceTimersByTimeAsync(60_000);
        expect(timesRead(bystanderId)).toBe(1);
        expect(timesRead(oldReferenceId)).toBe(0);
        expect(room.files.totals.bytesWritten).toBe(bytesWritten);
    });

    test('a failed write is not tried again until something changes', async () => {
        jest.useFakeTimers();
        await room.untag([room.catalog.newest(`reference:${mia}`).photo.id], mia);
        const update = jest.spyOn(room.catalog, 'update');
        room.files.fill();
        await jest.advanceTimersByTimeAsync(60_000);
        expect(update).toHaveBeenCalledTimes(1);
        expect(room.pending()).toHaveLength(8);

        room.files.capacityBytes = 1e9;
        await room.catalog.deletePhotos([photoIds[0]]);
        await jest.advanceTimersByTimeAsync(60_000);
        expect(room.pending()).toEqual([]);
    });
});
