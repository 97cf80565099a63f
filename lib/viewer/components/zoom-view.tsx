import { type ReactNode, useEffect, useRef } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
    type CommonZoomState,
    ResumableZoom,
    type ResumableZoomRefType,
} from 'react-native-zoom-toolkit';

interface Props {
    /** It zooms out whenever this changes. */
    resetKey: string;
    /** 1 when not zoomed in. */
    zoom: number;
    /**
     * Called when zooming in begins, when it is undone, and whenever a gesture comes to rest. It
     * must stay the same function, since the library keeps the first worklet that it is given.
     */
    onZoom(zoom: number): void;
    /** Without it taps, double ones too, are left to the content. */
    onTap?(): void;
    children: ReactNode;
}

const MAX_ZOOM = 4;
/** A pinch that ends below this has not zoomed in. */
const LEAST_ZOOM = 1.02;

export function ZoomView({ resetKey, zoom, onZoom, onTap, children }: Props) {
    const view = useRef<ResumableZoomRefType>(null);
    const wasZoomedIn = useSharedValue(false);

    useEffect(() => view.current?.reset(false), [resetKey]);

    function reportCrossing({ scale }: CommonZoomState<number>) {
        'worklet';
        const isZoomedIn = scale >= LEAST_ZOOM;
        if (isZoomedIn === wasZoomedIn.get()) return;
        wasZoomedIn.set(isZoomedIn);
        scheduleOnRN(onZoom, isZoomedIn ? scale : 1);
    }

    function reportRest() {
        const scale = view.current?.getState().scale ?? 1;
        onZoom(scale >= LEAST_ZOOM ? scale : 1);
    }

    return (
        <ResumableZoom
            ref={view}
            extendGestures
            maxScale={MAX_ZOOM}
            // A pan that is on would take every swipe from the pager.
            panEnabled={zoom > 1}
            tapsEnabled={onTap !== undefined}
            // The library's long press cannot be turned off, and would cancel a swipe or a press
            // that starts with a resting finger.
            longPressDuration={60_000}
            onTap={onTap}
            onUpdate={reportCrossing}
            onGestureEnd={reportRest}
        >
            {children}
        </ResumableZoom>
    );
}
