import type { Catalog } from '@/lib/catalog/catalog';
import type { Photo, PhotoEntry } from '@/lib/catalog/records';
import { SaveError, toSaveError } from '@/lib/catalog/save-error';
import { succeeds } from '@/utils/succeeds';
import { createTimeSlicer } from '@/utils/time-slicer';
import { hasFile, newCopyFolder, type PhotoSource } from './copies';
import type { PhotoLibrary } from './destinations';
import { createFileNamer } from './file-names';

type ExportProblem = 'missingFile' | 'storageFull' | 'failed' | 'notRecorded';

export interface ExportResult {
    /** How many reached the phone's library. */
    exported: number;
    total: number;
    /** The latest, if there were several. */
    problem?: ExportProblem;
}

interface Controls {
    /** Stops after the photo under way. */
    signal?: AbortSignal;
    /** Called as each photo starts, counting from 1. */
    onProgress?(position: number): void;
    /** Called once the photo is in the phone's library and its `exportedAt` is saved. */
    onExported?(photoId: string): void;
}

/**
 * One photo at a time, so that it needs room for one copy only. Each is marked before the next
 * starts: if the app dies, at most one photo has arrived without its mark.
 */
export async function exportPhotos(
    source: PhotoSource & { photoLibrary: PhotoLibrary },
    photos: readonly Photo[],
    { signal, onProgress, onExported }: Controls = {}
): Promise<ExportResult> {
    const { catalog, files, photoLibrary } = source;
    const nameOf = createFileNamer();
    const result: ExportResult = { exported: 0, total: photos.length };
    for (const [index, photo] of photos.entries()) {
        if (signal?.aborted) break;
        onProgress?.(index + 1);
        const folder = newCopyFolder(source);
        try {
            if (!(await hasFile(source, photo))) {
                result.problem = 'missingFile';
                continue;
            }
            const uri = folder + nameOf(photo);
            await files.makeFolder(folder);
            await files.copy(catalog.resolve(photo.fileUri), uri);
            await photoLibrary.add(uri);
            result.exported += 1;
            // On a nearly full disk, the record write needs the space that the copy occupies.
            await succeeds(files.remove(uri));
            await catalog.update([photo.id], markExported);
            onExported?.(photo.id);
        } catch (error) {
            result.problem = (await toSaveError(files, error)).reason;
            if (result.problem === 'storageFull') break;
            // Going on unmarked would have the next "Export all" duplicate the rest too.
            if (error instanceof SaveError) return { ...result, problem: 'notRecorded' };
        } finally {
            await succeeds(files.remove(folder));
        }
    }
    return result;
}

/** Oldest first. Waits for the whole library, or a backup would silently lack the older days. */
export async function listWholeLibrary(
    catalog: Catalog,
    filter: 'all' | 'unexported'
): Promise<Photo[]> {
    await catalog.loaded;
    const letTapsRun = createTimeSlicer();
    const photos: Photo[] = [];
    for (const { photoIds } of catalog.sections(filter)) {
        photos.push(...photoIds.flatMap((id) => catalog.entry(id)?.photo ?? []));
        await letTapsRun();
    }
    return photos.reverse();
}

/** Keeps the time of the first export, so that exporting again rewrites no record. */
function markExported(entry: PhotoEntry): PhotoEntry {
    if (entry.photo.exportedAt !== null) return entry;
    return { ...entry, photo: { ...entry.photo, exportedAt: new Date().toISOString() } };
}
