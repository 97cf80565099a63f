import fc from 'fast-check';
import { createSelection } from '../stores/selection';
import { startDrag } from '../utils/drag-selection';
import { anyGrid, gridOf, stackCells } from './grids';

const VISIBLE_HEIGHT = 500;
const FRAME_MS = 16;

function show(layout, scrolled = 0) {
    const selection = createSelection();
    const view = {
        layout,
        scrolled,
        visibleHeight: VISIBLE_HEIGHT,
        toGrid: ({ x, y }) => ({ x, y: y + view.scrolled }),
        scrollBy(distance) {
            view.scrolled += distance;
        },
    };
    return {
        view,
        cells: stackCells(layout),
        mark: selection.getState().mark,
        selected: () => selection.getState().photoIds,
        drag(start, ...through) {
            const drag = startDrag(start, { current: view }, selection, 'toggle');
            for (const point of through) drag.moveTo(point);
            return drag;
        },
    };
}

const photos = (first, last) =>
    new Set(Array.from({ length: last - first + 1 }, (_, index) => `p${first + index}`));

function holdStill(drag, frames) {
    for (let frame = 0; frame < frames; frame++) drag.advance(FRAME_MS);
}

test('a drag along one row and back along the next selects both', () => {
    const { cells, drag, selected } = show(gridOf([10]));
    drag(...[0, 1, 2, 5, 4, 3].map((position) => cells[position]));
    expect(selected()).toEqual(photos(0, 5));
});

test('a drag from a selected photo deselects', () => {
    const { cells, drag, mark, selected } = show(gridOf([10]));
    mark([...photos(0, 7)], true);
    drag(cells[4], cells[9]);
    expect(selected()).toEqual(photos(0, 3));
});

test('a drag that stops on a heading takes nothing from the day beyond it', () => {
    const heading = { x: 250, y: 260 };
    const downwards = show(gridOf([6, 6]));
    downwards.drag(downwards.cells[0], heading);
    expect(downwards.selected()).toEqual(photos(0, 5));

    const upwards = show(gridOf([6, 6]));
    upwards.drag(upwards.cells[11], { ...heading, x: 50 });
    expect(upwards.selected()).toEqual(photos(6, 11));
});

test('no drag starts on a heading or on an empty place', () => {
    const { drag, selected } = show(gridOf([4]));
    expect(drag({ x: 50, y: 20 })).toBeUndefined();
    expect(drag({ x: 250, y: 190 })).toBeUndefined();
    expect(selected().size).toBe(0);
});

test('a drag survives the grid losing photos under it', () => {
    const { cells, drag, view, selected } = show(gridOf([9]));
    const moving = drag(cells[8]);
    view.layout = gridOf([3]);
    moving.moveTo(cells[1]);
    expect(selected()).toEqual(new Set(['p1', 'p2', 'p8']));
});

test("however it jumps, a drag gives its first photo's new state to its whole span and no more", () => {
    const picks = fc.array(fc.nat(), { minLength: 1 });
    fc.assert(
        fc.property(anyGrid, picks, picks, (grid, earlier, stops) => {
            const { cells, drag, mark, selected } = show(grid);
            const before = earlier.map((pick) => `p${pick % cells.length}`);
            const path = stops.map((pick) => pick % cells.length);
            mark(before, true);
            drag(...path.map((position) => cells[position]));

            const span = photos(Math.min(...path), Math.max(...path));
            const expected = before.includes(`p${path[0]}`)
                ? before.filter((photoId) => !span.has(photoId))
                : [...before, ...span];
            expect(selected()).toEqual(new Set(expected));
        })
    );
});

test.each([
    ['bottom', VISIBLE_HEIGHT, 1],
    ['top', 0, -1],
])('a finger resting at the %s edge scrolls, and selects all that passes', (_, y, direction) => {
    const { drag, view, selected } = show(gridOf([3000]), 50_000);
    const resting = drag({ x: 50, y: 250 }, { x: 50, y });
    holdStill(resting, 600);
    resting.moveTo({ x: 50, y });

    expect((view.scrolled - 50_000) * direction).toBeGreaterThan(10_000);
    const ends = [50_250, view.scrolled + y].map((at) => Math.floor((at - 40) / 100) * 3);
    expect(selected()).toEqual(photos(Math.min(...ends), Math.max(...ends)));
});

test.each([10, 250, VISIBLE_HEIGHT - 10])('a level drag at %i points does not scroll', (y) => {
    const { drag, view, selected } = show(gridOf([300]), 1000);
    holdStill(drag({ x: 50, y }, { x: 250, y: y + 5 }), 60);
    expect(view.scrolled).toBe(1000);
    expect(selected().size).toBe(3);
});
