import type { Catalog } from '@/lib/catalog/catalog';
import type { PhotoEntry, Suggestion } from '@/lib/catalog/records';
import {
    acceptSuggestion,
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
    /** How many were still pending when the write's turn came. */
    count: number;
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

    const changes = await update([...idByPhoto.keys()], (entry, id) => apply(entry, id, stamp));
    const decidedPhotoIds = changes.map(({ after }) => after.photo.id);
    return {
        count: decidedPhotoIds.length,
        async undo() {
            await update(decidedPhotoIds, revert);
        },
    };
}
