import { outgoingFolder } from '@/lib/catalog/outgoing-folder';
import { openTestCatalog, settle } from '@/test/fakes/test-catalog';

/** The photos are oldest first, by default all from 12 September 2024 at 09:30. */
export async function libraryWithPhotos(count, { secondsApart = 1 } = {}) {
    const library = await openTestCatalog();
    const photos = [];
    for (let shot = 0; shot < count; shot++) {
        const takenAt = new Date(2024, 8, 12, 9, 30, shot * secondsApart);
        photos.push((await library.capture({ takenAt })).photo);
    }
    await settle();
    const uris = photos.map((photo) => library.catalog.resolve(photo.fileUri));
    const originals = uris.map((uri) => library.files.contents().get(uri));
    return { ...library, photos, ids: photos.map(({ id }) => id), uris, originals };
}

export const copiesIn = (files) =>
    [...files.contents().keys()].filter((uri) => uri.startsWith(outgoingFolder(files)));

export const nameOf = (uri) => uri.split('/').at(-1);
