import type { CatalogReader, PhotoFilter } from '@/lib/catalog/catalog';
import { captureDayOf } from '@/lib/catalog/records';

/**
 * The stretch of a list that the pager holds. A photo leaves it by being deleted or left far
 * behind, never by being tagged, so tagging cannot change what is on screen.
 */
export interface PageWindow {
    /** Newest first. Empty once the last photo is deleted. */
    photoIds: readonly string[];
    /** The page on screen. */
    index: number;
    /** Rises whenever `photoIds` changes. */
    edition: number;
}

export interface PhotoList {
    catalog: Pick<CatalogReader, 'entry' | 'sections'>;
    filter: PhotoFilter;
}

/** Pages on each side of the photo that a window is built around. */
export const REACH = 30;

const NEWER = -1;
const OLDER = 1;
type Direction = typeof NEWER | typeof OLDER;

export function openWindow(list: PhotoList, photoId: string): PageWindow {
    return rebuild(list, { photoIds: [photoId], index: 0, edition: 0 });
}

/**
 * Drops deleted photos, and builds the window anew when at most `margin` pages remain on a side
 * where the list goes on. Otherwise it gives the same window back.
 */
export function refreshWindow(list: PhotoList, window: PageWindow, margin: number): PageWindow {
    const { photoIds, index } = window;
    const isStale =
        photoIds.some((id) => !list.catalog.entry(id)) ||
        (index <= margin && beyond(list, photoIds[0], NEWER, 1).length > 0) ||
        (photoIds.length - 1 - index <= margin &&
            beyond(list, photoIds.at(-1), OLDER, 1).length > 0);
    return isStale ? rebuild(list, window) : window;
}

/** In place of a deleted photo comes the next older one, or else the next newer. */
function rebuild(list: PhotoList, { photoIds, index, edition }: PageWindow): PageWindow {
    const exists = (id: string) => list.catalog.entry(id) !== undefined;
    const kept = photoIds.filter(exists);
    const newer = beyond(list, kept[0], NEWER, REACH).reverse();
    const stretch = [...newer, ...kept, ...beyond(list, kept.at(-1), OLDER, REACH)];
    const shown = Math.min(
        newer.length + photoIds.slice(0, index).filter(exists).length,
        stretch.length - 1
    );
    const start = Math.max(0, shown - REACH);
    return {
        photoIds: stretch.slice(start, shown + REACH + 1),
        index: shown - start,
        edition: edition + 1,
    };
}

/** The list's photos past this one, nearest first. The photo itself may have left the list. */
function beyond(
    { catalog, filter }: PhotoList,
    photoId: string | undefined,
    direction: Direction,
    limit: number
): string[] {
    const photo = photoId === undefined ? undefined : catalog.entry(photoId)?.photo;
    if (!photo) return [];
    const day = captureDayOf(photo);
    const outward = <Item>(items: readonly Item[]) =>
        direction === OLDER ? items : [...items].reverse();
    const dayOf = (of: PhotoFilter) =>
        catalog.sections(of).find((each) => each.day === day)?.photoIds ?? [];

    const sameDay = outward(dayOf('all'));
    const listed = new Set(dayOf(filter));
    const found = sameDay.slice(sameDay.indexOf(photo.id) + 1).filter((id) => listed.has(id));
    for (const section of outward(catalog.sections(filter))) {
        if (found.length >= limit) break;
        const isPast = direction === OLDER ? section.day < day : section.day > day;
        if (isPast) found.push(...outward(section.photoIds).slice(0, limit));
    }
    return found.slice(0, limit);
}
