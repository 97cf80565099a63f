import { createSelection } from '../stores/selection';

function selecting(...photoIds) {
    const store = createSelection();
    store.getState().mark(photoIds, true);
    return store.getState;
}

test('a partly selected day is completed, and a complete one deselected', () => {
    const selection = selecting('a', 'other day');
    selection().toggle(['a', 'b']);
    expect(selection().photoIds).toEqual(new Set(['a', 'b', 'other day']));
    selection().toggle(['a', 'b']);
    expect(selection().photoIds).toEqual(new Set(['other day']));
});

test('deselecting the last photo stays in selection mode, whatever else leaves the grid', () => {
    const selection = selecting('a');
    selection().toggle(['a']);
    selection().forget(['b']);
    expect(selection()).toMatchObject({ isActive: true, photoIds: new Set() });
});

test('the mode ends when the last selected photo leaves the grid', () => {
    const selection = selecting('a', 'b');
    selection().forget(['a']);
    expect(selection()).toMatchObject({ isActive: true, photoIds: new Set(['b']) });
    selection().forget(['b']);
    expect(selection().isActive).toBe(false);
});
