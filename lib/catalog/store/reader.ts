import type { CatalogReader, CatalogStatus } from '@/lib/catalog/catalog';
import { referencesOf } from '@/lib/catalog/rules/references';
import type { Store } from './store';

export function createReader(store: Store, status: () => CatalogStatus): CatalogReader {
    const { files, root, roster, index, notifier, days, thumbnails } = store;
    return {
        subscribe: (listener) => notifier.subscribe(listener),
        status,
        entry: (photoId) => index.entry(photoId),
        sections: (filter) => index.sections(filter),
        count: (filter) => index.count(filter),
        newest: (filter) => index.newest(filter),
        children: () => roster.all(),
        child: (childId) => roster.get(childId),
        avatarFace(childId) {
            const entry = index.newest(`reference:${childId}`);
            return entry && referencesOf(entry).find((each) => each.childId === childId)?.face;
        },
        pendingSuggestionCount: () => index.pendingSuggestionCount,
        totalBytes: () => index.totalBytes,
        damagedFileCount: () => root.damagedFileCount,
        unreadableDayCount: () => days.unreadable.size,
        resolve: (storedUri) => files.documentFolder + storedUri,
        thumbnailUri(photoId) {
            const entry = index.entry(photoId);
            return entry && thumbnails.uriOf(entry.photo);
        },
    };
}
