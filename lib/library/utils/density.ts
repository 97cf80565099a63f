import { GRID_COLUMNS, type Settings } from '@/stores/settings';

export type Columns = Settings['gridColumns'];

/** What becomes of the photos. */
export type DensityStep = 'larger' | 'smaller';

/** Undefined past either end. */
export function stepColumns(columns: Columns, step: DensityStep): Columns | undefined {
    return GRID_COLUMNS[GRID_COLUMNS.indexOf(columns) + (step === 'smaller' ? 1 : -1)];
}
