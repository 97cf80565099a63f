import type { Files } from './files';

/** With less free space than this the camera warns, and a failed write is blamed on storage. */
export const LOW_STORAGE_BYTES = 100_000_000;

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

/** Phones give a full disk no error code of its own, so the free space decides. */
export async function toSaveError(
    files: Pick<Files, 'freeBytes'>,
    cause: unknown
): Promise<SaveError> {
    if (cause instanceof SaveError) return cause;
    const freeBytes = await files.freeBytes().catch(() => Number.POSITIVE_INFINITY);
    return new SaveError(freeBytes < LOW_STORAGE_BYTES ? 'storageFull' : 'failed', { cause });
}
