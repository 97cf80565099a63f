import { useEffect, useRef, useState } from 'react';
import { useForeground } from '@/hooks/use-foreground';

/** One photo can be exported between the two halves of a double tap. */
const DOUBLE_TAP_MS = 500;

/** For work that a second tap must not repeat. */
export function useSingleRun() {
    const [isRunning, setIsRunning] = useState(false);
    const lastStart = useRef(Number.NEGATIVE_INFINITY);

    // Android's share sheet may never answer; her coming back to the app ends the wait.
    const isInFront = useForeground();
    useEffect(() => {
        if (isInFront) setIsRunning(false);
    }, [isInFront]);

    function run(work: () => Promise<unknown>) {
        if (isRunning || performance.now() - lastStart.current < DOUBLE_TAP_MS) return;
        lastStart.current = performance.now();
        setIsRunning(true);
        work().finally(() => setIsRunning(false));
    }

    return { isRunning, run };
}
