import {
    getArea,
    getEnclosingSquare,
    getIntersectionArea,
    getLongSide,
    type Region,
} from '../geometry';
import type { Bitmap } from '../images/bitmap';
import { CHANNELS, type YieldControl } from '../images/model-input';
import { type Patch, readPatch, samplePatch } from '../images/patch';
import { consumePrefetched } from '../images/prefetch';
import { type Model, runModel } from '../model-runner';
import { applyTransform, createSquareTransform, getRotation } from '../transform';
import { fitAlignment, type Landmarks } from './align';
import type { Candidate } from './detect';

const INPUT_SIDE = 48;
/** The detector's box leaves out the forehead, which this model expects. */
const FIRST_PASS_FACTOR = 1.25;
/** Patch side over box side: a margin for the box regression of each pass. */
const PATCH_FACTOR = 2;
/** Minimum of detector probability plus confirmer probability. */
const MIN_PROBABILITY_SUM = 1.05;
/** Intersection over the smaller box's area. */
const MAX_OVERLAP = 0.6;

export interface LocatedFace {
    box: Region;
    landmarks: Landmarks;
}

/**
 * Filters `candidates` with three confirmer passes: the first regresses the box, the second
 * classifies it, and the third locates the landmarks with the head's roll removed.
 */
export async function confirmFaces(
    confirmer: Model,
    photo: Bitmap,
    candidates: readonly Candidate[],
    yieldControl: YieldControl
): Promise<LocatedFace[]> {
    const faces: LocatedFace[] = [];
    const isNew = (box: Region) => !faces.some((face) => isSameFace(face.box, box));

    function readCandidatePatch({ box }: Candidate) {
        const factor = INPUT_SIDE / getLongSide(box);
        return readPatch(photo, getEnclosingSquare(box, PATCH_FACTOR), factor);
    }

    await consumePrefetched(candidates, readCandidatePatch, async ({ box, probability }, patch) => {
        if (!isNew(box)) return;
        const runPass = (square: Region, angle = 0) =>
            runConfirmer(confirmer, patch, square, angle, yieldControl);
        const first = await runPass(getEnclosingSquare(box, FIRST_PASS_FACTOR));
        const second = await runPass(getEnclosingSquare(first.box, 1));
        if (probability + second.probability < MIN_PROBABILITY_SUM || !isNew(second.box)) return;
        const roll = getRotation(fitAlignment(second.landmarks));
        const third = await runPass(getEnclosingSquare(second.box, 1), roll);
        faces.push({ box: second.box, landmarks: third.landmarks });
    });
    return faces;
}

function isSameFace(a: Region, b: Region): boolean {
    return getIntersectionArea(a, b) > MAX_OVERLAP * Math.min(getArea(a), getArea(b));
}

/** The returned `box` is valid only when `angle` is 0. */
async function runConfirmer(
    confirmer: Model,
    patch: Patch,
    square: Region,
    angle: number,
    yieldControl: YieldControl
): Promise<LocatedFace & Candidate> {
    const toPhoto = createSquareTransform(square, INPUT_SIDE, angle);
    const input = await samplePatch(patch, toPhoto, INPUT_SIDE, yieldControl);
    const { probabilities, offsets, points } = await runModel(confirmer, transposeInput(input), {
        probabilities: 2,
        offsets: 4,
        points: 10,
    });
    const side = square.width;
    const [left = 0, top = 0, right = 0, bottom = 0] = offsets;
    // Five x, then five y, as fractions of the square.
    const getPoint = (index: number) =>
        applyTransform(toPhoto, {
            x: (points[index] ?? 0) * INPUT_SIDE,
            y: (points[index + 5] ?? 0) * INPUT_SIDE,
        });
    return {
        probability: probabilities[1] ?? 0,
        box: {
            x: square.x + left * side,
            y: square.y + top * side,
            width: (1 + right - left) * side,
            height: (1 + bottom - top) * side,
        },
        landmarks: {
            leftEye: getPoint(0),
            rightEye: getPoint(1),
            nose: getPoint(2),
            mouthLeft: getPoint(3),
            mouthRight: getPoint(4),
        },
    };
}

/** The confirmer takes its input in column-major order. */
function transposeInput(rows: Float32Array) {
    const columns = new Float32Array(rows.length);
    let sourceIndex = 0;
    for (let y = 0; y < INPUT_SIDE; y++) {
        for (let x = 0; x < INPUT_SIDE; x++) {
            const targetIndex = (x * INPUT_SIDE + y) * CHANNELS;
            columns[targetIndex] = rows[sourceIndex++] ?? 0;
            columns[targetIndex + 1] = rows[sourceIndex++] ?? 0;
            columns[targetIndex + 2] = rows[sourceIndex++] ?? 0;
        }
    }
    return columns;
}
