/** Half a frame at 60 Hz. */
const SLICE_MS = 8;

/**
 * Long work shares one thread with the interface. Await the returned function between its steps:
 * once a slice is used up, it lets waiting taps run.
 */
export function createTimeSlicer(): () => Promise<void> {
    let sliceStart = Date.now();
    return async () => {
        // The difference is negative after the system clock is set back.
        if (Math.abs(Date.now() - sliceStart) < SLICE_MS) return;
        await new Promise((resume) => setTimeout(resume, 0));
        sliceStart = Date.now();
    };
}
