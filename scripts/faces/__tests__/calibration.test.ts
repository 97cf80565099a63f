import { calibrateFeatures } from '@/lib/faces/steps/calibrate';
import { FEATURE_LENGTH } from '@/lib/faces/steps/embed';
import { fitCalibration } from '../fit-calibration';

const SIGNAL_DIMENSIONS = 48;

/** Axis 0 holds `sharedValue`, and axis 1 varies strongly between photos of one person. */
function createPeople(firstSeed, sharedValue) {
    let seed = firstSeed;
    const getNoise = () => Math.sin((seed++) ** 2);
    return Array.from({ length: 20 }, () => {
        const identity = Array.from({ length: SIGNAL_DIMENSIONS }, getNoise);
        return Array.from({ length: 4 }, () => {
            const features = new Float32Array(FEATURE_LENGTH);
            const signal = identity.map((value) => value + 0.3 * getNoise());
            features.set([sharedValue, 6 * getNoise(), ...signal]);
            return features;
        });
    });
}

function getMeanCosine(pairs, embed = (features) => features) {
    const cosines = pairs.map((pair) => {
        const [a, b] = pair.map(embed);
        const dotProduct = a.reduce((sum, value, index) => sum + value * b[index], 0);
        return dotProduct / (Math.hypot(...a) * Math.hypot(...b));
    });
    return cosines.reduce((sum, cosine) => sum + cosine) / cosines.length;
}

const adults = createPeople(0, 0);
const calibration = fitCalibration(createPeople(10_000, 6), adults);
const embedFeatures = (features) => calibrateFeatures(features, calibration);
const testChildren = createPeople(20_000, 6);

test('removes the component that all children share', () => {
    const impostorPairs = testChildren.flatMap(([first], index) =>
        testChildren.slice(index + 1).map(([second]) => [first, second])
    );
    expect(getMeanCosine(impostorPairs, embedFeatures)).toBeCloseTo(calibration.baseSimilarity, 1);
});

test('attenuates within-person variation', () => {
    const genuinePairs = createPeople(30_000, 0).map((person) => person.slice(0, 2));
    const projectFeatures = (features) =>
        calibrateFeatures(features, { ...calibration, baseSimilarity: 0 });
    expect(getMeanCosine(genuinePairs, projectFeatures)).toBeGreaterThan(
        getMeanCosine(genuinePairs) + 0.1
    );
});

test('rejects a dataset with only one photo per person', () => {
    const children = testChildren.map((child) => child.slice(0, 1));
    expect(() => fitCalibration(children, adults)).toThrow('at least 2 photos');
});
