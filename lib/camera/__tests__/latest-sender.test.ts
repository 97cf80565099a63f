import fc from 'fast-check';
import { CALL_TIMEOUT_MS, createLatestSender } from '../utils/latest-sender';

jest.useFakeTimers();

const after = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

test('values that come during a call are skipped for the newest', async () => {
    const deliver = jest.fn(() => after(30));
    const sender = createLatestSender(deliver);
    for (const value of [1, 2, 3, 4]) sender.send(value);
    await jest.runAllTimersAsync();
    sender.send(4);
    expect(deliver.mock.calls).toEqual([[1], [4]]);
});

test('a refused value is tried three times in all', async () => {
    const deliver = jest.fn().mockRejectedValue(new Error('Camera is not active'));
    createLatestSender(deliver).send(2);
    await jest.runAllTimersAsync();
    expect(deliver.mock.calls).toEqual([[2], [2], [2]]);
});

test('nothing is sent after a cancel', async () => {
    const deliver = jest.fn(() => after(30));
    const sender = createLatestSender(deliver);
    sender.send(1);
    sender.send(2);
    sender.cancel();
    await jest.runAllTimersAsync();
    expect(deliver.mock.calls).toEqual([[1]]);
});

test('a call that never settles delays the next value by CALL_TIMEOUT_MS', async () => {
    const deliver = jest.fn(() => new Promise(() => undefined));
    const sender = createLatestSender(deliver);
    sender.send(1);
    sender.send(2);
    await jest.advanceTimersByTimeAsync(CALL_TIMEOUT_MS - 1);
    expect(deliver.mock.calls).toEqual([[1]]);
    await jest.advanceTimersByTimeAsync(1);
    expect(deliver.mock.calls).toEqual([[1], [2]]);
});

test('the rejection of a superseded call causes no retry', async () => {
    const camera = createFakeCamera({ latencyMs: 200 });
    const sender = createLatestSender(camera.setValue);
    sender.send(1);
    sender.send(2);
    await jest.runAllTimersAsync();
    expect(camera).toMatchObject({ value: 2, callCount: 2 });
});

test('the camera ends at the last value at any latency, despite two rejections', async () => {
    const gesture = fc.array(fc.record({ value: fc.nat(5), gapMs: fc.nat(200) }), { minLength: 1 });
    const cameraOptions = fc.record({
        latencyMs: fc.nat(500),
        rejectedCallIndexes: fc.array(fc.nat(8), { maxLength: 2 }),
    });
    await fc.assert(
        fc.asyncProperty(gesture, cameraOptions, async (steps, options) => {
            const camera = createFakeCamera(options);
            const sender = createLatestSender(camera.setValue);
            for (const { value, gapMs } of steps) {
                sender.send(value);
                await jest.advanceTimersByTimeAsync(gapMs);
            }
            await jest.runAllTimersAsync();
            expect(camera.value).toBe(steps.at(-1).value);
        })
    );
});

/** Like CameraX, rejects a call that a newer one supersedes. */
function createFakeCamera({ latencyMs, rejectedCallIndexes = [] }) {
    const camera = {
        value: undefined,
        callCount: 0,
        async setValue(value) {
            const callIndex = camera.callCount++;
            await after(latencyMs);
            if (callIndex < camera.callCount - 1) throw new Error('Cancelled by a newer call');
            if (rejectedCallIndexes.includes(callIndex)) throw new Error('Camera is not active');
            camera.value = value;
        },
    };
    return camera;
}
