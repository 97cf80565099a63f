import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useCatalog, useCatalogValue } from '@/hooks/use-catalog';
import type { Child } from '@/lib/catalog/records';
import { useDecisions } from '@/lib/suggestions/hooks/use-decisions';
import { useExpiringState } from '@/lib/suggestions/hooks/use-expiring-state';
import { createReviewList } from '@/lib/suggestions/stores/review-list';
import { type Card, suggestionOf } from '@/lib/suggestions/utils/card';
import type { Verdict } from '@/lib/suggestions/utils/decisions';

/** A tap this soon after cards appear was aimed at whatever was there before. */
const SETTLING_MS = 500;

export interface ReviewActions {
    decide(verdict: Verdict, card: Card): void;
    acceptAll(child: Child): void;
    unfold(child: Child): void;
    /** Drops the decided cards and takes in the new ones. */
    relist(): void;
    openPhoto(card: Card): void;
    closePhoto(): void;
}

/** The state of the Suggestions screen. */
export function useReview() {
    const catalog = useCatalog();
    const pendingCount = useCatalogValue((reader) => reader.pendingSuggestionCount());
    const [list] = useState(() => createReviewList(catalog));
    const { groups, arrivalCounts } = useStore(list.store);
    const { decide, undoOffer, isSaving } = useDecisions();
    const [isSettling = false, setIsSettling] = useExpiringState<true>(SETTLING_MS);
    const [openCard, setOpenCard] = useState<Card>();

    useFocusEffect(
        useCallback(() => {
            list.relist();
            return catalog.subscribe(list.noteChanges);
        }, [catalog, list])
    );

    const actions = useMemo<ReviewActions>(
        () => ({
            decide(verdict, card) {
                const suggestion = suggestionOf(catalog, card);
                if (suggestion) decide(verdict, card.child, [suggestion]);
            },
            acceptAll: (child) => decide('accepted', child, list.pendingFor(child.id)),
            unfold(child) {
                setIsSettling(true);
                list.unfold(child.id);
            },
            relist() {
                setIsSettling(true);
                list.relist();
            },
            openPhoto: setOpenCard,
            closePhoto() {
                setIsSettling(true);
                setOpenCard(undefined);
            },
        }),
        [catalog, list, decide, setIsSettling]
    );

    const isDeciding = isSaving || undoOffer !== undefined;
    // The list changes unasked only when it holds nothing that she could be reaching for.
    const isOutdated =
        groups.length === 0 ? pendingCount > 0 : pendingCount === 0 && !isDeciding && !openCard;
    useEffect(() => {
        if (isOutdated) actions.relist();
    }, [isOutdated, actions]);

    return { groups, arrivalCounts, undoOffer, isSaving, isSettling, openCard, actions };
}
