import type { Catalog } from '@/lib/catalog/catalog';
import type { Files } from '@/lib/catalog/files';
import { outgoingFolder } from '@/lib/catalog/outgoing-folder';
import type { Photo } from '@/lib/catalog/records';

/** No phone says when a receiver has finished reading, and a mail draft may be sent much later. */
const COPY_LIFETIME_MS = 60 * 60 * 1000;

export interface PhotoSource {
    catalog: Catalog;
    files: Files;
}

/** Each share has its own, since two may use the same file names. Its name starts with the time. */
export function newCopyFolder({ catalog, files }: PhotoSource): string {
    return `${outgoingFolder(files)}${Date.now()}-${catalog.newId()}/`;
}

export async function hasFile({ catalog, files }: PhotoSource, photo: Photo): Promise<boolean> {
    return (await files.size(catalog.resolve(photo.fileUri))) !== undefined;
}

export async function sweepOldCopies(files: Files): Promise<void> {
    const folder = outgoingFolder(files);
    for (const name of await files.list(folder)) {
        // The clock may have been set back since.
        const ageMs = Math.abs(Date.now() - Number.parseInt(name, 10));
        if (ageMs >= COPY_LIFETIME_MS) await files.remove(folder + name);
    }
}
