import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useCameraSession } from './use-camera-session';

/** In points. A finger that strays further than a tap may has not yet begun a swipe. */
const TAP_SLOP = 10;
const SWIPE_START = 16;
const SIDEWAYS_LIMIT = 32;
const POINTS_PER_EV = 80;

/**
 * Tap, pinch and vertical swipe; the first to be recognised shuts out the others. They run on the
 * JavaScript thread, where the camera takes its calls.
 */
export function useViewfinderGestures() {
    const session = useCameraSession();
    return useMemo(() => {
        const { getState } = session.store;
        const touch = { hadSecondFinger: false };

        const pinch = Gesture.Pinch()
            .runOnJS(true)
            .onChange(({ scaleChange }) => session.setZoom(getState().zoom * scaleChange));

        const swipe = Gesture.Pan()
            .runOnJS(true)
            .maxPointers(1)
            .activeOffsetY([-SWIPE_START, SWIPE_START])
            .failOffsetX([-SIDEWAYS_LIMIT, SIDEWAYS_LIMIT])
            .onChange(({ changeY }) =>
                session.setExposure(getState().exposure - changeY / POINTS_PER_EV)
            );

        const tap = Gesture.Tap()
            .runOnJS(true)
            .maxDistance(TAP_SLOP)
            .onTouchesDown(({ numberOfTouches }) => {
                touch.hadSecondFinger = numberOfTouches > 1;
            })
            .onEnd(({ x, y }, isTap) => {
                if (isTap && !touch.hadSecondFinger) session.focusAt({ x, y });
            });

        return Gesture.Race(pinch, swipe, tap);
    }, [session]);
}
