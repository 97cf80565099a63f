export interface BackgroundJob {
    /** There may be work. */
    wake(): void;
    /** Starts no further step until this long has passed without another call, and then wakes. */
    postpone(delayMs: number): void;
    /** Works at once until nothing is left. Rejects with the error if a step's failure ends it. */
    flush(): Promise<void>;
    /** For good. A step under way still finishes. */
    stop(): void;
}

/**
 * Runs `step`, one at a time, for as long as it answers that there is more. After a step fails the
 * job rests until it is next woken, so that a full disk cannot make it spin.
 */
export function createBackgroundJob(step: () => Promise<'more' | 'done'>): BackgroundJob {
    let delay: ReturnType<typeof setTimeout> | undefined;
    let isWanted = false;
    let isRunning = false;
    let isStopped = false;
    let latestRun: Promise<{ error: unknown } | undefined> | undefined;

    async function run() {
        let failure: { error: unknown } | undefined;
        isRunning = true;
        while (isWanted && delay === undefined && !isStopped) {
            isWanted = false;
            failure = undefined;
            try {
                if ((await step()) === 'more') isWanted = true;
            } catch (error) {
                failure = { error };
            }
        }
        isRunning = false;
        return failure;
    }

    function wake() {
        isWanted = true;
        if (!isRunning) latestRun = run();
    }

    function cancelDelay() {
        clearTimeout(delay);
        delay = undefined;
    }

    function wakeNow() {
        cancelDelay();
        wake();
    }

    return {
        wake,
        postpone(delayMs) {
            cancelDelay();
            delay = setTimeout(wakeNow, delayMs);
        },
        async flush() {
            do {
                wakeNow();
                const failure = await latestRun;
                if (failure) throw failure.error;
            } while (delay !== undefined);
        },
        stop() {
            isStopped = true;
            cancelDelay();
        },
    };
}
