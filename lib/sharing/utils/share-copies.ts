import { toSaveError } from '@/lib/catalog/save-error';
import { succeeds } from '@/utils/succeeds';
import { hasFile, newCopyFolder, type PhotoSource } from './copies';
import { createFileNamer, inShootingOrder } from './file-names';

/** Every photo is copied before the sheet opens, and this many are already some 300 MB. */
export const MAX_SHARED_PHOTOS = 100;

export type ShareCopies =
    { uris: string[]; missingCount: number } | { refusal: 'tooMany' | 'storageFull' | 'failed' };

/** Makes the renamed copies for one share sheet, leaving out photos whose files are missing. */
export async function makeShareCopies(
    source: PhotoSource,
    photoIds: readonly string[]
): Promise<ShareCopies> {
    if (photoIds.length > MAX_SHARED_PHOTOS) return { refusal: 'tooMany' };
    const { catalog, files } = source;
    const folder = newCopyFolder(source);
    const nameOf = createFileNamer();
    const uris: string[] = [];
    try {
        await files.makeFolder(folder);
        for (const photo of inShootingOrder(catalog, photoIds)) {
            if (!(await hasFile(source, photo))) continue;
            const uri = folder + nameOf(photo);
            await files.copy(catalog.resolve(photo.fileUri), uri);
            uris.push(uri);
        }
        return { uris, missingCount: photoIds.length - uris.length };
    } catch (error) {
        // Judged while the copies still take up their space.
        const { reason } = await toSaveError(files, error);
        await succeeds(files.remove(folder));
        return { refusal: reason };
    }
}
