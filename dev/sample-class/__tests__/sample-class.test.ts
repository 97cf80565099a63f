import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import fc from 'fast-check';
import sharp from 'sharp';
import { createCentroidTable } from '@/lib/suggestions/utils/centroid-table';
import {
    type Centroid,
    MIN_REFERENCES,
    MIN_SIMILARITY,
    matchFace,
} from '@/lib/suggestions/utils/suggestion-rule';
import { drawPhoto, findDrawnName, type Shot } from '../draw-photo';
import { SAMPLE_NAMES } from '../looks';
import { nth } from '../svg';

interface FoundFace {
    /** The name of the child drawn at the face's box. */
    childId: string;
    embedding: Float32Array;
    matchable: boolean;
}

/** A browser rasterises and resizes differently from sharp, which moves each score a little. */
const SIMILARITY_HEADROOM = 0.03;

const PORTRAITS: Shot[] = Array.from(
    { length: SAMPLE_NAMES.length * MIN_REFERENCES },
    (_, take) => ({
        children: [nth(SAMPLE_NAMES, take)],
        take,
    })
);

const GROUPS: Shot[] = [2, 3, 4, 5, 6, 6, 5, 4, 3, 2].map((groupSize, shotIndex) => ({
    children: Array.from({ length: groupSize }, (_, childIndex) =>
        nth(SAMPLE_NAMES, shotIndex * 5 + childIndex * 3)
    ),
    take: PORTRAITS.length + shotIndex,
    landscape: shotIndex % 3 === 1,
}));

/** Runs the real models in a child process. */
async function analyzeShots(shots: Shot[]): Promise<FoundFace[]> {
    const directory = mkdtempSync(path.join(tmpdir(), 'cubbyroll-class-'));
    const drawingsByFile = new Map(
        shots.map((shot) => [path.join(directory, `${shot.take}.jpg`), drawPhoto(shot)])
    );
    try {
        for (const [file, { svg }] of drawingsByFile) await sharp(Buffer.from(svg)).toFile(file);
        const args = [require.resolve('tsx/cli'), 'scripts/analyze-faces.ts', directory];
        const output = execFileSync(process.execPath, args, { encoding: 'utf8' });
        const results = output
            .trim()
            .split('\n')
            .map((line) => JSON.parse(line));
        return results.flatMap(({ file, faces }) =>
            faces.map(({ box, embedding, matchable }) => ({
                childId: findDrawnName(drawingsByFile.get(file), box),
                embedding: Float32Array.from(embedding),
                matchable,
            }))
        );
    } finally {
        rmSync(directory, { recursive: true });
    }
}

const computeSimilarity = (a: Float32Array, b: Float32Array) =>
    a.reduce((sum, value, index) => sum + value * b[index], 0);

describe('the real models', () => {
    let portraitFaces: FoundFace[];
    let groupFaces: FoundFace[];
    let centroids: readonly Centroid[];
    let comparisons: { faceName: string; centroidName: string; similarity: number }[];

    beforeAll(async () => {
        portraitFaces = await analyzeShots(PORTRAITS);
        groupFaces = await analyzeShots(GROUPS);
        const table = createCentroidTable();
        table.setDay('2025-01-01', portraitFaces);
        centroids = table.centroids();
        comparisons = groupFaces.flatMap((face) =>
            centroids.map((centroid) => ({
                faceName: face.childId,
                centroidName: centroid.childId,
                similarity: computeSimilarity(face.embedding, centroid.direction),
            }))
        );
    });

    test('find every drawn face and nothing else', () => {
        const foundNames = [...portraitFaces, ...groupFaces].map(({ childId }) => childId);
        const expectedNames = [...PORTRAITS, ...GROUPS].flatMap(({ children }) => children);
        expect(foundNames.sort()).toEqual(expectedNames.sort());
    });

    test('rate every drawn face as matchable', () => {
        const unmatchable = [...portraitFaces, ...groupFaces].filter((face) => !face.matchable);
        expect(unmatchable.map(({ childId }) => childId)).toEqual([]);
    });

    test('match every face in a group to its own child', () => {
        const matchedNames = groupFaces.map(
            (face) => matchFace(face.embedding, centroids)?.childId
        );
        expect(matchedNames).toEqual(groupFaces.map(({ childId }) => childId));
    });

    test('score a face well above the threshold for its own child', () => {
        const tooLow = comparisons
            .filter(({ faceName, centroidName }) => faceName === centroidName)
            .filter(({ similarity }) => similarity < MIN_SIMILARITY + SIMILARITY_HEADROOM);
        expect(tooLow).toEqual([]);
    });

    test('score a face well below the threshold for every other child', () => {
        const tooHigh = comparisons
            .filter(({ faceName, centroidName }) => faceName !== centroidName)
            .filter(({ similarity }) => similarity > MIN_SIMILARITY - SIMILARITY_HEADROOM);
        expect(tooHigh).toEqual([]);
    });
});

describe('any shot', () => {
    const shotArbitrary = fc.record({
        children: fc.shuffledSubarray(SAMPLE_NAMES, { minLength: 1 }),
        take: fc.nat(10_000),
        landscape: fc.boolean(),
    });

    test('has no undefined value in its markup', () => {
        fc.assert(
            fc.property(shotArbitrary, (shot) => {
                expect(drawPhoto(shot).svg).not.toMatch(/NaN|undefined/);
            })
        );
    });

    test('has every face inside the image', () => {
        fc.assert(
            fc.property(shotArbitrary, (shot) => {
                for (const { box } of drawPhoto(shot).faces) {
                    expect(Math.min(box.x, box.y)).toBeGreaterThan(0);
                    expect(Math.max(box.x + box.w, box.y + box.h)).toBeLessThan(1);
                }
            })
        );
    });

    test('has no face over the centre of another', () => {
        fc.assert(
            fc.property(shotArbitrary, (shot) => {
                const drawing = drawPhoto(shot);
                const names = drawing.faces.map(({ box }) => findDrawnName(drawing, box));
                expect(names).toEqual(shot.children);
            })
        );
    });
});
