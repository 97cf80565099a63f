import type { Files } from '@/lib/catalog/files';
import { toSaveError } from '@/lib/catalog/save-error';
import type { Store } from '@/lib/catalog/store/store';

/** Marks the photos, removes their files, then drops their records; a launch can finish it. */
export async function deletePhotos(store: Store, photoIds: readonly string[]): Promise<void> {
    const { files, index, days, thumbnails } = store;
    const chosenByDay = index.groupByDay(photoIds);
    await days.editEach(chosenByDay.keys(), async (folder) => {
        const chosen = chosenByDay.get(folder.day) ?? new Set();
        if (!(await hasRoomFor(files, folder.markInRecords(chosen)))) {
            await folder.markInPlace(chosen);
        }
        // If even the freed space cannot hold the records, the marks stand until it can.
        await hasRoomFor(files, folder.tidy());
    });
    thumbnails.noteDeleted(photoIds);
}

/** False if a full disk refuses the work. Any other failure rejects. */
async function hasRoomFor(files: Files, work: Promise<void>): Promise<boolean> {
    try {
        await work;
        return true;
    } catch (cause) {
        const error = await toSaveError(files, cause);
        if (error.reason === 'storageFull') return false;
        throw error;
    }
}
