import fc from 'fast-check';
import { createLatestSender } from '../utils/latest-sender';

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

test('calls never overlap, and the camera ends at the last value despite two refusals', async () => {
    const gesture = fc.array(fc.record({ value: fc.nat(5), gapMs: fc.nat(200) }), { minLength: 1 });
    const refusedCalls = fc.array(fc.nat(8), { maxLength: 2 });
    await fc.assert(
        fc.asyncProperty(gesture, refusedCalls, fc.nat(100), async (steps, refused, callMs) => {
            const camera = { value: undefined, calls: 0, inFlight: 0, mostInFlight: 0 };
            const sender = createLatestSender(async (value) => {
                camera.mostInFlight = Math.max(camera.mostInFlight, ++camera.inFlight);
                await after(callMs);
                camera.inFlight -= 1;
                if (refused.includes(camera.calls++)) throw new Error('Cancelled');
                camera.value = value;
            });
            for (const { value, gapMs } of steps) {
                sender.send(value);
                await jest.advanceTimersByTimeAsync(gapMs);
            }
            await jest.runAllTimersAsync();
            expect(camera).toMatchObject({ value: steps.at(-1).value, mostInFlight: 1 });
        })
    );
});
