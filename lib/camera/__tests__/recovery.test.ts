import fc from 'fast-check';
import { START_TIMEOUT_MS } from '../utils/camera-session';
import { CAPTURE_TIMEOUT_MS } from '../utils/shutter-queue';
import { openSession, pass } from './session-rig';

jest.useFakeTimers();

test('a capture cut off by the background gets a new session on return', async () => {
    const { session, state, start, captures, photos } = await openSession();
    start();
    session.shoot();
    session.shoot();
    session.setVisibility('background');
    expect(state().isActive).toBe(false);
    session.setVisibility('shown');
    expect(state()).toMatchObject({ previewKey: 1, isActive: true, loss: 'camera' });
    start();
    expect(captures).toHaveLength(1);
    session.shoot();
    await captures[1].finish();
    expect(photos()).toMatchObject([{ width: 2 }]);
});

test('a capture that finishes in the background is saved, with no complaint', async () => {
    const { session, state, start, captures, photos } = await openSession();
    start();
    session.shoot();
    session.setVisibility('background');
    await captures[0].finish();
    session.setVisibility('shown');
    expect(photos()).toHaveLength(1);
    expect(state()).toMatchObject({ previewKey: 0, loss: undefined });
});

test('a stuck capture is given up, and still saved if it comes after all', async () => {
    const { session, state, start, captures, photos } = await openSession();
    start();
    session.shoot();
    await pass(CAPTURE_TIMEOUT_MS);
    expect(state()).toMatchObject({ previewKey: 1, isShooting: false, loss: 'camera' });
    start();
    session.shoot();
    session.shoot();
    await captures[0].finish();
    expect(photos()).toHaveLength(1);
    expect(captures).toHaveLength(2);
});

test('the cleanup of a failed capture spares a capture taken after a restart', async () => {
    const { session, start, captures, photos, files } = await openSession();
    const moveDurationMs = 2000;
    start();
    await pass();
    files.intercept = ({ method }) =>
        method === 'move'
            ? new Promise((resolve) => setTimeout(resolve, moveDurationMs))
            : undefined;
    session.shoot();
    session.shoot();
    await captures[0].finish();
    session.setVisibility('background');
    await captures[1].fail();

    session.setVisibility('shown');
    start();
    session.shoot();
    await captures[2].finish();
    await pass(10 * moveDurationMs);
    expect(photos()).toMatchObject([{ width: 1 }, { width: 3 }]);
});

test('a camera that does not start is reported, until it starts after all', async () => {
    const { session, state, start, captures } = await openSession();
    session.shoot();
    await pass(START_TIMEOUT_MS);
    expect(state()).toMatchObject({ isUnavailable: true, loss: 'camera' });
    start();
    expect(state().isUnavailable).toBe(false);
    expect(captures).toEqual([]);
});

test('a camera that rests under another screen is not reported', async () => {
    const { session, state, events, start } = await openSession();
    start();
    session.setVisibility('covered');
    events().onStopped();
    await pass(10 * START_TIMEOUT_MS);
    expect(state()).toMatchObject({ isActive: false, isUnavailable: false });
});

test('a camera that the system resumed before the app came to the front still shoots', async () => {
    const { session, events, start, captures } = await openSession();
    start();
    session.setVisibility('background');
    events().onStopped();
    start();
    session.setVisibility('shown');
    session.shoot();
    expect(captures).toHaveLength(1);
});

test('a replaced preview’s last words are ignored', async () => {
    const { session, state, events, start, captures } = await openSession();
    const replaced = events();
    session.setFacing('front');
    start();
    replaced.onStopped();
    replaced.onFailed();
    session.shoot();
    expect(state().isUnavailable).toBe(false);
    expect(captures).toMatchObject([{ facing: 'front' }]);
});

test('after any run of mishaps, leaving and coming back gives a working shutter', async () => {
    const mishaps = {
        shoot: ({ session }) => session.shoot(),
        start: ({ start }) => start(),
        stop: ({ events }) => events().onStopped(),
        fail: ({ events }) => events().onFailed(),
        failCapture: ({ captures }) => captures.at(-1)?.fail(),
        flip: ({ session }) => session.setFacing('front'),
        cover: ({ session }) => session.setVisibility('covered'),
        leave: ({ session }) => session.setVisibility('background'),
        show: ({ session }) => session.setVisibility('shown'),
        wait: () => pass(7000),
    };
    const runs = fc.array(fc.constantFrom(...Object.keys(mishaps)), { maxLength: 20, size: 'max' });
    await fc.assert(
        fc.asyncProperty(runs, async (names) => {
            const rig = await openSession();
            for (const name of [...names, 'leave', 'show', 'start']) await mishaps[name](rig);
            const earlier = rig.captures.length;
            rig.session.shoot();
            await rig.captures[earlier].finish();
            expect(rig.photos()).toMatchObject([{ width: earlier + 1 }]);
            expect(rig.state()).toMatchObject({ isShooting: false, isUnavailable: false });
        })
    );
});
