import { type PropsWithChildren, useEffect, useState } from 'react';
import { useCatalog } from '@/hooks/use-catalog';
import { useForeground } from '@/hooks/use-foreground';
import { createAnalysisQueue } from '@/lib/faces/analysis-queue';
import type { FaceEngine } from '@/lib/faces/face-engine';
import { AnalysisQueueProvider } from '@/lib/suggestions/hooks/use-analysis-queue';
import { startMatcher } from '@/lib/suggestions/utils/matcher';

/** Runs the analysis queue and the matcher, whichever screen is showing. */
export function SuggestionsProvider({
    engine,
    children,
}: PropsWithChildren<{ engine: FaceEngine }>) {
    const catalog = useCatalog();
    const isForeground = useForeground();
    const [queue] = useState(() => createAnalysisQueue({ catalog, engine }));

    useEffect(() => {
        if (!isForeground) return;
        queue.resume();
        return queue.pause;
    }, [queue, isForeground]);

    useEffect(() => {
        const matcher = startMatcher({ catalog, engineVersion: engine.version });
        return matcher.stop;
    }, [catalog, engine]);

    return <AnalysisQueueProvider value={queue}>{children}</AnalysisQueueProvider>;
}
