import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { type PropsWithChildren, useEffect, useState } from 'react';
import { useForeground } from '@/hooks/use-foreground';
import { useSettings } from '@/stores/settings';
import { TrackProvider } from '../hooks/use-track';
import type { WatchConnectivity } from '../utils/connectivity';
import { createEventQueue } from '../utils/event-queue';
import type { AnalyticsSink } from '../utils/sink';

interface Props {
    sink?: AnalyticsSink;
    watchConnectivity: WatchConnectivity;
}

export function AnalyticsProvider({ sink, watchConnectivity, children }: PropsWithChildren<Props>) {
    const [queue] = useState(() =>
        createEventQueue({
            storage: AsyncStorage,
            sink,
            isEnabled: () => useSettings.getState().analyticsEnabled,
            newId: randomUUID,
        })
    );

    useEffect(() => watchConnectivity(queue.setOnline), [watchConnectivity, queue]);

    const isEnabled = useSettings((settings) => settings.analyticsEnabled);
    useEffect(() => {
        if (!isEnabled) queue.clear();
    }, [isEnabled, queue]);

    // Nothing is recorded before the first-run card has told her about it.
    const hasBeenTold = useSettings((settings) => settings.onboardingSeen);
    const isInFront = useForeground();
    useEffect(() => {
        if (hasBeenTold && isInFront) queue.track({ name: 'app_opened' });
    }, [hasBeenTold, isInFront, queue]);

    return <TrackProvider value={queue.track}>{children}</TrackProvider>;
}
