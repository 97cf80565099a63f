const MAX_REFUSALS = 3;
const RETRY_AFTER_MS = 150;

/**
 * Passes a gesture's stream of values to the camera with one call in flight, skipping to the newest
 * each time. Android cancels a call that another overtakes, and may refuse one just after starting.
 */
export function createLatestSender(deliver: (value: number) => Promise<void>) {
    let wanted: number | undefined;
    let delivered: number | undefined;
    let isSending = false;

    async function catchUp() {
        isSending = true;
        let refusals = 0;
        while (wanted !== undefined && wanted !== delivered && refusals < MAX_REFUSALS) {
            const value = wanted;
            try {
                await deliver(value);
                delivered = value;
            } catch {
                refusals += 1;
                await new Promise((resolve) => setTimeout(resolve, RETRY_AFTER_MS));
            }
            if (wanted !== value) refusals = 0;
        }
        isSending = false;
    }

    return {
        send(value: number) {
            wanted = value;
            if (!isSending) catchUp();
        },
        /** Drops the value that is waiting, if any. */
        cancel() {
            wanted = undefined;
        },
    };
}
