/**
 * Shares one run of `read` among all callers. A failed run is repeated once at once, as a disk may
 * refuse one read and answer the next, and again whenever a later caller asks.
 */
export function onceSuccessful(read: () => Promise<void>): () => Promise<void> {
    let run: Promise<void> | undefined;
    return () => {
        run ??= read()
            .catch(read)
            .catch((error) => {
                run = undefined;
                throw error;
            });
        return run;
    };
}
