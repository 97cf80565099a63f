import fc from 'fast-check';
import { ALIGNED_SIDE } from '../steps/align';
import { isMatchable, measureQuality } from '../steps/quality';

/** At `scale` 1 the aligned face spans about 112 pixels, with the eyes 36 apart. */
function createLandmarks({ scale = 1, noseOffset = 0 } = {}) {
    const scalePoint = (x, y) => ({ x: x * scale, y: y * scale });
    return {
        leftEye: scalePoint(38, 52),
        rightEye: scalePoint(74, 52),
        nose: scalePoint(56 + noseOffset, 72),
        mouthLeft: scalePoint(42, 92),
        mouthRight: scalePoint(70, 92),
    };
}

/** Vertical sinusoidal stripes with a `period` in pixels. */
function createStripes(period) {
    return new Float32Array(ALIGNED_SIDE ** 2 * 3).map((_, index) => {
        const column = Math.floor(index / 3) % ALIGNED_SIDE;
        return Math.sin((2 * Math.PI * column) / period);
    });
}

const SHARP_IMAGE = createStripes(12);

test('a large, sharp, frontal face is matchable', () => {
    expect(isMatchable(measureQuality(createLandmarks(), SHARP_IMAGE))).toBe(true);
});

test.each([
    ['small', createLandmarks({ scale: 0.2 }), SHARP_IMAGE],
    ['profile', createLandmarks({ noseOffset: 45 }), SHARP_IMAGE],
    ['blurred', createLandmarks(), createStripes(80)],
    ['uniform', createLandmarks(), new Float32Array(SHARP_IMAGE.length)],
])('a %s face is not matchable', (_, landmarks, image) => {
    expect(isMatchable(measureQuality(landmarks, image))).toBe(false);
});

test('sharpness is invariant to brightness and contrast', () => {
    const expected = measureQuality(createLandmarks(), SHARP_IMAGE).sharpness;
    const fraction = fc.double({ min: 0.05, max: 0.5, noNaN: true });
    fc.assert(
        fc.property(fraction, fraction, (gain, bias) => {
            const image = SHARP_IMAGE.map((value) => value * gain - bias);
            expect(measureQuality(createLandmarks(), image).sharpness).toBeCloseTo(expected, 3);
        })
    );
});
