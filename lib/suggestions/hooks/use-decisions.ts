import { useCallback, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useCatalog } from '@/hooks/use-catalog';
import { useI18n } from '@/hooks/use-i18n';
import { useSaveAttempt } from '@/hooks/use-save-attempt';
import { useTrack } from '@/lib/analytics/hooks/use-track';
import type { Child, Suggestion } from '@/lib/catalog/records';
import { useExpiringState } from '@/lib/suggestions/hooks/use-expiring-state';
import { type Decision, saveDecision, type Verdict } from '@/lib/suggestions/utils/decisions';

const UNDO_MS = 8000;

export interface UndoOffer {
    /** What was done. */
    message: string;
    undo(): void;
}

/** Saves her verdicts, and offers to undo the latest for a few seconds. */
export function useDecisions() {
    const catalog = useCatalog();
    const attemptSave = useSaveAttempt();
    const track = useTrack();
    const { t } = useI18n();
    const [undoOffer, setUndoOffer] = useExpiringState<UndoOffer>(UNDO_MS);
    const [savesUnderWay, setSavesUnderWay] = useState(0);

    const decide = useCallback(
        (verdict: Verdict, child: Child, suggestions: readonly Suggestion[]) => {
            async function save(write: Promise<void>) {
                setSavesUnderWay((count) => count + 1);
                await attemptSave(write);
                setSavesUnderWay((count) => count - 1);
            }

            async function decideAndOfferUndo() {
                const decision = await saveDecision(catalog, verdict, suggestions);
                // The second tap of a double tap decides nothing, and leaves the first one's offer.
                if (decision.count > 0) {
                    track({ name: `suggestion_${verdict}`, count: decision.count });
                    offerUndo(decision);
                }
                if (decision.error) throw decision.error;
            }

            function offerUndo({ count, undo }: Decision) {
                const offer: UndoOffer = {
                    message: t(`suggestions.done.${verdict}`, { count, name: child.name }),
                    undo() {
                        setUndoOffer(undefined);
                        const write = undo();
                        write.catch(() => setUndoOffer(offer));
                        save(write);
                    },
                };
                setUndoOffer(offer);
                AccessibilityInfo.announceForAccessibility(offer.message);
            }

            save(decideAndOfferUndo());
        },
        [catalog, attemptSave, track, t, setUndoOffer]
    );

    return { decide, undoOffer, isSaving: savesUnderWay > 0 };
}
