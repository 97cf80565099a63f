import { useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { DensityStep } from '../utils/density';
import type { ViewPoint } from '../utils/drag-selection';

/** The factor by which the fingers must part or close to take a step. */
const STEP_SCALE = 1.15;
const SETTLE = { duration: 200 };

/** The grid gives a little under the fingers, and takes one step when they lift. */
export function useDensityPinch(onStep: (step: DensityStep, focus: ViewPoint) => void) {
    const [isPinching, setIsPinching] = useState(false);
    const scale = useSharedValue(1);
    const focus = useSharedValue({ x: 0, y: 0 });

    const gesture = useMemo(
        () =>
            Gesture.Pinch()
                // Known before the pinch starts, or the list would take two fingers for a scroll.
                .onTouchesDown(({ numberOfTouches }) => {
                    if (numberOfTouches > 1) scheduleOnRN(setIsPinching, true);
                })
                .onStart(({ focalX, focalY }) => {
                    focus.set({ x: focalX, y: focalY });
                })
                .onUpdate((pinch) => {
                    scale.set(clamp(pinch.scale ** 0.3, 0.88, 1.25));
                })
                .onEnd((pinch, wasLifted) => {
                    if (wasLifted && Math.max(pinch.scale, 1 / pinch.scale) >= STEP_SCALE) {
                        scheduleOnRN(onStep, pinch.scale > 1 ? 'larger' : 'smaller', focus.get());
                    }
                })
                .onFinalize(() => {
                    scale.set(withTiming(1, SETTLE, () => scheduleOnRN(setIsPinching, false)));
                }),
        [focus, onStep, scale]
    );

    const style = useAnimatedStyle(() => ({
        transformOrigin: [focus.get().x, focus.get().y, 0],
        transform: [{ scale: scale.get() }],
    }));

    return { gesture, style, isPinching };
}
