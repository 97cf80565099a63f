import { type RefObject, useCallback, useEffect, useMemo, useRef } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { type Drag, type GridView, startDrag } from '../utils/drag-selection';
import { useSelection, useSelectionStore } from './use-selection';

const LONG_PRESS_MS = 400;
/**
 * Points; any value above the platform's touch slop. A long-press pan fails above the slop, but by
 * default activates at exactly that distance, so a scroll could select photos.
 */
const LONG_PRESS_MIN_DISTANCE = 100;
/** Points that a finger moves before its direction decides between selecting and scrolling. */
const SLOP = 8;
/** A pointer that ends a drag can also click the cell where it began, within this time. */
const TRAILING_PRESS_MS = 500;

/** The long-press that may carry on into a drag, and selection mode's sideways drag. */
export function useDragGestures(view: RefObject<GridView | null>) {
    const selection = useSelectionStore();
    const isSelecting = useSelection(({ isActive }) => isActive);
    const touchDown = useRef({ x: 0, y: 0 });
    const drag = useRef<Drag>(undefined);
    const frame = useRef(0);
    const ignorePressesUntil = useRef(0);

    useEffect(() => () => cancelAnimationFrame(frame.current), []);

    const gestures = useMemo(() => {
        function advanceEachFrame(since: number) {
            frame.current = requestAnimationFrame(() => {
                const now = performance.now();
                drag.current?.advance(now - since);
                advanceEachFrame(now);
            });
        }

        const dragging = (pan: PanGesture, firstPhoto: 'toggle' | 'select') =>
            pan
                .runOnJS(true)
                .maxPointers(1)
                // Not onBegin, which iOS calls again on activation, after the finger has moved.
                .onTouchesDown(({ changedTouches: [touch] }) => {
                    if (touch) touchDown.current = { x: touch.x, y: touch.y };
                    ignorePressesUntil.current = 0;
                })
                .onStart(() => {
                    ignorePressesUntil.current = Number.POSITIVE_INFINITY;
                    drag.current = startDrag(touchDown.current, view, selection, firstPhoto);
                    advanceEachFrame(performance.now());
                })
                .onUpdate(({ x, y }) => drag.current?.moveTo({ x, y }))
                .onEnd(({ x, y }, wasLifted) => {
                    cancelAnimationFrame(frame.current);
                    if (wasLifted) drag.current?.moveTo({ x, y });
                    ignorePressesUntil.current = performance.now() + TRAILING_PRESS_MS;
                });

        return [
            dragging(Gesture.Pan(), 'select')
                .activateAfterLongPress(LONG_PRESS_MS)
                .minDistance(LONG_PRESS_MIN_DISTANCE),
            dragging(Gesture.Pan(), 'toggle')
                .enabled(isSelecting)
                .activeOffsetX([-SLOP, SLOP])
                .failOffsetY([-SLOP, SLOP]),
        ];
    }, [isSelecting, selection, view]);

    const isPartOfDrag = useCallback(() => performance.now() < ignorePressesUntil.current, []);
    return { gestures, isPartOfDrag };
}
