import type { PropsWithChildren } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useCameraState } from '../hooks/use-camera-session';

/** Turns with the phone: on a screen that never rotates, her sign that the photo will be wide. */
export function Upright({ children }: PropsWithChildren) {
    const degrees = useCameraState((state) => state.iconRotation);
    const turned = useAnimatedStyle(() => ({
        transform: [{ rotate: withTiming(`${degrees}deg`, { duration: 250 }) }],
    }));
    return <Animated.View style={turned}>{children}</Animated.View>;
}
