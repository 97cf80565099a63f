/** For work that may fail without harm, such as tidying that the next launch does again. */
export function succeeds(work: Promise<unknown>): Promise<boolean> {
    return work.then(
        () => true,
        () => false
    );
}
