import { createStore } from 'zustand/vanilla';
import type { CatalogReader, EntryChange } from '@/lib/catalog/catalog';
import type { Child, PhotoEntry, Suggestion } from '@/lib/catalog/records';
import { isPending } from '@/lib/catalog/rules/review';
import type { Card } from '@/lib/suggestions/utils/card';
import { pickFromPhotos } from '@/lib/suggestions/utils/pick-from-photos';

/** A longer group is folded, so that every child is in reach however many are pending. */
export const FIRST_CARDS = 20;
const CARDS_PER_UNFOLD = 100;

export interface CardGroup {
    child: Child;
    /** Newest first. */
    cards: readonly Card[];
    isFolded: boolean;
}

interface ReviewListState {
    groups: readonly CardGroup[];
    /** By child id: pending suggestions that came after the listing, and are in no group. */
    arrivalCounts: ReadonlyMap<string, number>;
}

/**
 * The pending suggestions as they stood at the last `relist`. Nothing that the catalog does adds,
 * removes or moves a card: newcomers are only counted.
 */
export function createReviewList(catalog: CatalogReader) {
    const arrivedPairs = new Set<string>();
    const pairsWithCard = new Set<string>();
    /** Part of the listing, with a card or folded, and since decided or withdrawn. */
    const closedPairs = new Set<string>();
    const store = createStore<ReviewListState>(list);

    function list(): ReviewListState {
        arrivedPairs.clear();
        pairsWithCard.clear();
        closedPairs.clear();
        const groups = catalog
            .children()
            .map((child) => withMoreCards({ child, cards: [], isFolded: true }, FIRST_CARDS))
            .filter(({ cards }) => cards.length > 0);
        return { groups, arrivalCounts: new Map() };
    }

    function withMoreCards({ child, cards }: CardGroup, count: number): CardGroup {
        const shownFaceIds = new Set(cards.map(({ face }) => face.id));
        const sections = catalog.sections(`suggested:${child.id}`);
        const more = pickFromPhotos(catalog, sections, count + 1, (entry) => {
            const faceId = listedSuggestion(entry, child.id)?.faceId;
            const face = entry.faces.find(({ id }) => id === faceId && !shownFaceIds.has(id));
            return face && { child, face, photo: entry.photo };
        });
        const newCards = more.slice(0, count);
        for (const { face } of newCards)
            pairsWithCard.add(pairOf({ faceId: face.id, childId: child.id }));
        return { child, cards: [...cards, ...newCards], isFolded: more.length > count };
    }

    /** Whether a reopened suggestion has a card, or is still reachable through "Show more". */
    function isInListing(suggestion: Suggestion): boolean {
        const pair = pairOf(suggestion);
        if (pairsWithCard.has(pair)) return true;
        const group = store.getState().groups.find(({ child }) => child.id === suggestion.childId);
        return closedPairs.has(pair) && group?.isFolded === true;
    }

    function listedSuggestion(entry: PhotoEntry, childId: string): Suggestion | undefined {
        return entry.suggestions.find(
            (each) => isPending(each) && each.childId === childId && !arrivedPairs.has(pairOf(each))
        );
    }

    function noteChanges(changes: readonly EntryChange[]) {
        let arrivalCounts: Map<string, number> | undefined;
        function count({ childId }: Suggestion, step: 1 | -1) {
            arrivalCounts ??= new Map(store.getState().arrivalCounts);
            arrivalCounts.set(childId, (arrivalCounts.get(childId) ?? 0) + step);
        }
        for (const { before, after } of changes) {
            for (const closed of pendingOnlyIn(before, after)) {
                if (arrivedPairs.delete(pairOf(closed))) count(closed, -1);
                else closedPairs.add(pairOf(closed));
            }
            for (const opened of pendingOnlyIn(after, before)) {
                if (isInListing(opened)) continue;
                arrivedPairs.add(pairOf(opened));
                count(opened, 1);
            }
        }
        if (arrivalCounts) store.setState({ arrivalCounts });
    }

    return {
        store,
        /** Subscribe it to the catalog. */
        noteChanges,
        relist: () => store.setState(list()),
        unfold(childId: string) {
            store.setState(({ groups }) => ({
                groups: groups.map((group) =>
                    group.child.id === childId ? withMoreCards(group, CARDS_PER_UNFOLD) : group
                ),
            }));
        },
        /** What "Accept all" covers: the group's pending suggestions, folded ones included. */
        pendingFor(childId: string): Suggestion[] {
            const sections = catalog.sections(`suggested:${childId}`);
            return pickFromPhotos(catalog, sections, Infinity, (entry) =>
                listedSuggestion(entry, childId)
            );
        },
    };
}

function pairOf({ faceId, childId }: Pick<Suggestion, 'faceId' | 'childId'>): string {
    return `${faceId} ${childId}`;
}

function pendingOnlyIn(entry: PhotoEntry | undefined, other: PhotoEntry | undefined): Suggestion[] {
    const otherPairs = other?.suggestions.filter(isPending).map(pairOf) ?? [];
    const pending = entry?.suggestions.filter(isPending) ?? [];
    return pending.filter((each) => !otherPairs.includes(pairOf(each)));
}
