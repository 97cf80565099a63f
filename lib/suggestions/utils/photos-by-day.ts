import type { CatalogReader, PhotoFilter } from '@/lib/catalog/catalog';
import { createTimeSlicer } from '@/utils/time-slicer';

/** Photo ids by capture day, the unit in which embeddings are read. Days keep the order noted. */
export type PhotosByDay = Map<string, Set<string>>;

export function notePhoto(photos: PhotosByDay, day: string, photoId: string) {
    photos.set(day, (photos.get(day) ?? new Set<string>()).add(photoId));
}

export async function noteFilteredPhotos(
    photos: PhotosByDay,
    catalog: CatalogReader,
    filters: readonly PhotoFilter[]
) {
    const yieldToTaps = createTimeSlicer();
    for (const filter of filters) {
        for (const { day, photoIds } of catalog.sections(filter)) {
            for (const photoId of photoIds) notePhoto(photos, day, photoId);
            await yieldToTaps();
        }
    }
}
