import { type Classroom, closeClassrooms, openClassroom } from '@/test/fakes/classroom';
import { settle } from '@/test/fakes/test-catalog';
import { createAnalysisQueue, PAUSE_AFTER_CAPTURE_MS } from '../analysis-queue';

const FACE = { look: [1] };

let room: Classroom;
beforeEach(async () => {
    room = await openClassroom();
});
afterEach(() => {
    closeClassrooms();
    jest.useRealTimers();
});

function stateOf(photoId) {
    const { analysisState, analysisAttempts } = room.catalog.entry(photoId).photo;
    return `${analysisState} after ${analysisAttempts}`;
}

/** Runs `interrupt` inside each analysis, once the engine has its result. */
function duringAnalysis(interrupt) {
    const { analyze } = room.engine;
    room.engine.analyze = async (uri) => {
        const result = await analyze(uri);
        await interrupt();
        return result;
    };
}

test('analyses one photo at a time, newest first', async () => {
    const photoIds = [await room.shoot([FACE, FACE]), await room.shoot([])];
    const seen = [];
    duringAnalysis(async () => {
        await settle();
        seen.push(photoIds.map(stateOf));
    });
    await room.queue.flush();
    expect(seen).toEqual([
        ['pending after 0', 'pending after 1'],
        ['pending after 1', 'noFaces after 1'],
    ]);
    expect(stateOf(photoIds[0])).toBe('done after 1');
    expect(room.catalog.entry(photoIds[0]).faces).toHaveLength(2);
});

test('loads no model until a burst of shots has ended', async () => {
    const prepare = jest.spyOn(room.engine, 'prepare');
    await room.finishBackgroundWork();
    jest.useFakeTimers();
    for (let shot = 0; shot < 5; shot++) {
        await room.shoot([FACE]);
        await jest.advanceTimersByTimeAsync(PAUSE_AFTER_CAPTURE_MS - 100);
    }
    expect(prepare).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(200);
    expect(prepare).toHaveBeenCalledTimes(1);
    expect(room.catalog.count('analysisPending')).toBe(0);
});

test('in the background it finishes the photo under way and starts no other', async () => {
    const photoIds = [await room.shoot([FACE]), await room.shoot([FACE])];
    duringAnalysis(room.queue.pause);
    await room.queue.flush();
    expect(photoIds.map(stateOf)).toEqual(['pending after 0', 'done after 1']);
    room.queue.resume();
    await room.queue.flush();
    expect(stateOf(photoIds[0])).toBe('done after 1');
});

test('a photo that fails is retried once, at the next launch, and holds up no other', async () => {
    const goodId = await room.shoot([FACE]);
    const badId = (await room.capture()).photo.id;
    await room.queue.flush();
    room.queue.resume();
    await room.queue.flush();
    expect([goodId, badId].map(stateOf)).toEqual(['done after 1', 'failed after 1']);
    for (let launch = 0; launch < 2; launch++) {
        room = await room.restart();
        await room.queue.flush();
        expect(stateOf(badId)).toBe('failed after 2');
    }
});

test('the retry can succeed', async () => {
    const photoId = await room.shoot([FACE]);
    room.engine.analyze = () => Promise.reject(new Error('Out of memory'));
    await room.queue.flush();
    room = await room.restart();
    await room.queue.flush();
    expect(stateOf(photoId)).toBe('done after 2');
});

test('a photo that kills the app does so only twice', async () => {
    const photoId = await room.shoot([FACE]);
    for (let launch = 0; launch < 2; launch++) {
        await new Promise((killed) => {
            room.engine.analyze = () => new Promise(() => killed());
            room.queue.flush();
        });
        room = await room.restart();
    }
    await room.queue.flush();
    expect(stateOf(photoId)).toBe('failed after 2');
});

test('deleting a photo during its analysis leaves nothing behind', async () => {
    await room.shoot([]);
    await room.queue.flush();
    await settle();
    const fileCount = room.files.contents().size;
    const photoId = await room.shoot([FACE, FACE]);
    duringAnalysis(() => room.catalog.deletePhotos([photoId]));
    await room.queue.flush();
    await settle();
    expect(room.catalog.entry(photoId)).toBeUndefined();
    expect(room.files.contents().size).toBe(fileCount);
});

test('models that fail to load use up no attempt, and load again only when asked', async () => {
    const prepare = jest.spyOn(room.engine, 'prepare').mockRejectedValueOnce(new Error('No model'));
    const photoId = await room.shoot([FACE]);
    await room.queue.flush();
    await room.shoot([FACE]);
    await room.queue.flush();
    expect(prepare).toHaveBeenCalledTimes(1);
    expect(room.queue.status.getState().obstacle).toBe('modelsFailed');
    expect(stateOf(photoId)).toBe('pending after 0');

    room.queue.resume();
    await room.queue.flush();
    expect(room.queue.status.getState().obstacle).toBeUndefined();
    expect(stateOf(photoId)).toBe('done after 1');
});

test('a disk too full for the results stops the queue and uses up no attempt', async () => {
    const crowd = Array(40).fill(FACE);
    const photoIds = [await room.shoot(crowd), await room.shoot(crowd)];
    await settle();
    room.files.capacityBytes = room.files.usedBytes() + 4000;
    await expect(room.queue.flush()).rejects.toThrow('storageFull');
    expect(room.queue.status.getState().obstacle).toBe('storageFull');
    expect(photoIds.map(stateOf)).toEqual(['pending after 0', 'pending after 0']);

    room.files.capacityBytes = 1e9;
    await room.queue.flush();
    expect(photoIds.map(stateOf)).toEqual(['done after 1', 'done after 1']);
});

test('the queue of a remounted app waits for the analysis that the previous queue started', async () => {
    const photoIds = [await room.shoot([FACE]), await room.shoot([FACE])];
    const nextQueue = createAnalysisQueue({ catalog: room.catalog, engine: room.engine });
    const statesDuringAnalysis = [];
    duringAnalysis(async () => {
        room.queue.pause();
        nextQueue.resume();
        await settle();
        statesDuringAnalysis.push(photoIds.map(stateOf));
    });
    await room.queue.flush();
    await nextQueue.flush();
    nextQueue.stop();
    expect(statesDuringAnalysis).toEqual([
        ['pending after 0', 'pending after 1'],
        ['pending after 1', 'done after 1'],
    ]);
});
