import { findDay, type GridLayout, type GridPoint, photoNear } from './grid-layout';

/**
 * The position that a finger has reached at `point`, coming from the photo at `from`. On a heading
 * it has crossed the rows behind it, and none of those ahead.
 */
export function positionReached(layout: GridLayout, from: number, point: GridPoint): number {
    const { top, firstPosition } = findDay(layout, 'top', point.y);
    const isOnHeadingAhead = from < firstPosition && point.y < top + layout.headingHeight;
    return photoNear(layout, isOnHeadingAhead ? { x: point.x, y: top - 1 } : point).position;
}

/** The photos at two positions and all between them, in reading order. */
export function photosBetween(layout: GridLayout, from: number, to: number): string[] {
    const last = Math.max(from, to);
    const runs: string[][] = [];
    for (let next = Math.min(from, to); next <= last;) {
        const { section, firstPosition } = findDay(layout, 'firstPosition', next);
        const run = section.photoIds.slice(next - firstPosition, last - firstPosition + 1);
        // The grid lost photos during the drag.
        if (run.length === 0) break;
        runs.push(run);
        next += run.length;
    }
    return runs.flat();
}
