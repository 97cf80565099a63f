import type { PhotoEntry, Suggestion } from '@/lib/catalog/records';
import {
    addTag,
    dropSuggestions,
    hasTag,
    patchFaces,
    patchSuggestions,
} from '@/lib/catalog/rules/edits';
import type { Stamp } from '@/lib/catalog/rules/stamp';

export const PENDING = { state: 'pending', rejectedBy: null } as const;
const ACCEPTED = { state: 'accepted', rejectedBy: null } as const;
export const REJECTED_BY_TEACHER = { state: 'rejected', rejectedBy: 'teacher' } as const;
export const REJECTED_BY_TAGGING = { state: 'rejected', rejectedBy: 'tagging' } as const;

export function isPending(suggestion: Suggestion): boolean {
    return suggestion.state === 'pending';
}

/** Whether the teacher herself has said that this face is not this child. */
export function isPairRejected(entry: PhotoEntry, faceId: string, childId: string): boolean {
    return entry.suggestions.some(
        (each) =>
            each.rejectedBy === 'teacher' && each.faceId === faceId && each.childId === childId
    );
}

export function findSuggestion(entry: PhotoEntry, suggestionId: string): Suggestion | undefined {
    return entry.suggestions.find(({ id }) => id === suggestionId);
}

/** Tags the photo and links the face. The photo's other suggestions stay pending. */
export function acceptSuggestion(
    entry: PhotoEntry,
    suggestionId: string,
    stamp: Stamp
): PhotoEntry {
    const suggestion = findSuggestion(entry, suggestionId);
    if (!suggestion || !isPending(suggestion)) return entry;
    const { childId, faceId } = suggestion;
    const tagged = addTag(entry, childId, 'suggestion', stamp);
    const linked = patchFaces(tagged, ({ id }) => id === faceId, { childId });
    return patchSuggestions(linked, (each) => each === suggestion, ACCEPTED);
}

export function rejectSuggestion(entry: PhotoEntry, suggestionId: string): PhotoEntry {
    return patchSuggestions(
        entry,
        (each) => each.id === suggestionId && isPending(each),
        REJECTED_BY_TEACHER
    );
}

/** Takes back that one Accept and leaves whatever else has happened to the photo since. */
export function undoAccept(entry: PhotoEntry, suggestionId: string): PhotoEntry {
    const suggestion = findSuggestion(entry, suggestionId);
    if (suggestion?.state !== 'accepted') return entry;
    const tags = entry.tags.filter((tag) => tag.childId !== suggestion.childId);
    const unlinked = patchFaces({ ...entry, tags }, ({ id }) => id === suggestion.faceId, {
        childId: null,
    });
    return patchSuggestions(unlinked, (each) => each === suggestion, PENDING);
}

/** Takes back that one Reject, and any suggestion that came in its place. */
export function undoReject(entry: PhotoEntry, suggestionId: string): PhotoEntry {
    const suggestion = findSuggestion(entry, suggestionId);
    if (suggestion?.rejectedBy !== 'teacher') return entry;
    const { childId, faceId } = suggestion;
    const isSettledSince =
        hasTag(entry, childId) || entry.faces.some((face) => face.id === faceId && face.childId);
    if (isSettledSince) {
        return patchSuggestions(entry, (each) => each === suggestion, REJECTED_BY_TAGGING);
    }
    const cleared = dropSuggestions(
        entry,
        (each) => isPending(each) && (each.childId === childId || each.faceId === faceId)
    );
    return patchSuggestions(cleared, (each) => each === suggestion, PENDING);
}
