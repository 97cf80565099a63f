import type { SelectionStore } from '../stores/selection';
import { photosBetween, positionReached } from './drag-range';
import { edgeScrollSpeed } from './edge-scroll';
import { type GridLayout, type GridPoint, photoNear } from './grid-layout';

/** Points from the top left of the view that the grid scrolls in. */
export interface ViewPoint {
    x: number;
    y: number;
}

/** The grid as it stands on the screen. */
export interface GridView {
    layout: GridLayout;
    /** Points, without the part that the toolbar covers. */
    visibleHeight: number;
    toGrid(point: ViewPoint): GridPoint;
    scrollBy(distance: number): void;
    /** Scrolls until the top of row `rowIndex` is `viewY` points below the top of the view. */
    scrollToRow(rowIndex: number, viewY: number): void;
}

export interface Drag {
    moveTo(point: ViewPoint): void;
    /** Called each frame: scrolls at an edge, and marks what has come under the finger. */
    advance(elapsedMs: number): void;
}

/** A stalled frame must not scroll, and so select, more than she can follow. */
const MAX_FRAME_MS = 100;

/**
 * Toggles the photo at `start`, and gives its new state to each photo that the finger goes on to
 * cross and to those between them. Undefined if there is no photo at `start`.
 */
export function startDrag(
    start: ViewPoint,
    view: { readonly current: GridView | null },
    selection: SelectionStore,
    firstPhoto: 'toggle' | 'select'
): Drag | undefined {
    if (!view.current) return undefined;
    const { layout } = view.current;
    const { position, isHit } = photoNear(layout, view.current.toGrid(start));
    const [photoId] = photosBetween(layout, position, position);
    if (!isHit || photoId === undefined) return undefined;

    const { mark, photoIds } = selection.getState();
    const selects = firstPhoto === 'select' || !photoIds.has(photoId);
    mark([photoId], selects);

    let finger = start;
    let from = position;

    function moveTo(point: ViewPoint) {
        finger = point;
        if (!view.current) return;
        const to = positionReached(view.current.layout, from, view.current.toGrid(point));
        if (to !== from) mark(photosBetween(view.current.layout, from, to), selects);
        from = to;
    }

    function advance(elapsedMs: number) {
        if (!view.current) return;
        moveTo(finger);
        const speed = edgeScrollSpeed(start.y, finger.y, view.current.visibleHeight);
        if (speed !== 0) view.current.scrollBy((speed * Math.min(elapsedMs, MAX_FRAME_MS)) / 1000);
    }

    return { moveTo, advance };
}
