import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { Handle } from '@/dev/handle';

/** The number of photos that the app has saved since this component mounted. */
export function useCaptureCount(phone: Handle): number {
    const catalog = useStore(phone.runningApp, (app) => app.catalog);
    const [captureCount, setCaptureCount] = useState(0);

    useEffect(
        () =>
            catalog?.subscribe((changes) => {
                // While the catalog loads, it reports each stored photo as an insertion too.
                if (catalog.status() !== 'ready') return;
                const insertionCount = changes.filter(({ before }) => !before).length;
                setCaptureCount((count) => count + insertionCount);
            }),
        [catalog]
    );

    return captureCount;
}
