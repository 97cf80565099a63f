import { useEffect, useState } from 'react';
import { useForeground } from '@/hooks/use-foreground';
import { captureDayOf } from '@/lib/catalog/records';
import { toLocalIsoString } from '@/lib/catalog/store/local-time';

const CHECK_INTERVAL_MS = 60_000;

/** `YYYY-MM-DD`, kept true past midnight and after a night in the background. */
export function useToday(): string {
    const isInFront = useForeground();
    const [today, setToday] = useState(presentDay);
    useEffect(() => {
        if (!isInFront) return;
        const readClock = () => setToday(presentDay());
        readClock();
        const timer = setInterval(readClock, CHECK_INTERVAL_MS);
        return () => clearInterval(timer);
    }, [isInFront]);
    return today;
}

function presentDay(): string {
    return captureDayOf({ takenAt: toLocalIsoString(new Date()) });
}
