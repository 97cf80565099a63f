import fc from 'fast-check';
import { dayBefore } from '../utils/day-before';
import { stepColumns } from '../utils/density';
import { layOutGrid, listRows, photoNear, rowOfPosition, topOfRow } from '../utils/grid-layout';
import { anyGrid, gridOf, stackCells } from './grids';

test('each day has a heading and starts a new row', () => {
    const grid = gridOf([4, 3]);
    const rowTypes = listRows(grid).map(({ type }) => type);
    expect(rowTypes).toEqual(['heading', 'photos', 'photos', 'heading', 'photos']);
    expect([0, 1, 2, 3, 4].map((row) => topOfRow(grid, row))).toEqual([0, 40, 140, 240, 280]);
});

test.each([
    ['above the grid', { x: 150, y: -80 }, 1],
    ["beside a day's last photo", { x: 250, y: 190 }, 3],
    ['on a heading', { x: 150, y: 260 }, 5],
    ['below the grid', { x: 250, y: 900 }, 6],
])('a point %s hits no photo, but has a closest one', (_, point, position) => {
    expect(photoNear(gridOf([4, 3]), point)).toEqual({ position, isHit: false });
});

test('arithmetic puts every photo where stacking the rows would', () => {
    fc.assert(
        fc.property(anyGrid, (grid) => {
            const cells = stackCells(grid);
            const rows = cells.map(({ row }) => row);
            expect(cells.map((cell) => photoNear(grid, cell))).toEqual(
                cells.map((_, position) => ({ position, isHit: true }))
            );
            expect(cells.map((_, position) => rowOfPosition(grid, position))).toEqual(rows);
            expect(rows.map((row) => topOfRow(grid, row))).toEqual(cells.map(({ top }) => top));
        })
    );
});

test('laying out and hit-testing read no photo', () => {
    const sections = Array(200).fill({ day: '', photoIds: { length: 60 } });
    const grid = layOutGrid(sections, { columns: 3, width: 300, headingHeight: 40 });
    expect(photoNear(grid, { x: 299, y: 200 * 2040 - 1 })).toEqual({
        position: 11_999,
        isHit: true,
    });
});

test('columns step through 2, 3, 4, 5 and 7, and stop at both ends', () => {
    const all = [2, 3, 4, 5, 7];
    expect(all.map((columns) => stepColumns(columns, 'smaller'))).toEqual([3, 4, 5, 7, undefined]);
    expect(all.map((columns) => stepColumns(columns, 'larger'))).toEqual([undefined, 2, 3, 4, 5]);
});

test('listRows puts every photo in the row at its computed index, once', () => {
    fc.assert(
        fc.property(anyGrid, (grid) => {
            const actualCells = listRows(grid).flatMap(({ type, section, startIndex }, row) => {
                if (type === 'heading') return [];
                const photoIds = section.photoIds.slice(startIndex, startIndex + grid.columns);
                return photoIds.map((photoId) => ({ photoId, row }));
            });
            const expectedCells = stackCells(grid).map(({ photoId, row }) => ({ photoId, row }));
            expect(actualCells).toEqual(expectedCells);
        })
    );
});

test.each([
    ['2024-03-11', '2024-03-10'],
    ['2024-03-01', '2024-02-29'],
    ['2025-01-01', '2024-12-31'],
])('the day before %s is %s', (day, before) => {
    expect(dayBefore(day)).toBe(before);
});
