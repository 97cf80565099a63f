import { useMemo, useState } from 'react';
import { useCatalog } from '@/hooks/use-catalog';
import { useSaveAttempt } from '@/hooks/use-save-attempt';
import { useTrack } from '@/lib/analytics/hooks/use-track';
import type { PhotoEntry } from '@/lib/catalog/records';
import { isPending } from '@/lib/catalog/rules/review';
import { stampFrom } from '@/lib/catalog/rules/stamp';
import { openFaceSheet } from '@/lib/tagging/stores/tag-sheet';
import { applyDraft, type Draft, type FaceName, faceNamesOf, withName } from '../utils/face-names';

export type FaceDraft = ReturnType<typeof useFaceDraft>;

const UNCHANGED: Draft = new Map();

/** The names that she gives to this photo's faces. Nothing is written before `save`. */
export function useFaceDraft(entry: PhotoEntry) {
    const catalog = useCatalog();
    const attemptSave = useSaveAttempt();
    const track = useTrack();
    const photoId = entry.photo.id;
    const [edit, setEdit] = useState<{ photoId: string; draft: Draft }>();
    const [isSaving, setIsSaving] = useState(false);
    const draft = edit?.photoId === photoId ? edit.draft : UNCHANGED;
    const names = useMemo(() => faceNamesOf(entry, draft), [entry, draft]);

    /** Accepts the face's suggestion, or else asks who it is. */
    function press({ face, childId, suggestedChildId }: FaceName) {
        if (isSaving) return;
        const name = (chosenId: string | null) =>
            setEdit({ photoId, draft: withName(entry, draft, face.id, chosenId) });
        if (suggestedChildId) name(suggestedChildId);
        else openFaceSheet({ face, childId, onChoose: name });
    }

    async function save() {
        const stamp = stampFrom(catalog);
        setIsSaving(true);
        const isSaved = await attemptSave(
            catalog.update([photoId], (latest) => applyDraft(latest, draft, stamp))
        );
        setIsSaving(false);
        if (!isSaved) return;
        setEdit(undefined);
        const count = entry.suggestions.filter(
            (each) => isPending(each) && draft.get(each.faceId) === each.childId
        ).length;
        if (count > 0) track({ name: 'suggestion_accepted', count });
        if (count < draft.size) track({ name: 'photos_tagged', count: 1 });
    }

    return {
        names,
        hasChanges: draft.size > 0,
        isSaving,
        press,
        save,
        discard: () => setEdit(undefined),
    };
}
