import type { Capture } from '@/lib/catalog/catalog';
import { captureDayOf, type PhotoEntry } from '@/lib/catalog/records';
import { withEntry } from '@/lib/catalog/store/day-records';
import { photoName } from '@/lib/catalog/store/layout';
import { toLocalIsoString } from '@/lib/catalog/store/local-time';
import { measurePhoto, newEntry } from '@/lib/catalog/store/photo-file';
import type { Store } from '@/lib/catalog/store/store';
import { succeeds } from '@/utils/succeeds';

/** The file goes in before its record, so after a crash between the two it is taken back. */
export async function addPhoto(store: Store, capture: Capture): Promise<PhotoEntry> {
    const { files, root, days, thumbnails, newId } = store;
    const { temporaryUri, cameraFacing } = capture;
    let unsavedUri: string | undefined = temporaryUri;
    try {
        const measures = await measurePhoto(files, temporaryUri);
        if (!measures) throw new TypeError('The camera’s file is not a JPEG');
        const takenAt = toLocalIsoString(capture.takenAt);
        const identity = { id: newId(), takenAt, cameraFacing };

        return await days.edit(captureDayOf(identity), async (folder) => {
            const rank = folder.entries.filter(({ photo }) => photo.takenAt === takenAt).length;
            const name = photoName(identity, rank);
            const entry = newEntry({ ...identity, ...measures, fileUri: folder.path + name });
            if (folder.entries.length === 0) await root.createSubdirectory(folder.uri);
            await files.move(temporaryUri, folder.uri + name);
            unsavedUri = folder.uri + name;
            await folder.save(withEntry(folder.entries, entry));
            unsavedUri = undefined;
            thumbnails.make(entry.photo, 'first');
            return entry;
        });
    } finally {
        if (unsavedUri) await succeeds(files.remove(unsavedUri));
    }
}
