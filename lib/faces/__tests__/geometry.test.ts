import fc from 'fast-check';
import {
    clampRegion,
    clampSquare,
    getArea,
    getEnclosingSquare,
    getIntersectionArea,
} from '../geometry';
import {
    applyTransform,
    createSquareTransform,
    fitTransform,
    getRotation,
    getScale,
    getTransformedBounds,
} from '../transform';

const createRange = (min, max) =>
    fc.integer({ min: min * 100, max: max * 100 }).map((n) => n / 100);
const side = fc.integer({ min: 1, max: 3000 });
const size = fc.record({ width: side, height: side });
const region = fc.record({
    x: createRange(-500, 3500),
    y: createRange(-500, 3500),
    width: createRange(1, 4000),
    height: createRange(1, 4000),
});

function expectIntegerRegionInside({ x, y, width, height }, bounds) {
    expect([x, y, width, height].every(Number.isInteger)).toBe(true);
    expect(Math.min(x, y, width - 1, height - 1)).toBeGreaterThanOrEqual(0);
    expect(x + width).toBeLessThanOrEqual(bounds.width);
    expect(y + height).toBeLessThanOrEqual(bounds.height);
}

describe('regions', () => {
    test('clampRegion preserves the intersection with the bounds', () => {
        fc.assert(
            fc.property(region, size, (requested, bounds) => {
                const clamped = clampRegion(requested, bounds);
                expectIntegerRegionInside(clamped, bounds);
                const expectedArea = getIntersectionArea(requested, { x: 0, y: 0, ...bounds });
                expect(getIntersectionArea(requested, clamped)).toBeCloseTo(expectedArea);
            })
        );
    });

    test('a crop is a square inside the photo, wherever the face is', () => {
        fc.assert(
            fc.property(region, size, (face, bounds) => {
                const crop = clampSquare(getEnclosingSquare(face, 1.6), bounds);
                expectIntegerRegionInside(crop, bounds);
                expect(crop.width).toBe(crop.height);
            })
        );
    });

    test('clampSquare translates a square at the edge without resizing it', () => {
        const square = { x: -20, y: 350, width: 100, height: 100 };
        expect(clampSquare(square, { width: 300, height: 400 })).toEqual({
            ...square,
            x: 0,
            y: 300,
        });
    });

    test('regions disjoint on both axes have no intersection', () => {
        const corner = { x: 0, y: 0, width: 10, height: 10 };
        expect(getIntersectionArea(corner, { ...corner, x: 20, y: 20 })).toBe(0);
    });

    test('a region shifted by half its width intersects half its area', () => {
        const corner = { x: 0, y: 0, width: 10, height: 10 };
        expect(getIntersectionArea(corner, { ...corner, x: 5 })).toBe(getArea(corner) / 2);
    });
});

describe('transforms', () => {
    const square = region.map((bounds) => getEnclosingSquare(bounds, 1));
    const angle = createRange(-3, 3);
    const CORNERS = [0, 48].flatMap((x) => [0, 48].map((y) => ({ x, y })));

    test('fitTransform recovers rotation, scale and translation', () => {
        fc.assert(
            fc.property(square, angle, (target, rotation) => {
                const transform = createSquareTransform(target, 48, rotation);
                const fit = fitTransform(
                    CORNERS.slice(1).map((from) => ({ from, to: applyTransform(transform, from) }))
                );
                expect(getRotation(fit)).toBeCloseTo(rotation);
                expect(getScale(fit) * 48).toBeCloseTo(target.width);
                expect(applyTransform(fit, { x: 24, y: 24 })).toEqual({
                    x: expect.closeTo(target.x + target.width / 2),
                    y: expect.closeTo(target.y + target.height / 2),
                });
            })
        );
    });

    test('fitTransform minimizes the squared error', () => {
        const point = fc.record({ x: createRange(0, 200), y: createRange(0, 200) });
        const points = fc.array(point, { minLength: 4, maxLength: 4 });
        fc.assert(
            fc.property(
                points,
                fc.constantFrom('a', 'b', 'dx', 'dy'),
                createRange(-1, 1),
                (targets, parameter, delta) => {
                    const pairs = CORNERS.map((from, index) => ({ from, to: targets[index] }));
                    const getSquaredError = (transform) =>
                        pairs.reduce((sum, { from, to }) => {
                            const { x, y } = applyTransform(transform, from);
                            return sum + (x - to.x) ** 2 + (y - to.y) ** 2;
                        }, 0);
                    const fit = fitTransform(pairs);
                    expect(getSquaredError(fit)).toBeLessThanOrEqual(
                        getSquaredError({ ...fit, [parameter]: fit[parameter] + delta })
                    );
                }
            )
        );
    });

    test('the bounds of a rotated square touch its outermost corners', () => {
        fc.assert(
            fc.property(square, angle, (target, rotation) => {
                const transform = createSquareTransform(target, 48, rotation);
                const corners = CORNERS.map((corner) => applyTransform(transform, corner));
                const bounds = getTransformedBounds(transform, 48);
                expect(bounds.x).toBeCloseTo(Math.min(...corners.map(({ x }) => x)));
                expect(bounds.y + bounds.height).toBeCloseTo(
                    Math.max(...corners.map(({ y }) => y))
                );
            })
        );
    });
});
