import type { Files } from '@/lib/catalog/files';
import type { PhotoEntry } from '@/lib/catalog/records';
import { isEntryOfDay, withEntry } from './day-records';
import { dayPath, parsePhotoName } from './layout';
import { measurePhoto, newEntry } from './photo-file';

interface DayOnDisk {
    day: string;
    /** The folder's listing. */
    names: readonly string[];
    entries: readonly PhotoEntry[];
}

/** Gives each photo file that no entry names an entry. Those that are no JPEG count as damaged. */
export async function adoptUnrecordedPhotos(files: Files, { day, names, entries }: DayOnDisk) {
    const path = dayPath(day);
    const recordedNames = new Set(entries.map(({ photo }) => photo.fileUri.slice(path.length)));
    const unrecorded = names.filter((name) => !recordedNames.has(name) && parsePhotoName(name));
    const found = { entries, damagedNames: [] as string[] };

    for (const name of unrecorded.sort()) {
        const fileUri = path + name;
        const identity = parsePhotoName(name);
        const measures = await measurePhoto(files, files.documentFolder + fileUri);
        const entry = identity && measures && newEntry({ ...identity, ...measures, fileUri });
        if (isEntryOfDay(entry, day)) found.entries = withAdopted(found.entries, entry);
        else found.damagedNames.push(name);
    }
    return found;
}

/** An entry with the same id has only had its file's name damaged, and keeps its records. */
function withAdopted(entries: readonly PhotoEntry[], adopted: PhotoEntry): PhotoEntry[] {
    const { id, fileUri } = adopted.photo;
    if (!entries.some(({ photo }) => photo.id === id)) return withEntry(entries, adopted);
    return entries.map((entry) =>
        entry.photo.id === id ? { ...entry, photo: { ...entry.photo, fileUri } } : entry
    );
}
