import type { Store } from '@/lib/catalog/store/store';
import { succeeds } from '@/utils/succeeds';

/** Marks the photos, removes their files, then drops their records; a launch can finish it. */
export async function deletePhotos(store: Store, photoIds: readonly string[]): Promise<void> {
    const { index, days, thumbnails } = store;
    const chosenByDay = index.groupByDay(photoIds);
    await days.editEach(chosenByDay.keys(), async (folder) => {
        const chosen = chosenByDay.get(folder.day) ?? new Set();
        // Not conditional on `freeBytes`: on a full disk, iOS still reports purgeable space as free.
        if (!(await succeeds(folder.markInRecords(chosen)))) await folder.markInPlace(chosen);
        await folder.tidy();
    });
    thumbnails.noteDeleted(photoIds);
}
