import { clamp } from '../clamp';

test.each([
    [-5, 1],
    [2, 2],
    [9, 3],
])('clamp(%d, 1, 3) returns %d', (value, expected) => {
    expect(clamp(value, 1, 3)).toBe(expected);
});

test('clamp returns min when min exceeds max', () => {
    expect(clamp(2, 3, 1)).toBe(3);
});
