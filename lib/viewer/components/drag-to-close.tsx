import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

interface Props {
    enabled: boolean;
    onClose(): void;
}

/** Points. The axis that exceeds this first decides between this gesture and the pager's. */
const TOUCH_SLOP = 12;
/** Points of downward translation at release above which `onClose` is called. */
const CLOSE_THRESHOLD = 120;

/** Fills its parent, and translates `children` with a one-finger downward drag. */
export function DragToClose({ enabled, onClose, children }: PropsWithChildren<Props>) {
    const offsetY = useSharedValue(0);
    const translation = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

    const pan = Gesture.Pan()
        .enabled(enabled)
        .maxPointers(1)
        .activeOffsetY(TOUCH_SLOP)
        .failOffsetX([-TOUCH_SLOP, TOUCH_SLOP])
        .onUpdate(({ translationY }) => {
            'worklet';
            offsetY.set(Math.max(0, translationY));
        })
        .onEnd(({ translationY }, isComplete) => {
            'worklet';
            if (isComplete && translationY > CLOSE_THRESHOLD) scheduleOnRN(onClose);
            else offsetY.set(withTiming(0));
        });

    return (
        <GestureDetector gesture={pan}>
            <Animated.View style={[StyleSheet.absoluteFill, translation]}>{children}</Animated.View>
        </GestureDetector>
    );
}
