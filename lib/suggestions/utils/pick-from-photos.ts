import type { CatalogReader, DaySection } from '@/lib/catalog/catalog';
import type { PhotoEntry } from '@/lib/catalog/records';

/** What `pick` finds in these photos, newest first. It reads no further than `limit` takes it. */
export function pickFromPhotos<Found>(
    catalog: CatalogReader,
    sections: readonly DaySection[],
    limit: number,
    pick: (entry: PhotoEntry) => Found | undefined
): Found[] {
    const picked: Found[] = [];
    for (const { photoIds } of sections) {
        for (const photoId of photoIds) {
            if (picked.length >= limit) return picked;
            const entry = catalog.entry(photoId);
            const found = entry && pick(entry);
            if (found) picked.push(found);
        }
    }
    return picked;
}
