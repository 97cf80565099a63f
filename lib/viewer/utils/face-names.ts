import type { Face, PhotoEntry } from '@/lib/catalog/records';
import { referencesOf } from '@/lib/catalog/rules/references';
import { isPending } from '@/lib/catalog/rules/review';
import type { Stamp } from '@/lib/catalog/rules/stamp';
import { nameFaces } from '@/lib/catalog/rules/tagging';

/** What she has changed but not saved: child ids by face id, and null for a name removed. */
export type Draft = ReadonlyMap<string, string | null>;

export interface FaceName {
    face: Face;
    childId: string | null;
    /** Only for a face without a name. */
    suggestedChildId?: string;
}

/** The photo's faces from left to right, as they stand with the draft. */
export function faceNamesOf(entry: PhotoEntry, draft: Draft): FaceName[] {
    const names = new Map([...savedNamesOf(entry), ...draft]);
    const taken = new Set(names.values());
    const offered = entry.suggestions.filter((each) => isPending(each) && !taken.has(each.childId));
    return [...entry.faces]
        .sort((a, b) => a.box.x - b.box.x)
        .map((face) => {
            const childId = names.get(face.id) ?? null;
            const suggestion = childId
                ? undefined
                : offered.find(({ faceId }) => faceId === face.id);
            return { face, childId, suggestedChildId: suggestion?.childId };
        });
}

/** A child has one face, so a name given to a second face moves there. */
export function withName(
    entry: PhotoEntry,
    draft: Draft,
    faceId: string,
    childId: string | null
): Draft {
    const saved = savedNamesOf(entry);
    const names = new Map([...saved, ...draft]);
    for (const [otherId, name] of names) if (name === childId) names.set(otherId, null);
    names.set(faceId, childId);
    return new Map([...names].filter(([id, name]) => name !== (saved.get(id) ?? null)));
}

/** An implied name is linked first, so that changing it moves the tag as for any other name. */
export function applyDraft(entry: PhotoEntry, draft: Draft, stamp: Stamp): PhotoEntry {
    return nameFaces(nameFaces(entry, savedNamesOf(entry), stamp), draft, stamp);
}

/** The linked faces, and the one face of a photo whose one tag implies its name. */
function savedNamesOf(entry: PhotoEntry): Draft {
    const names = new Map(entry.faces.map(({ id, childId }) => [id, childId]));
    for (const { face, childId } of referencesOf(entry)) names.set(face.id, childId);
    return names;
}
