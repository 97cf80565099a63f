import { useEffect, useMemo, useState } from 'react';
import { useCatalog } from '@/hooks/use-catalog';
import type { PhotoFilter } from '@/lib/catalog/catalog';
import { openWindow, type PageWindow, refreshWindow } from '../utils/page-window';

/** Pages. A new window needs a pager at rest, so it is fetched while a few quick swipes remain. */
const SPARE_PAGES = 8;

export function usePageWindow(filter: PhotoFilter, firstPhotoId: string) {
    const catalog = useCatalog();
    const list = useMemo(() => ({ catalog, filter }), [catalog, filter]);
    const [window, setWindow] = useState(() => openWindow(list, firstPhotoId));

    useEffect(
        () => list.catalog.subscribe(() => setWindow((latest) => refreshWindow(list, latest, 0))),
        [list]
    );

    /** A pager that has been replaced may still report, and its page numbers mean other photos. */
    function move(next: (latest: PageWindow) => PageWindow) {
        setWindow((latest) => (latest.edition === window.edition ? next(latest) : latest));
    }

    return {
        ...window,
        select: (index: number) => move((latest) => ({ ...latest, index })),
        settle: (index: number) =>
            move((latest) => refreshWindow(list, { ...latest, index }, SPARE_PAGES)),
    };
}
