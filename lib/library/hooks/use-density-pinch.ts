import { useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { DensityStep } from '../utils/density';
import type { ViewPoint } from '../utils/drag-selection';

/** A pinch steps when its scale, or the reciprocal, reaches this value. */
const STEP_SCALE = 1.15;

/** Calls `onStep` at most once per pinch, without waiting for the gesture to end. */
export function useDensityPinch(onStep: (step: DensityStep, focus: ViewPoint) => void) {
    const [isPinching, setIsPinching] = useState(false);
    const hasStepped = useSharedValue(false);
    const focus = useSharedValue({ x: 0, y: 0 });

    const gesture = useMemo(
        () =>
            Gesture.Pinch()
                .onTouchesDown(({ allTouches: [first, second] }) => {
                    if (!first || !second) return;
                    focus.set({ x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 });
                    // Set before activation, or the list would handle two fingers as a scroll.
                    scheduleOnRN(setIsPinching, true);
                })
                .onStart(() => hasStepped.set(false))
                .onUpdate(({ scale }) => {
                    if (hasStepped.get() || Math.max(scale, 1 / scale) < STEP_SCALE) return;
                    hasStepped.set(true);
                    scheduleOnRN(onStep, scale > 1 ? 'larger' : 'smaller', focus.get());
                })
                .onFinalize(() => scheduleOnRN(setIsPinching, false))
                // iOS does not call onFinalize for a pinch that never activated.
                .onTouchesCancelled(() => scheduleOnRN(setIsPinching, false))
                .onTouchesUp(({ numberOfTouches }) => {
                    if (numberOfTouches === 0) scheduleOnRN(setIsPinching, false);
                }),
        [hasStepped, onStep]
    );

    return { gesture, isPinching };
}
