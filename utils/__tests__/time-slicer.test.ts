import { createTimeSlicer } from '../time-slicer';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
    ['does not yield within a slice', 7, 0],
    ['yields at the end of a slice', 8, 1],
    ['yields after the system clock is set back', -3_600_000, 1],
])('%s', (_name, clockChangeMs, expectedTimerCount) => {
    const yieldControl = createTimeSlicer();
    jest.setSystemTime(Date.now() + clockChangeMs);
    void yieldControl();
    expect(jest.getTimerCount()).toBe(expectedTimerCount);
});
