import { createSerialQueue } from '@/utils/serial-queue';
import type { Catalog, CatalogStatus } from './catalog';
import { ChildNameError } from './child-name';
import type { Files } from './files';
import { toSaveError } from './save-error';
import { readEmbeddings } from './store/embeddings';
import { prepareLaunchSweep } from './store/launch-sweep';
import { createReader } from './store/reader';
import { NewerFormatError } from './store/root';
import { createStore, type StoreOptions } from './store/store';
import { addPhoto } from './writes/add-photo';
import { deletePhotos } from './writes/delete-photos';
import { forgetDeletedChildren } from './writes/forget-deleted-children';
import { saveAnalysis } from './writes/save-analysis';
import { updateEntries } from './writes/update-entries';

const catalogsByFiles = new WeakMap<Files, Catalog>();

/**
 * For the app's root component. Android remounts it in the same JavaScript runtime when it recreates
 * the activity, and two catalogs on the same `files` would overwrite each other's records.
 */
export function getOrOpenCatalog(options: StoreOptions): Catalog {
    const existing = catalogsByFiles.get(options.files);
    if (existing && existing.status() !== 'unreadable') return existing;
    const catalog = openCatalog(options);
    catalogsByFiles.set(options.files, catalog);
    return catalog;
}

/** Returns at once and loads in the background. Open one a launch, before the camera starts. */
export function openCatalog(options: StoreOptions): Catalog {
    const store = createStore(options);
    const { files, newId, root, roster, index, notifier, days, thumbnails } = store;
    const sweep = prepareLaunchSweep(files);
    // Two queues, so that the shutter never waits behind an edit of many days.
    const captures = createSerialQueue();
    const edits = createSerialQueue();
    let status: CatalogStatus = 'loading';
    const loaded = load();

    async function load() {
        try {
            await root.open();
            await captures.drained();
            await roster.open();
            await days.load(captures.drained);
            await sweep.run();
            await forgetDeletedChildren(store);
            status = 'ready';
        } catch (error) {
            status = error instanceof NewerFormatError ? 'newerFormat' : 'unreadable';
        }
        notifier.announce();
    }

    /** A photo that is not here may be gone, or in a day that has yet to load. */
    async function untilKnown(photoIds: readonly string[]) {
        if (status === 'loading' && photoIds.some((id) => !index.entry(id))) await loaded;
    }

    async function explain(error: unknown): Promise<never> {
        throw error instanceof ChildNameError ? error : await toSaveError(files, error);
    }

    function edit<Result>(task: () => Promise<Result>, photoIds: readonly string[] = []) {
        const result = edits.run(async () => {
            await roster.open();
            await untilKnown(photoIds);
            return task();
        });
        return result.catch(explain);
    }

    function editAndAnnounce<Result>(task: () => Promise<Result>) {
        return edit(() => task().finally(() => notifier.announce()));
    }

    return {
        ...createReader(store, () => status),
        loaded,
        newId,
        addPhoto(capture) {
            sweep.spare([capture.temporaryUri]);
            return captures.run(() => addPhoto(store, capture)).catch(explain);
        },
        update: (photoIds, change) => edit(() => updateEntries(store, photoIds, change), photoIds),
        async saveAnalysis(photoId, engineVersion, faces) {
            sweep.spare(faces.map(({ cropUri }) => cropUri));
            await untilKnown([photoId]);
            await edit(() => saveAnalysis(store, { photoId, engineVersion, faces }));
        },
        deletePhotos: (photoIds) => edit(() => deletePhotos(store, photoIds), photoIds),
        addChild: (typedName) => editAndAnnounce(() => roster.add(newId(), typedName)),
        renameChild: (childId, typedName) =>
            editAndAnnounce(() => roster.rename(childId, typedName)),
        async deleteChild(childId) {
            await editAndAnnounce(() => roster.markDeleted(childId));
            // Outside the queue: it visits every day, and her next tag should not wait for that.
            await forgetDeletedChildren(store);
        },
        discardDamagedFiles: () => editAndAnnounce(() => root.discardDamagedFiles()),
        async readEmbeddings(photoIds) {
            await untilKnown(photoIds);
            const entries = photoIds.flatMap((id) => index.entry(id) ?? []);
            return readEmbeddings(files, entries);
        },
        rebuildThumbnail(photoId) {
            const entry = index.entry(photoId);
            if (entry && thumbnails.rebuild(entry.photo)) notifier.announce();
        },
    };
}
