const MAX_ATTEMPTS = 3;
const RETRY_DELAY_MS = 150;

/**
 * How long a pending call delays a newer value: one preview frame. CameraX resolves a zoom call
 * several frames later, and a bias call only once auto-exposure converges, which may never happen.
 */
export const CALL_TIMEOUT_MS = 33;

/**
 * Throttles a gesture's values to `deliver`, always skipping to the newest. Android rejects a call
 * that a newer one supersedes, which is ignored, and may reject one just after start, which is retried.
 */
export function createLatestSender(deliver: (value: number) => Promise<void>) {
    let targetValue: number | undefined;
    let latestCall: { value: number } | undefined;
    let attemptCount = 0;
    let delayTimer: ReturnType<typeof setTimeout> | undefined;

    async function sendTargetValue() {
        clearTimeout(delayTimer);
        delayTimer = undefined;
        if (targetValue === undefined || targetValue === latestCall?.value) return;
        if (attemptCount === MAX_ATTEMPTS) return;

        const call = { value: targetValue };
        latestCall = call;
        attemptCount += 1;
        scheduleSend(CALL_TIMEOUT_MS);
        try {
            await deliver(call.value);
            if (call === latestCall) sendTargetValue();
        } catch {
            if (call !== latestCall) return;
            latestCall = undefined;
            scheduleSend(RETRY_DELAY_MS);
        }
    }

    function scheduleSend(delayMs: number) {
        clearTimeout(delayTimer);
        delayTimer = setTimeout(sendTargetValue, delayMs);
    }

    return {
        send(value: number) {
            targetValue = value;
            attemptCount = 0;
            if (delayTimer === undefined) sendTargetValue();
        },
        /** Drops the value that is waiting, if any. */
        cancel() {
            targetValue = undefined;
        },
    };
}
