import { useState } from 'react';
import type { Handle } from '@/dev/handle';

/** Changes the grid's column count by one step. */
const PINCH_SCALE = 1.6;

export function PinchButtons({ phone }: { phone: Handle }) {
    const [isPinching, setIsPinching] = useState(false);

    async function playPinch(scale: number) {
        // Two pinches at once would share their pointer ids.
        if (isPinching) return;
        setIsPinching(true);
        await phone.simulatePinch(scale);
        setIsPinching(false);
    }

    return (
        <div className="panel-row">
            <button
                type="button"
                aria-disabled={isPinching}
                onClick={() => playPinch(1 / PINCH_SCALE)}
            >
                Pinch in
            </button>
            <button type="button" aria-disabled={isPinching} onClick={() => playPinch(PINCH_SCALE)}>
                Pinch out
            </button>
            <p>or hold Ctrl and scroll</p>
        </div>
    );
}
