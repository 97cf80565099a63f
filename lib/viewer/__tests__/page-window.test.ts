import fc from 'fast-check';
import { openWindow, REACH, refreshWindow } from '../utils/page-window';

/** Photos '0' (the newest), '1', … under Untagged, in a catalog that counts its look-ups. */
function libraryOf(count, perDay = 7) {
    const dayOf = (id) =>
        new Date(Date.UTC(2024, 8, 12 - Math.floor(id / perDay))).toISOString().slice(0, 10);
    const ids = Array.from({ length: count }, (_, id) => String(id));
    const days = ids.map(dayOf);
    const lists = { all: new Set(ids), untagged: new Set(ids) };
    const catalog = {
        lookUps: 0,
        entry(id) {
            catalog.lookUps += 1;
            return lists.all.has(id) ? { photo: { id, takenAt: days[id] } } : undefined;
        },
        sections(filter) {
            const byDay = new Map();
            for (const id of lists[filter])
                byDay.set(days[id], [...(byDay.get(days[id]) ?? []), id]);
            return [...byDay].map(([day, photoIds]) => ({
                day,
                get photoIds() {
                    catalog.lookUps += photoIds.length;
                    return photoIds;
                },
            }));
        },
    };
    return {
        catalog,
        filter: 'untagged',
        untagged: lists.untagged,
        tag: (id) => lists.untagged.delete(id),
        remove: (id) => lists.all.delete(id) && lists.untagged.delete(id),
    };
}

const shownIn = ({ photoIds, index }) => photoIds[index];

function swipe(list, window, step) {
    const index = Math.max(0, Math.min(window.photoIds.length - 1, window.index + step));
    return refreshWindow(list, { ...window, index }, 8);
}

test('opening looks at no more photos among 10,000 than among 200', () => {
    const [small, large] = [libraryOf(200, 60), libraryOf(10_000, 60)];
    expect(openWindow(small, '100').photoIds).toHaveLength(2 * REACH + 1);
    expect(shownIn(openWindow(large, '6100'))).toBe('6100');
    expect(large.catalog.lookUps).toBe(small.catalog.lookUps);
});

test('tagging the photo on screen, or its neighbours, changes nothing', () => {
    const list = libraryOf(5);
    const window = openWindow(list, '2');
    for (const id of ['1', '2', '4']) list.tag(id);
    expect(refreshWindow(list, window, 8)).toBe(window);
});

test('a photo that has already left the list opens between its neighbours', () => {
    const list = libraryOf(5, 2);
    for (const id of ['2', '3']) list.tag(id);
    expect(openWindow(list, '2')).toMatchObject({ photoIds: ['0', '1', '2', '4'], index: 2 });
});

test('a delete moves to the older neighbour, then to the newer, then to nothing', () => {
    const list = libraryOf(3);
    let window = openWindow(list, '1');
    const seen = [1, 2, 3].map(() => {
        list.remove(shownIn(window));
        window = refreshWindow(list, window, 0);
        return shownIn(window);
    });
    expect(seen).toEqual(['2', '0', undefined]);
});

test('older days that load after opening can be reached', () => {
    const window = openWindow(libraryOf(1, 1), '0');
    expect(refreshWindow(libraryOf(3, 1), window, 0)).toMatchObject({
        photoIds: ['0', '1', '2'],
        index: 0,
    });
});

test('swiping on while tagging meets every photo of the list once, in order', () => {
    fc.assert(
        fc.property(
            fc.integer({ min: 1, max: 70 }),
            fc.array(fc.nat(119), { size: 'medium' }),
            fc.constantFrom(1, -1),
            (perDay, tagged, step) => {
                const list = libraryOf(120, perDay);
                for (const id of tagged) list.tag(String(id));
                const expected = step > 0 ? [...list.untagged] : [...list.untagged].reverse();
                let window = openWindow(list, expected[0]);
                const seen = expected.map(() => {
                    const shown = shownIn(window);
                    list.tag(shown);
                    window = swipe(list, window, step);
                    return shown;
                });
                expect(seen).toEqual(expected);
            }
        ),
        { numRuns: 40 }
    );
});

test('pages stay bounded and in order, and never change within an edition', () => {
    const actions = fc.array(
        fc.oneof(fc.integer({ min: -25, max: 25 }), fc.constantFrom('tag', 'remove')),
        { maxLength: 40, size: 'max' }
    );
    fc.assert(
        fc.property(fc.nat(149), actions, (first, steps) => {
            const list = libraryOf(150);
            let window = openWindow(list, String(first));
            for (const step of steps) {
                const before = window;
                if (typeof step === 'string') list[step](shownIn(window));
                window = swipe(list, window, typeof step === 'string' ? 0 : step);
                const { photoIds, edition } = window;
                expect(photoIds.length).toBeLessThanOrEqual(2 * REACH + 1);
                expect(photoIds).toEqual([...new Set(photoIds)].sort((a, b) => a - b));
                expect(photoIds.every(list.catalog.entry)).toBe(true);
                expect(photoIds === before.photoIds).toBe(edition === before.edition);
                if (step === 'tag') expect(shownIn(window)).toBe(shownIn(before));
            }
        })
    );
});
