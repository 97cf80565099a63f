import fc from 'fast-check';
import { changeTags } from '@/lib/catalog/rules/tagging';
import { boxesFor, changeBetween, tickBox, toggleBox } from '../utils/tag-boxes';

const CHILDREN = ['mia', 'leo', 'ava', 'sam'];
const stamp = { now: '2024-09-12T09:30:00Z', newId: () => 'new' };

const photoOf = (childIds) => ({
    photo: { id: 'photo' },
    tags: childIds.map((childId) => ({ id: `old-${childId}`, childId })),
    faces: [],
    suggestions: [],
});

test('a box is ticked when every photo has the child, and mixed when some do', () => {
    const boxes = boxesFor([photoOf(['mia', 'leo']), photoOf(['mia'])]);
    expect(Object.fromEntries(boxes)).toEqual({ mia: true, leo: 'mixed' });
});

test.each([
    ['mia', [false, true, false]],
    ['leo', [true, false, 'mixed']],
    ['ava', [true, false, true]],
])('three taps on %s give %j', (childId, expected) => {
    const saved = boxesFor([photoOf(['mia', 'leo']), photoOf(['mia'])]);
    let shown = saved;
    const seen = expected.map(() => {
        shown = toggleBox(saved, shown, childId);
        return shown.get(childId);
    });
    expect(seen).toEqual(expected);
});

test('a box that is put back is no change, and a new child is one', () => {
    const saved = boxesFor([photoOf(['mia'])]);
    const putBack = toggleBox(saved, toggleBox(saved, saved, 'leo'), 'leo');
    expect(changeBetween(saved, putBack)).toBeUndefined();
    expect(changeBetween(saved, tickBox(putBack, 'ava'))).toEqual({ add: ['ava'], remove: [] });
});

test('after any taps the photos match the boxes, and unchanged boxes keep their tags', () => {
    const selections = fc.array(fc.subarray(CHILDREN).map(photoOf), { minLength: 1 });
    fc.assert(
        fc.property(selections, fc.array(fc.constantFrom(...CHILDREN)), (before, taps) => {
            const saved = boxesFor(before);
            const shown = taps.reduce((boxes, id) => toggleBox(saved, boxes, id), saved);
            const change = changeBetween(saved, shown);
            const after = change ? before.map((entry) => changeTags(entry, change, stamp)) : before;
            for (const id of CHILDREN) {
                const boxIn = (boxes) => boxes.get(id) ?? false;
                const tagIdsIn = (entries) =>
                    entries.map(({ tags }) => tags.find((tag) => tag.childId === id)?.id);
                expect(boxIn(boxesFor(after))).toBe(boxIn(shown));
                if (boxIn(shown) === boxIn(saved))
                    expect(tagIdsIn(after)).toEqual(tagIdsIn(before));
            }
        })
    );
});
