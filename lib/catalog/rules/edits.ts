import type { Face, PhotoEntry, Suggestion, Tag } from '@/lib/catalog/records';
import type { Stamp } from '@/lib/catalog/rules/stamp';

/** The steps that the rules are made of. Each gives the same entry back if it has nothing to do. */

export function hasTag(entry: PhotoEntry, childId: string): boolean {
    return entry.tags.some((tag) => tag.childId === childId);
}

export function addTag(
    entry: PhotoEntry,
    childId: string,
    source: Tag['source'],
    stamp: Stamp
): PhotoEntry {
    if (hasTag(entry, childId)) return entry;
    const tag = {
        id: stamp.newId(),
        photoId: entry.photo.id,
        childId,
        source,
        createdAt: stamp.now,
    };
    return { ...entry, tags: [...entry.tags, tag] };
}

export function patchTags(
    entry: PhotoEntry,
    applies: (tag: Tag) => boolean,
    patch: Partial<Tag>
): PhotoEntry {
    const tags = patched(entry.tags, applies, patch);
    return tags === entry.tags ? entry : { ...entry, tags };
}

export function patchFaces(
    entry: PhotoEntry,
    applies: (face: Face) => boolean,
    patch: Partial<Face>
): PhotoEntry {
    const faces = patched(entry.faces, applies, patch);
    return faces === entry.faces ? entry : { ...entry, faces };
}

export function patchSuggestions(
    entry: PhotoEntry,
    applies: (suggestion: Suggestion) => boolean,
    patch: Pick<Suggestion, 'state' | 'rejectedBy'>
): PhotoEntry {
    const suggestions = patched(entry.suggestions, applies, patch);
    return suggestions === entry.suggestions ? entry : { ...entry, suggestions };
}

export function dropSuggestions(
    entry: PhotoEntry,
    applies: (suggestion: Suggestion) => boolean
): PhotoEntry {
    if (!entry.suggestions.some(applies)) return entry;
    return { ...entry, suggestions: entry.suggestions.filter((each) => !applies(each)) };
}

function patched<T>(records: T[], applies: (record: T) => boolean, patch: Partial<T>): T[] {
    if (!records.some(applies)) return records;
    return records.map((record) => (applies(record) ? { ...record, ...patch } : record));
}
