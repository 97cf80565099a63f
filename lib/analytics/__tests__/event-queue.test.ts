import fc from 'fast-check';
import { createMemorySink } from '@/dev/stand-ins/memory-sink';
import { createEventQueue } from '../utils/event-queue';

let installCount = 0;

/** `stored` is what an earlier launch left. */
function launch({ stored = null, sink = createMemorySink(), isOnline = true } = {}) {
    const app = { stored, sink, isEnabled: true };
    const storage = {
        getItem: async () => app.stored,
        setItem: jest.fn(async (_key, value) => {
            app.stored = value;
        }),
    };
    const queue = createEventQueue({
        storage,
        sink,
        isEnabled: () => app.isEnabled,
        newId: () => `install-${++installCount}`,
    });
    queue.setOnline(isOnline);
    return Object.assign(app, {
        queue,
        storage,
        /** Events are told apart by their counts. */
        track(counts) {
            for (const count of counts) queue.track({ name: 'photos_tagged', count });
        },
        queued: () => countsOf(JSON.parse(app.stored ?? '{"events":[]}').events),
        sent: () => countsOf(sink.batches.flat()),
    });
}

const countsOf = (events) => events.map(({ props }) => Number(props.count));
const range = (from, to) => Array.from({ length: to - from + 1 }, (_, at) => from + at);
const pass = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);

beforeEach(() => jest.useFakeTimers({ now: new Date('2024-09-12T09:30:00Z') }));
afterEach(() => jest.useRealTimers());

test('an event holds its name, time, listed props as strings, and the install id', async () => {
    const { queue, sink } = launch();
    await pass(1);
    const extras = { childName: 'Mia', fileUri: 'file:///a.jpg', embedding: [0.5] };
    queue.track({ name: 'app_opened', ...extras });
    queue.track({ name: 'photo_captured', facing: 'front', ...extras });
    queue.track({ name: 'photos_shared', count: 3, ...extras });
    await pass(10);

    const common = {
        at: '2024-09-12T09:30:01.000Z',
        anonymousInstallId: `install-${installCount}`,
    };
    expect(sink.batches).toEqual([
        [
            { name: 'app_opened', props: {}, ...common },
            { name: 'photo_captured', props: { facing: 'front' }, ...common },
            { name: 'photos_shared', props: { count: '3' }, ...common },
        ],
    ]);
});

test('offline it keeps the newest 500, and sends them in batches on reconnecting', async () => {
    const app = launch({ isOnline: false });
    app.track(range(1, 503));
    await pass(60);
    expect(app.queued()).toEqual(range(4, 503));
    expect(app.sent()).toEqual([]);

    app.queue.setOnline(true);
    await pass(1);
    expect(app.sink.batches.map((batch) => batch.length)).toEqual([100, 100, 100, 100, 100]);
    expect(app.sent()).toEqual(range(4, 503));
    expect(app.queued()).toEqual([]);
});

test('after a refusal nothing is tried until the phone reconnects', async () => {
    const app = launch();
    app.sink.isFailing = true;
    app.track([1]);
    await pass(10);

    app.sink.isFailing = false;
    app.track([2]);
    app.queue.setOnline(true);
    await pass(3600);
    expect(app.queued()).toEqual([1, 2]);

    app.queue.setOnline(false);
    app.queue.setOnline(true);
    await pass(1);
    expect(app.sent()).toEqual([1, 2]);
});

test('reconnecting during a send that then fails earns another try', async () => {
    const app = launch();
    Object.assign(app.sink, { isFailing: true, delayMs: 10_000 });
    app.track([1]);
    await pass(6);
    app.queue.setOnline(false);
    app.queue.setOnline(true);
    await pass(10);
    app.sink.isFailing = false;
    await pass(10);

    expect(app.sent()).toEqual([1]);
});

test('without a sink events wait, and a later launch sends them under one install id', async () => {
    const first = launch({ sink: null });
    first.track([1]);
    await pass(60);

    const second = launch({ stored: first.stored });
    second.track([2]);
    await pass(10);

    expect(second.sent()).toEqual([1, 2]);
    const [older, newer] = second.sink.batches.flat();
    expect(newer.anonymousInstallId).toBe(older.anonymousInstallId);
});

test('events added during a slow send are kept, even when they overflow the queue', async () => {
    const app = launch();
    app.sink.delayMs = 10_000;
    app.track(range(1, 100));
    await pass(6);
    expect(app.queued()).toEqual(range(1, 100));

    app.track(range(101, 550));
    await pass(10);
    expect(app.sent()).toEqual(range(1, 100));
    expect(app.queued()).toEqual(range(101, 550));
});

test('turning it off empties the queue, and turning it on starts under a new id', async () => {
    const app = launch();
    app.sink.delayMs = 10_000;
    app.track(range(1, 150));
    await pass(6);

    app.isEnabled = false;
    app.queue.clear();
    app.track([151]);
    await pass(60);
    expect(JSON.parse(app.stored)).toEqual({ events: [] });
    // The batch already on its way cannot be called back.
    expect(app.sent()).toEqual(range(1, 100));

    app.isEnabled = true;
    app.track([152]);
    await pass(60);
    const [before, after] = app.sink.batches;
    expect(countsOf(after)).toEqual([152]);
    expect(after[0].anonymousInstallId).not.toBe(before[0].anonymousInstallId);
});

test.each(['{"events":[{"na', 'null', '{"events":[{"name":1}]}'])(
    'the damaged queue %s starts again',
    async (stored) => {
        const app = launch({ stored });
        app.track([1]);
        await pass(10);
        expect(app.sent()).toEqual([1]);
    }
);

test('an event that could not be saved is saved with the next', async () => {
    const app = launch({ isOnline: false });
    app.storage.setItem.mockRejectedValueOnce(new Error('Full'));
    app.track([1]);
    await pass(1);
    expect(app.queued()).toEqual([]);

    app.track([2]);
    await pass(1);
    expect(app.queued()).toEqual([1, 2]);
});

test('through any outages, the newest 500 arrive, in order, and none arrives twice', async () => {
    const step = fc.record({
        eventCount: fc.nat(200),
        isOnline: fc.boolean(),
        isFailing: fc.boolean(),
        delayMs: fc.nat(12_000),
        seconds: fc.nat(20),
    });
    await fc.assert(
        fc.asyncProperty(fc.array(step), async (steps) => {
            const app = launch();
            let total = 0;
            for (const { eventCount, isOnline, seconds, ...behaviour } of steps) {
                Object.assign(app.sink, behaviour);
                app.queue.setOnline(isOnline);
                app.track(range(total + 1, total + eventCount));
                total += eventCount;
                await pass(seconds);
                expect(app.queued().length).toBeLessThanOrEqual(500);
            }
            app.sink.isFailing = false;
            app.queue.setOnline(false);
            app.queue.setOnline(true);
            await pass(600);

            const sent = app.sent();
            expect(sent).toEqual([...new Set(sent)].sort((a, b) => a - b));
            expect(sent.slice(-500)).toEqual(range(1, total).slice(-500));
            expect(app.queued()).toEqual([]);
        }),
        { numRuns: 40 }
    );
});
