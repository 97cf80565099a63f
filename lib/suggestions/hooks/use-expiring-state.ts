import { useCallback, useEffect, useState } from 'react';

/** State that goes back to undefined this long after it was last set. */
export function useExpiringState<Value>(lifetimeMs: number) {
    const [held, setHeld] = useState<{ value: Value | undefined }>();
    useEffect(() => {
        if (!held) return;
        const timer = setTimeout(() => setHeld(undefined), lifetimeMs);
        return () => clearTimeout(timer);
    }, [held, lifetimeMs]);
    const setValue = useCallback((value: Value | undefined) => setHeld({ value }), []);
    return [held?.value, setValue] as const;
}
