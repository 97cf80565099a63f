/** A write that did not reach the disk. */
export class SaveError extends Error {
    constructor(
        readonly reason: 'storageFull' | 'failed',
        options?: ErrorOptions
    ) {
        super(`Not saved: ${reason}`, options);
        this.name = 'SaveError';
    }
}
