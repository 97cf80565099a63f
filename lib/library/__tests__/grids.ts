import fc from 'fast-check';
import { layOutGrid } from '../utils/grid-layout';

/** Days of these sizes, whose photos are named by their position: p0, p1, … */
export function gridOf(daySizes, { columns = 3, width = 300, headingHeight = 40 } = {}) {
    let next = 0;
    const sections = daySizes.map((length, index) => ({
        day: `day ${index}`,
        photoIds: Array.from({ length }, () => `p${next++}`),
    }));
    return layOutGrid(sections, { columns, width, headingHeight });
}

const anyColumns = fc.constantFrom(2, 3, 4, 5, 7);

export const anyGrid = fc
    .tuple(
        fc.array(fc.integer({ min: 1, max: 30 }), { minLength: 1, maxLength: 8 }),
        fc.record({
            columns: anyColumns,
            width: fc.integer({ min: 320, max: 440 }),
            headingHeight: fc.integer({ min: 44, max: 68 }),
        })
    )
    .map(([daySizes, measures]) => gridOf(daySizes, measures));

/** Every cell's row and centre, found the slow way: by stacking them one after another. */
export function stackCells({ days, columns, width, headingHeight, rowHeight }) {
    const cells = [];
    let bottom = 0;
    let row = -1;
    for (const { section } of days) {
        bottom += headingHeight;
        row += 1;
        for (const [index, photoId] of section.photoIds.entries()) {
            if (index % columns === 0) {
                bottom += rowHeight;
                row += 1;
            }
            const x = ((index % columns) + 0.5) * (width / columns);
            cells.push({ photoId, row, top: bottom - rowHeight, x, y: bottom - rowHeight / 2 });
        }
    }
    return cells;
}
