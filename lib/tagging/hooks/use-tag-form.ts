import { useState } from 'react';
import { useCatalog } from '@/hooks/use-catalog';
import { useSaveAttempt } from '@/hooks/use-save-attempt';
import { useTrack } from '@/lib/analytics/hooks/use-track';
import { stampFrom } from '@/lib/catalog/rules/stamp';
import { changeTags } from '@/lib/catalog/rules/tagging';
import { type Boxes, boxesFor, changeBetween, tickBox, toggleBox } from '../utils/tag-boxes';
import { useAddChild } from './use-add-child';

export function useTagForm(photoIds: readonly string[]) {
    const catalog = useCatalog();
    const attemptSave = useSaveAttempt();
    const track = useTrack();
    const readSavedBoxes = () => boxesFor(photoIds.flatMap((id) => catalog.entry(id) ?? []));
    const [saved, setSaved] = useState(readSavedBoxes);
    const [boxes, setBoxes] = useState(saved);
    const [isWriting, setIsWriting] = useState(false);
    const newChild = useAddChild(({ id }) => setBoxes((shown) => tickBox(shown, id)));
    const hasTypedName = newChild.text.trim() !== '';

    /** Says whether all was saved. A name still in the field is added and ticked first. */
    async function save(): Promise<boolean> {
        if (!hasTypedName) return write(boxes);
        const child = await newChild.add();
        return child !== undefined && write(tickBox(boxes, child.id));
    }

    async function write(shown: Boxes) {
        const change = changeBetween(saved, shown);
        if (!change) return true;
        const stamp = stampFrom(catalog);
        setIsWriting(true);
        const isSaved = await attemptSave(
            catalog.update(photoIds, (entry) => changeTags(entry, change, stamp))
        );
        setIsWriting(false);
        // Also after a failure, which leaves the days before it written.
        setSaved(readSavedBoxes());
        if (!isSaved) return false;
        track({ name: 'photos_tagged', count: photoIds.length });
        return true;
    }

    return {
        boxes,
        newChild,
        isSaving: isWriting || newChild.isSaving,
        hasChanges: hasTypedName || changeBetween(saved, boxes) !== undefined,
        toggle: (childId: string) => setBoxes((shown) => toggleBox(saved, shown, childId)),
        save,
    };
}
