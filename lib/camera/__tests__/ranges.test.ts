import fc from 'fast-check';
import { layOutCamera, TOP_BAR_HEIGHT } from '../utils/camera-layout';
import { exposureLabel, zoomLabel } from '../utils/labels';
import { convertExposureToBias, exposureRangeOf, nextZoomStop } from '../utils/ranges';

const exposures = fc.double({ min: -2, max: 2, noNaN: true });
const biasRanges = fc.record({
    min: fc.integer({ min: -24, max: 0 }),
    max: fc.integer({ min: 0, max: 24 }),
    unit: fc.constantFrom('ev', 'steps'),
});

test.each([
    [-8, 8, 'ev', -2, 2],
    [-1, 1.5, 'ev', -1, 1.5],
    [-12, 12, 'steps', -2, 2],
    [0, 3, 'steps', 0, 2],
    [0, 0, 'steps', 0, 0],
])('a bias of %d to %d %s gives a slider from %d to %d', (min, max, unit, lowest, highest) => {
    expect(exposureRangeOf({ min, max, unit })).toEqual({ min: lowest, max: highest });
});

test.each([
    [0.7, 'ev', 0.7],
    [0.7, 'steps', 4],
    [-1, 'steps', -6],
    [2, 'steps', 12],
    [-2, 'steps', -12],
    [-0.01, 'steps', 0],
])('%d EV on a camera with 12 %s to each side is a bias of %d', (exposure, unit, bias) => {
    expect(convertExposureToBias(exposure, { min: -12, max: 12, unit })).toBe(bias);
});

test('a bias is one that the camera takes, and never falls as the slider rises', () => {
    fc.assert(
        fc.property(exposures, exposures, biasRanges, (one, other, range) => {
            const lower = convertExposureToBias(Math.min(one, other), range);
            const higher = convertExposureToBias(Math.max(one, other), range);
            expect(lower).toBeGreaterThanOrEqual(range.min);
            expect(higher).toBeGreaterThanOrEqual(lower);
            expect(higher).toBeLessThanOrEqual(range.max);
            expect(range.unit === 'ev' || Number.isInteger(lower)).toBe(true);
            expect(convertExposureToBias(0, range)).toBe(0);
        })
    );
});

test.each([
    [1, 2],
    [1.04, 2],
    [2, 1],
    [1.5, 1],
    [0.6, 1],
    [8, 1],
])('a tap on the zoom label at %d× leads to %d×', (zoom, next) => {
    expect(nextZoomStop(zoom)).toBe(next);
});

test('labels have one decimal, the phone’s decimal mark, and no signed zero', () => {
    expect([1, 0.6, 123.75].map((zoom) => zoomLabel(zoom, '.'))).toEqual([
        '1.0×',
        '0.6×',
        '123.8×',
    ]);
    expect([2, 0.66, -0.04, -2].map((ev) => exposureLabel(ev, ','))).toEqual([
        '+2,0',
        '+0,7',
        '0,0',
        '−2,0',
    ]);
});

test('on any phone the preview has the photo’s shape and leaves room for the shutter', () => {
    const screens = fc.record({
        width: fc.integer({ min: 280, max: 900 }),
        height: fc.integer({ min: 300, max: 1200 }),
    });
    fc.assert(
        fc.property(screens, (screen) => {
            const { preview, previewTop } = layOutCamera(screen);
            expect(preview.width / preview.height).toBeCloseTo(3 / 4);
            expect(preview.width).toBeLessThanOrEqual(screen.width);
            expect(screen.height - previewTop - preview.height).toBeGreaterThan(100);
            // The top bar is wholly above the preview, or wholly over it.
            expect(previewTop === 0 || previewTop >= TOP_BAR_HEIGHT).toBe(true);
        })
    );
});
