import type { EntryChange } from '@/lib/catalog/catalog';
import type { PhotoEntry } from '@/lib/catalog/records';
import type { Store } from '@/lib/catalog/store/store';

/** Each day is saved whole or not at all. After a failure, the days before it stay saved. */
export async function updateEntries(
    { index, days, roster }: Store,
    photoIds: readonly string[],
    change: (entry: PhotoEntry) => PhotoEntry
): Promise<Required<EntryChange>[]> {
    const chosenByDay = index.groupByDay(photoIds);
    const changes: Required<EntryChange>[] = [];

    function apply(before: PhotoEntry): PhotoEntry {
        const wanted = change(before);
        if (wanted === before) return before;
        // A child may have been deleted while this write, or the undo that asks for it, waited.
        const after = roster.withoutStrangers(wanted);
        if (after !== wanted && JSON.stringify(after) === JSON.stringify(before)) return before;
        changes.push({ before, after });
        return after;
    }

    await days.editEach(chosenByDay.keys(), async (folder) => {
        const chosen = chosenByDay.get(folder.day);
        const earlierCount = changes.length;
        const entries = folder.entries.map((entry) =>
            chosen?.has(entry.photo.id) ? apply(entry) : entry
        );
        if (changes.length > earlierCount) await folder.save(entries);
    });
    return changes;
}
