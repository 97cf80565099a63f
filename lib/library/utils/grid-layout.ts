import type { DaySection } from '@/lib/catalog/catalog';
import { clamp } from '@/utils/clamp';

/** Lengths are points. */
export interface GridMeasures {
    columns: number;
    width: number;
    headingHeight: number;
}

/** A day's heading, which is its first row, and its rows of photos. */
export interface DayBlock {
    section: DaySection;
    top: number;
    firstRow: number;
    rowCount: number;
    /** A photo's position is the number of photos before it in reading order. */
    firstPosition: number;
}

export interface GridLayout extends GridMeasures {
    days: readonly DayBlock[];
    rowHeight: number;
}

export interface GridRow {
    type: 'heading' | 'photos';
    section: DaySection;
    /** The index in `section.photoIds` of the row's first photo; 0 for a heading. */
    startIndex: number;
}

/** Points from the top left of the first heading. */
export interface GridPoint {
    x: number;
    y: number;
}

/** Visits each day once and no photo: the place of a row or a photo follows by arithmetic. */
export function layOutGrid(sections: readonly DaySection[], measures: GridMeasures): GridLayout {
    // Whole points, so that the gap between rows is equally thick everywhere.
    const rowHeight = Math.round(measures.width / measures.columns);
    let top = 0;
    let firstRow = 0;
    let firstPosition = 0;
    const days = sections.map((section) => {
        const photoRows = Math.ceil(section.photoIds.length / measures.columns);
        const day = { section, top, firstRow, rowCount: photoRows + 1, firstPosition };
        top += measures.headingHeight + photoRows * rowHeight;
        firstRow += day.rowCount;
        firstPosition += section.photoIds.length;
        return day;
    });
    return { ...measures, days, rowHeight };
}

/** Each row is a distinct object: FlashList renders a recycled view only if its item changes. */
export function listRows({ days, columns }: GridLayout): GridRow[] {
    const rows: GridRow[] = [];
    for (const { section } of days) {
        rows.push({ type: 'heading', section, startIndex: 0 });
        for (let startIndex = 0; startIndex < section.photoIds.length; startIndex += columns) {
            rows.push({ type: 'photos', section, startIndex });
        }
    }
    return rows;
}

/** The last day that starts at or before `value`, or else the first. The grid must not be empty. */
export function findDay(
    { days }: GridLayout,
    start: 'top' | 'firstRow' | 'firstPosition',
    value: number
): DayBlock {
    let low = 0;
    let high = days.length - 1;
    while (low < high) {
        const middle = Math.ceil((low + high) / 2);
        const day = days[middle];
        if (day && day[start] <= value) low = middle;
        else high = middle - 1;
    }
    const found = days[low];
    if (!found) throw new RangeError('An empty grid has no days');
    return found;
}

export function topOfRow(layout: GridLayout, row: number): number {
    const { top, firstRow } = findDay(layout, 'firstRow', row);
    if (row === firstRow) return top;
    return top + layout.headingHeight + (row - firstRow - 1) * layout.rowHeight;
}

export function rowOfPosition(layout: GridLayout, position: number): number {
    const { firstRow, firstPosition } = findDay(layout, 'firstPosition', position);
    return firstRow + 1 + Math.floor((position - firstPosition) / layout.columns);
}

/** The position of the closest photo of the day at this height, and whether the point is on it. */
export function photoNear(layout: GridLayout, { x, y }: GridPoint) {
    const { columns, width, headingHeight, rowHeight } = layout;
    const { section, top, rowCount, firstPosition } = findDay(layout, 'top', y);
    const column = clamp(Math.floor((x / width) * columns), 0, columns - 1);
    const photoRow = Math.floor((y - top - headingHeight) / rowHeight);
    const index = clamp(
        clamp(photoRow, 0, rowCount - 2) * columns + column,
        0,
        section.photoIds.length - 1
    );
    return { position: firstPosition + index, isHit: index === photoRow * columns + column };
}
