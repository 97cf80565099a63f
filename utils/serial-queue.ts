export interface SerialQueue {
    /** Starts the task once all earlier ones have ended, well or badly. */
    run<Result>(task: () => Promise<Result>): Promise<Result>;
    /** Resolves when the tasks queued so far have ended. */
    drained(): Promise<void>;
}

export function createSerialQueue(): SerialQueue {
    let tail: Promise<void> = Promise.resolve();
    const forget = () => undefined;
    return {
        run(task) {
            const result = tail.then(task);
            tail = result.then(forget, forget);
            return result;
        },
        drained: () => tail,
    };
}
