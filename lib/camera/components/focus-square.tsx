import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { palettes } from '@/theme/colors';
import type { Point } from '@/utils/geometry';
import { useCameraState } from '../hooks/use-camera-session';

const SIDE = 72;

export function FocusSquare() {
    const point = useCameraState((state) => state.focusPoint);
    return point && <ClosingSquare key={`${point.x},${point.y}`} {...point} />;
}

function ClosingSquare({ x, y }: Point) {
    const scale = useSharedValue(1.4);
    useEffect(() => scale.set(withTiming(1, { duration: 200 })), [scale]);
    const closing = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
    return (
        <Animated.View
            testID="focus-square"
            style={[styles.square, { left: x - SIDE / 2, top: y - SIDE / 2 }, closing]}
        />
    );
}

const styles = StyleSheet.create({
    square: {
        position: 'absolute',
        width: SIDE,
        height: SIDE,
        borderWidth: 2,
        borderRadius: 6,
        borderColor: palettes.dark.highlight,
        // Keeps the yellow visible against a bright wall.
        outlineWidth: 1,
        outlineStyle: 'solid',
        outlineColor: 'rgba(0, 0, 0, 0.4)',
        pointerEvents: 'none',
    },
});
