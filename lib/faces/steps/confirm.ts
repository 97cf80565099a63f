import { longSideOf, type Point, type Region, squareAround, withoutDuplicates } from '../geometry';
import type { Bitmap } from '../images/bitmap';
import { CHANNELS, type Pause } from '../images/model-input';
import { type Patch, readPatch, samplePatch } from '../images/patch';
import { type Model, runModel } from '../model-runner';
import { transformOnto } from '../transform';
import type { Candidate } from './detect';

const INPUT_SIDE = 48;
/** The detector's box leaves out the forehead, which this model expects. */
const FIRST_LOOK_FACTOR = 1.25;
/** Room for the box to move between the two looks. */
const PATCH_FACTOR = 2;
const MIN_PROBABILITY = 0.6;
const MAX_OVERLAP = 0.6;

/** Left and right as seen in the photo. */
export type Landmarks = Record<'leftEye' | 'rightEye' | 'nose' | 'mouthLeft' | 'mouthRight', Point>;

export interface LocatedFace {
    box: Region;
    landmarks: Landmarks;
    /** The probability that it is a face. */
    score: number;
}

/** Keeps the candidates that are faces, and looks again at each corrected box for its landmarks. */
export async function confirmFaces(
    confirmer: Model,
    photo: Bitmap,
    candidates: readonly Candidate[],
    pause: Pause
): Promise<LocatedFace[]> {
    const faces: LocatedFace[] = [];
    for (const { box } of candidates) {
        const square = squareAround(box, FIRST_LOOK_FACTOR);
        const factor = INPUT_SIDE / longSideOf(box);
        const patch = await readPatch(photo, squareAround(box, PATCH_FACTOR), factor);
        const first = await lookAt(confirmer, patch, square, pause);
        if (first.score < MIN_PROBABILITY) continue;
        const second = await lookAt(confirmer, patch, squareAround(first.box, 1), pause);
        faces.push({ ...first, landmarks: second.landmarks });
    }
    return withoutDuplicates(faces, MAX_OVERLAP);
}

export async function lookAt(
    confirmer: Model,
    patch: Patch,
    square: Region,
    pause: Pause
): Promise<LocatedFace> {
    const input = await samplePatch(patch, transformOnto(square, INPUT_SIDE), INPUT_SIDE, pause);
    const { probabilities, offsets, points } = await runModel(confirmer, transpose(input), {
        probabilities: 2,
        offsets: 4,
        points: 10,
    });
    const side = square.width;
    const [left = 0, top = 0, right = 0, bottom = 0] = offsets;
    // Five x, then five y, as fractions of the square.
    const point = (index: number) => ({
        x: square.x + (points[index] ?? 0) * side,
        y: square.y + (points[index + 5] ?? 0) * side,
    });
    return {
        score: probabilities[1] ?? 0,
        box: {
            x: square.x + left * side,
            y: square.y + top * side,
            width: (1 + right - left) * side,
            height: (1 + bottom - top) * side,
        },
        landmarks: {
            leftEye: point(0),
            rightEye: point(1),
            nose: point(2),
            mouthLeft: point(3),
            mouthRight: point(4),
        },
    };
}

/** This model was trained on pictures stored column by column. */
function transpose(rows: Float32Array) {
    const columns = new Float32Array(rows.length);
    let from = 0;
    for (let y = 0; y < INPUT_SIDE; y++) {
        for (let x = 0; x < INPUT_SIDE; x++) {
            const to = (x * INPUT_SIDE + y) * CHANNELS;
            columns[to] = rows[from++] ?? 0;
            columns[to + 1] = rows[from++] ?? 0;
            columns[to + 2] = rows[from++] ?? 0;
        }
    }
    return columns;
}
