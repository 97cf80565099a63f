import type { CatalogReader } from '@/lib/catalog/catalog';
import type { Child, Face, Photo, Suggestion } from '@/lib/catalog/records';

/** A face and the child proposed for it. It outlives the suggestion, so as to keep its place. */
export interface Card {
    child: Child;
    face: Face;
    photo: Photo;
}

export type CardState = Suggestion['state'] | 'withdrawn';

/** Found by its pair, since one that is withdrawn and offered again has a new id. */
export function suggestionOf(catalog: CatalogReader, card: Card): Suggestion | undefined {
    return catalog
        .entry(card.photo.id)
        ?.suggestions.find(
            (each) => each.faceId === card.face.id && each.childId === card.child.id
        );
}

export function stateOf(catalog: CatalogReader, card: Card): CardState {
    const suggestion = suggestionOf(catalog, card);
    return !suggestion || suggestion.rejectedBy === 'tagging' ? 'withdrawn' : suggestion.state;
}
