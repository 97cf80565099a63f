import type { CatalogReader } from '@/lib/catalog/catalog';
import type { Photo } from '@/lib/catalog/records';

/**
 * Names the copies of one share or export by the clock where each was taken:
 * `photo-20240912-0930.jpg`, then `-2` and `-3` within that minute.
 */
export function createFileNamer(): (photo: Pick<Photo, 'takenAt'>) => string {
    const countByMinute = new Map<string, number>();
    return ({ takenAt }) => {
        const minute = takenAt.slice(0, 16).replace(/[-:]/g, '').replace('T', '-');
        const count = (countByMinute.get(minute) ?? 0) + 1;
        countByMinute.set(minute, count);
        return `photo-${minute}${count > 1 ? `-${count}` : ''}.jpg`;
    };
}

/** Suffixes follow the order of shooting, not of selecting. Deleted photos are left out. */
export function inShootingOrder(catalog: CatalogReader, photoIds: readonly string[]): Photo[] {
    return photoIds
        .flatMap((id) => catalog.entry(id)?.photo ?? [])
        .map((photo) => ({ photo, time: Date.parse(photo.takenAt) }))
        .sort((first, second) => first.time - second.time)
        .map(({ photo }) => photo);
}
