import fc from 'fast-check';
import calibration from '../calibration.json';
import { calibrateFeatures, decodeProjection, PROJECTED_DIMENSIONS } from '../steps/calibrate';
import { FEATURE_LENGTH } from '../steps/embed';

const IDENTITY = new Int16Array(PROJECTED_DIMENSIONS * FEATURE_LENGTH).map((_, index) =>
    Number(index % (FEATURE_LENGTH + 1) === 0)
);

function embedAxis(axis, baseSimilarity) {
    const features = new Float32Array(FEATURE_LENGTH);
    features[axis] = 1;
    return calibrateFeatures(features, { projection: IDENTITY, baseSimilarity });
}

test('orthogonal features have a cosine similarity of baseSimilarity', () => {
    fc.assert(
        fc.property(fc.double({ min: 0, max: 1, noNaN: true }), (baseSimilarity) => {
            const first = embedAxis(0, baseSimilarity);
            const second = embedAxis(1, baseSimilarity);
            const cosine = first.reduce((sum, value, index) => sum + value * second[index], 0);
            expect(cosine).toBeCloseTo(baseSimilarity, 5);
        })
    );
});

test.each([0, Number.NaN])('rejects features that are all %d', (value) => {
    const features = new Float32Array(FEATURE_LENGTH).fill(value);
    expect(() =>
        calibrateFeatures(features, { projection: IDENTITY, baseSimilarity: 0.5 })
    ).toThrow('squared norm');
});

test('the committed projection has one row per projected dimension', () => {
    expect(decodeProjection(calibration.projection)).toHaveLength(IDENTITY.length);
});
