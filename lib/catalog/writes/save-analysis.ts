import type { AnalyzedFace } from '@/lib/catalog/catalog';
import { captureDayOf, type Face, type PhotoEntry } from '@/lib/catalog/records';
import type { DayFolder } from '@/lib/catalog/store/day-folder';
import { encodeEmbeddings } from '@/lib/catalog/store/embeddings';
import { cropPath, embeddingsPath } from '@/lib/catalog/store/layout';
import type { Store } from '@/lib/catalog/store/store';
import { succeeds } from '@/utils/succeeds';

interface Analysis {
    photoId: string;
    engineVersion: string;
    faces: readonly AnalyzedFace[];
}

/** Crops and embeddings go in before the records that point at them. */
export async function saveAnalysis(store: Store, analysis: Analysis): Promise<void> {
    const { files, index, days } = store;
    const photo = index.entry(analysis.photoId)?.photo;
    let isSaved = false;
    try {
        if (!photo) return;
        await days.edit(captureDayOf(photo), async (folder) => {
            const before = folder.entries.find((entry) => entry.photo.id === photo.id);
            if (!before) return;
            try {
                const after = withFaces(before, await storeFaceFiles(store, folder, analysis));
                await folder.save(folder.entries.map((each) => (each === before ? after : each)));
                isSaved = true;
            } finally {
                if (!isSaved || before.faces.length > 0) await succeeds(folder.tidy());
            }
        });
    } finally {
        const unused = isSaved ? [] : analysis.faces;
        for (const { cropUri } of unused) await succeeds(files.remove(cropUri));
    }
}

async function storeFaceFiles(
    { files, newId }: Store,
    folder: DayFolder,
    { photoId, engineVersion, faces }: Analysis
): Promise<Face[]> {
    if (faces.length === 0) return [];
    const analysisId = newId();
    await files.write(
        files.documentFolder + embeddingsPath(folder.path, analysisId),
        encodeEmbeddings(faces.map(({ embedding }) => embedding))
    );

    const records: Face[] = [];
    for (const { box, matchable, cropUri: temporaryUri } of faces) {
        const cropUri = cropPath(folder.path, analysisId, records.length);
        await files.move(temporaryUri, files.documentFolder + cropUri);
        records.push({
            id: newId(),
            photoId,
            box,
            cropUri,
            engineVersion,
            matchable,
            childId: null,
            excludedFromReferences: false,
        });
    }
    return records;
}

/** Any earlier faces go, with the suggestions that point at them. Tags stay. */
function withFaces(entry: PhotoEntry, faces: Face[]): PhotoEntry {
    const analysisState = faces.length > 0 ? 'done' : 'noFaces';
    return { ...entry, photo: { ...entry.photo, analysisState }, faces, suggestions: [] };
}
