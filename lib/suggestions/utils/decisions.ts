import type { Catalog } from '@/lib/catalog/catalog';
import type { PhotoEntry, Suggestion } from '@/lib/catalog/records';
import {
    acceptSuggestion,
    findSuggestion,
    rejectSuggestion,
    undoAccept,
    undoReject,
} from '@/lib/catalog/rules/review';
import { stampFrom } from '@/lib/catalog/rules/stamp';

const RULES = {
    accepted: { apply: acceptSuggestion, revert: undoAccept },
    rejected: { apply: rejectSuggestion, revert: undoReject },
};

export type Verdict = keyof typeof RULES;

export interface Decision {
    /** How many were still pending when the write's turn came, and were saved. */
    count: number;
    /** Set if the write failed. Days saved before the failure are in `count` and can be undone. */
    error?: unknown;
    undo(): Promise<void>;
}

/** Saves her verdict on suggestions of one child, and so on at most one a photo. */
export async function saveDecision(
    catalog: Catalog,
    verdict: Verdict,
    suggestions: readonly Suggestion[]
): Promise<Decision> {
    const { apply, revert } = RULES[verdict];
    const stamp = stampFrom(catalog);
    const idByPhoto = new Map(suggestions.map(({ photoId, id }) => [photoId, id]));

    function update(photoIds: string[], rule: (entry: PhotoEntry, id: string) => PhotoEntry) {
        return catalog.update(photoIds, (entry) => {
            const id = idByPhoto.get(entry.photo.id);
            return id ? rule(entry, id) : entry;
        });
    }

    const attemptedIds = new Set<string>();
    let error: unknown;
    try {
        await update([...idByPhoto.keys()], (entry, id) => {
            const decided = apply(entry, id, stamp);
            if (decided !== entry) attemptedIds.add(id);
            return decided;
        });
    } catch (writeError) {
        error = writeError;
    }

    function isSaved({ id, photoId }: Suggestion): boolean {
        const entry = catalog.entry(photoId);
        if (!entry || !attemptedIds.has(id)) return false;
        return findSuggestion(entry, id)?.state === verdict;
    }

    const decidedPhotoIds = suggestions.filter(isSaved).map(({ photoId }) => photoId);
    return {
        count: decidedPhotoIds.length,
        error,
        async undo() {
            await update(decidedPhotoIds, revert);
        },
    };
}
