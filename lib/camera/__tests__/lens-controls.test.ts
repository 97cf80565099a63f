import fc from 'fast-check';
import { openSession, pass } from './session-rig';

jest.useFakeTimers();

test('whatever a gesture asks, the lens gets only values in range, and ends at the label’s', async () => {
    await fc.assert(
        fc.asyncProperty(fc.array(fc.double()), async (factors) => {
            const { session, state, start } = await openSession();
            const lens = start({ zoomRange: { min: 0.6, max: 10 } });
            for (const factor of factors) {
                session.setZoom(factor);
                await pass();
            }
            const sent = lens.setZoom.mock.calls.flat();
            expect(sent.every((zoom) => zoom >= 0.6 && zoom <= 10)).toBe(true);
            expect(sent.at(-1)).toBe(state().zoom);
        }),
        { numRuns: 40 }
    );
});

test('exposure stops where the camera does', async () => {
    const { session, state, start } = await openSession();
    const lens = start({ biasRange: { min: -1, max: 1.5, unit: 'ev' } });
    session.setExposure(5);
    await pass();
    expect(state().exposure).toBe(1.5);
    expect(lens.setBias).toHaveBeenLastCalledWith(1.5);
});

test('a tap meters its point, resets the bias and shows the square for 1.5 s', async () => {
    const { session, state, start } = await openSession();
    const lens = start();
    session.setExposure(1);
    session.focusAt({ x: 1, y: 2 });
    await pass(1000);
    session.setExposure(1);
    session.focusAt({ x: 30, y: 40 });
    await pass(1499);
    expect(lens.focusAt).toHaveBeenLastCalledWith({ x: 30, y: 40 });
    expect(lens.setBias.mock.calls.flat()).toEqual([0, 1, 0]);
    expect(state()).toMatchObject({ exposure: 0, focusPoint: { x: 30, y: 40 } });
    await pass(1);
    expect(state().focusPoint).toBeUndefined();
});

test('a cancelled focus is no camera failure', async () => {
    const { session, state, start } = await openSession();
    start({ focusAt: () => Promise.reject(new Error('Cancelled by another metering')) });
    session.focusAt({ x: 1, y: 1 });
    await pass();
    expect(state()).toMatchObject({ isUnavailable: false, loss: undefined });
});

test('zoom and exposure wait for a stopped camera, and are applied when it starts', async () => {
    const { session, events, start } = await openSession();
    const stopped = start();
    await pass();
    events().onStopped();
    session.setZoom(3);
    session.setExposure(-1);
    const restarted = start({ biasRange: { min: -12, max: 12, unit: 'steps' } });
    await pass();
    expect(stopped.setZoom.mock.calls).toEqual([[1]]);
    expect(restarted.setZoom.mock.calls).toEqual([[3]]);
    expect(restarted.setBias.mock.calls).toEqual([[-6]]);
});

test('a flip resets both, on the lens too, since iOS keeps a camera’s last values', async () => {
    const { session, state, start } = await openSession();
    start();
    session.setZoom(3);
    session.setExposure(1);
    session.setFacing('front');
    const front = start();
    expect(state()).toMatchObject({ facing: 'front', zoom: 1, exposure: 0, hasFlash: false });
    expect(front.setZoom.mock.calls).toEqual([[1]]);
    expect(front.setBias.mock.calls).toEqual([[0]]);
});
