import type { Thumbnailer } from '@/lib/catalog/catalog';
import type { Files } from '@/lib/catalog/files';
import { Days } from './days';
import { Notifier } from './notifier';
import { PhotoIndex } from './photo-index';
import { Root } from './root';
import { Roster } from './roster';
import { Thumbnails } from './thumbnails';

export interface StoreOptions {
    files: Files;
    thumbnailer: Thumbnailer;
    /** Ids go into file names, so they hold no dot or slash. */
    newId(): string;
}

/** The parts that the catalog's reads and writes share. */
export type Store = ReturnType<typeof createStore>;

export function createStore({ files, thumbnailer, newId }: StoreOptions) {
    const root = new Root(files, newId);
    const roster = new Roster(files, root);
    const index = new PhotoIndex();
    const notifier = new Notifier();
    const days: Days = new Days({
        files,
        root,
        roster,
        index,
        notifier,
        onThumbnailMissing: (photo) => thumbnails.make(photo, 'last'),
    });
    const thumbnails = new Thumbnails(files, thumbnailer, days);
    return { files, newId, root, roster, index, notifier, days, thumbnails };
}
