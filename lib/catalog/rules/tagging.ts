import type { PhotoEntry } from '@/lib/catalog/records';
import {
    addTag,
    dropSuggestions,
    hasTag,
    patchFaces,
    patchSuggestions,
    patchTags,
} from '@/lib/catalog/rules/edits';
import {
    acceptSuggestion,
    isPending,
    REJECTED_BY_TAGGING,
    REJECTED_BY_TEACHER,
} from '@/lib/catalog/rules/review';
import type { Stamp } from '@/lib/catalog/rules/stamp';

/** Child ids. */
export interface TagChange {
    add: readonly string[];
    remove: readonly string[];
}

/** The Tag sheet's Save. Adding a tag by hand rejects the photo's pending suggestions. */
export function changeTags(
    entry: PhotoEntry,
    { add, remove }: TagChange,
    stamp: Stamp
): PhotoEntry {
    const untagged = remove.reduce(untag, entry);
    const tagged = add.reduce((next, childId) => addTag(next, childId, 'manual', stamp), untagged);
    return markOtherTagsRemoved(entry, tagged === untagged ? tagged : rejectPending(tagged));
}

/**
 * The Viewer's Save: child ids by face id. Naming a face as the child pending for it accepts that
 * suggestion, any other name is tagging by hand, and null removes the name. A name given to a
 * second face moves there, and a name that leaves the photo takes its tag with it.
 */
export function nameFaces(
    entry: PhotoEntry,
    names: ReadonlyMap<string, string | null>,
    stamp: Stamp
): PhotoEntry {
    const faceIdByChild = linksAfterNaming(entry, names);
    let next = entry;
    for (const { id, childId } of entry.faces) {
        if (!childId || faceIdByChild.get(childId) === id) continue;
        next = faceIdByChild.has(childId) ? unlink(next, childId) : untag(next, childId);
    }

    let isTaggedByHand = false;
    for (const [childId, faceId] of faceIdByChild) {
        if (next.faces.some((face) => face.childId === childId)) continue;
        const offered = next.suggestions.find(
            (each) => isPending(each) && each.faceId === faceId && each.childId === childId
        );
        isTaggedByHand ||= !offered;
        next = offered
            ? acceptSuggestion(next, offered.id, stamp)
            : linkByHand(next, faceId, childId, stamp);
    }
    return markOtherTagsRemoved(entry, isTaggedByHand ? rejectPending(next) : next);
}

/** What is left of a photo once this child is deleted. */
export function withoutChild(entry: PhotoEntry, childId: string): PhotoEntry {
    const untagged = markOtherTagsRemoved(entry, untag(entry, childId));
    return dropSuggestions(untagged, (each) => each.childId === childId);
}

/** Face ids by child id. */
function linksAfterNaming(entry: PhotoEntry, names: ReadonlyMap<string, string | null>) {
    const links = new Map<string, string>();
    for (const face of entry.faces) {
        if (face.childId && !names.has(face.id)) links.set(face.childId, face.id);
    }
    for (const [faceId, childId] of names) {
        if (childId && entry.faces.some(({ id }) => id === faceId)) links.set(childId, faceId);
    }
    return links;
}

function linkByHand(entry: PhotoEntry, faceId: string, childId: string, stamp: Stamp): PhotoEntry {
    const tagged = hasTag(entry, childId)
        ? patchTags(entry, (tag) => tag.childId === childId, { source: 'manual' })
        : addTag(entry, childId, 'manual', stamp);
    return patchFaces(tagged, ({ id }) => id === faceId, {
        childId,
        excludedFromReferences: false,
    });
}

function untag(entry: PhotoEntry, childId: string): PhotoEntry {
    if (!hasTag(entry, childId)) return entry;
    const tags = entry.tags.filter((tag) => tag.childId !== childId);
    return unlink({ ...entry, tags }, childId);
}

/** Taking an accepted name off a face says what Reject says. */
function unlink(entry: PhotoEntry, childId: string): PhotoEntry {
    return patchSuggestions(
        patchFaces(entry, (face) => face.childId === childId, { childId: null }),
        (each) => each.state === 'accepted' && each.childId === childId,
        REJECTED_BY_TEACHER
    );
}

function rejectPending(entry: PhotoEntry): PhotoEntry {
    return patchSuggestions(entry, isPending, REJECTED_BY_TAGGING);
}

/** The photo's one face may belong to the child whose tag has just gone. */
function markOtherTagsRemoved(before: PhotoEntry, after: PhotoEntry): PhotoEntry {
    if (before.tags.length < 2 || after.tags.length !== 1) return after;
    return patchTags(after, (tag) => hasTag(before, tag.childId), { otherTagsRemoved: true });
}
