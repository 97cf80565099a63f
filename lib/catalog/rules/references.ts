import type { Face, PhotoEntry } from '@/lib/catalog/records';
import { patchFaces } from '@/lib/catalog/rules/edits';
import { isPairRejected } from '@/lib/catalog/rules/review';

export interface Reference {
    childId: string;
    face: Face;
}

/** The faces of this photo that teach the app what a child looks like; at most one a child. */
export function referencesOf(entry: PhotoEntry): Reference[] {
    const references: Reference[] = [];
    for (const face of entry.faces) {
        if (!face.matchable || face.excludedFromReferences) continue;
        const childId = face.childId ?? impliedChildId(entry, face);
        if (childId) references.push({ childId, face });
    }
    return references;
}

/** The face stops being a reference, and the photo keeps its tag. */
export function removeReference(entry: PhotoEntry, faceId: string): PhotoEntry {
    return patchFaces(entry, (face) => face.id === faceId && !face.excludedFromReferences, {
        excludedFromReferences: true,
    });
}

/** With one face and one tag, the face is taken to be that child's. */
function impliedChildId(entry: PhotoEntry, face: Face): string | undefined {
    const tag = entry.tags[0];
    if (!tag || entry.tags.length > 1 || entry.faces.length > 1 || tag.otherTagsRemoved)
        return undefined;
    return isPairRejected(entry, face.id, tag.childId) ? undefined : tag.childId;
}
