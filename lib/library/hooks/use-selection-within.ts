import { selectionAsync } from 'expo-haptics';
import { useEffect, useLayoutEffect, useState } from 'react';
import { useCatalog } from '@/hooks/use-catalog';
import type { DaySection, EntryChange, PhotoFilter } from '@/lib/catalog/catalog';
import { captureDayOf, type Photo } from '@/lib/catalog/records';
import { createSelection, type SelectionStore } from '../stores/selection';

/** A selection that never holds a photo outside the filter, where she could not see it. */
export function useSelectionWithin(filter: PhotoFilter): SelectionStore {
    const catalog = useCatalog();
    const [selection] = useState(createSelection);

    useLayoutEffect(() => {
        function forgetLeavers(changes: readonly EntryChange[]) {
            const { photoIds, forget } = selection.getState();
            const changed = changes.flatMap(({ before }) =>
                before && photoIds.has(before.photo.id) ? before.photo : []
            );
            const leavers = changed.filter((photo) => !isListed(photo, catalog.sections(filter)));
            forget(leavers.map(({ id }) => id));
        }
        selection.getState().end();
        return catalog.subscribe(forgetLeavers);
    }, [catalog, filter, selection]);

    useEffect(
        () =>
            selection.subscribe(({ photoIds }, earlier) => {
                if (photoIds.size > earlier.photoIds.size) selectionAsync();
            }),
        [selection]
    );

    return selection;
}

function isListed(photo: Photo, sections: readonly DaySection[]): boolean {
    const captureDay = captureDayOf(photo);
    return sections.some(({ day, photoIds }) => day === captureDay && photoIds.includes(photo.id));
}
