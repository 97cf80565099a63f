import type { Store } from '@/lib/catalog/store/store';
import { succeeds } from '@/utils/succeeds';

/**
 * Takes the records of deleted children out of every day. A child's marker stays for as long as
 * some day cannot be read or rewritten, so that no launch mistakes the child for a lost one.
 */
export async function forgetDeletedChildren({ roster, days }: Store): Promise<void> {
    const childIds = [...roster.deletedIds];
    if (childIds.length === 0) return;

    const isEveryDayClean = await days.editAll((folder) => {
        folder.assume((entry) => roster.withoutStrangers(entry));
        return folder.catchUpRecords();
    });
    if (!isEveryDayClean) return;
    for (const childId of childIds) await succeeds(roster.removeMarker(childId));
}
