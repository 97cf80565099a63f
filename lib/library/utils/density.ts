import { GRID_COLUMNS, type Settings } from '@/stores/settings';
import {
    type GridLayout,
    type GridPoint,
    photoNear,
    rowAt,
    rowOfPosition,
    topOfRow,
} from './grid-layout';

export type Columns = Settings['gridColumns'];

/** What becomes of the photos. */
export type DensityStep = 'larger' | 'smaller';

/** Undefined past either end. */
export function stepColumns(columns: Columns, step: DensityStep): Columns | undefined {
    return GRID_COLUMNS[GRID_COLUMNS.indexOf(columns) + (step === 'smaller' ? 1 : -1)];
}

/**
 * The row of `after` to show first, so that the photo at `focus` in `before` is again about
 * `viewY` points below the top of the view.
 */
export function firstRowKeepingPlace(
    before: GridLayout,
    after: GridLayout,
    focus: GridPoint,
    viewY: number
): number {
    const photoTop = topOfRow(after, rowOfPosition(after, photoNear(before, focus).position));
    return rowAt(after, photoTop + after.rowHeight - 1 - viewY);
}
