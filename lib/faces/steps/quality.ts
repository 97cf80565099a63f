import { CHANNELS } from '../images/model-input';
import { getScale } from '../transform';
import { ALIGNED_SIDE, fitAlignment, type Landmarks } from './align';

const MIN_SIDE = 28;
const MIN_SHARPNESS = 0.1;
const MAX_YAW = 1;

/** Brows to mouth in the aligned face, so that hair and background do not count as sharpness. */
const INNER_FACE = { left: 28, right: 84, top: 40, bottom: 100 };
/** In pixels of the aligned face. A step of 1 would mostly measure sensor noise. */
const FINE_STEP = 2;
const COARSE_STEP = 8;

export interface Quality {
    /** Side of the aligned face, in pixels of the working photo. */
    side: number;
    /** Fine over coarse Laplacian norm, which is invariant to brightness and contrast. */
    sharpness: number;
    /** The nose's offset from the face's midline, in interocular distances. */
    yaw: number;
}

/** Whether a face may be a reference or be suggested. */
export function isMatchable({ side, sharpness, yaw }: Quality): boolean {
    return side >= MIN_SIDE && sharpness >= MIN_SHARPNESS && yaw <= MAX_YAW;
}

export function measureQuality(landmarks: Landmarks, aligned: Float32Array): Quality {
    return {
        side: getScale(fitAlignment(landmarks)) * ALIGNED_SIDE,
        sharpness: measureLaplacian(aligned, FINE_STEP) / measureLaplacian(aligned, COARSE_STEP),
        yaw: estimateYaw(landmarks),
    };
}

/** L2 norm of the green channel's Laplacian, with neighbours `step` pixels away. */
function measureLaplacian(aligned: Float32Array, step: number): number {
    const columnOffset = step * CHANNELS;
    const rowOffset = columnOffset * ALIGNED_SIDE;
    let squaredSum = 0;
    for (let y = INNER_FACE.top; y < INNER_FACE.bottom; y += FINE_STEP) {
        for (let x = INNER_FACE.left; x < INNER_FACE.right; x += FINE_STEP) {
            const index = (y * ALIGNED_SIDE + x) * CHANNELS + 1;
            const horizontalSum =
                (aligned[index - columnOffset] ?? 0) + (aligned[index + columnOffset] ?? 0);
            const verticalSum =
                (aligned[index - rowOffset] ?? 0) + (aligned[index + rowOffset] ?? 0);
            const laplacian = horizontalSum + verticalSum - 4 * (aligned[index] ?? 0);
            squaredSum += laplacian * laplacian;
        }
    }
    return Math.sqrt(squaredSum);
}

function estimateYaw({ leftEye, rightEye, nose, mouthLeft, mouthRight }: Landmarks): number {
    const eyeLine = { x: rightEye.x - leftEye.x, y: rightEye.y - leftEye.y };
    const offsetX = nose.x - (leftEye.x + rightEye.x + mouthLeft.x + mouthRight.x) / 4;
    const offsetY = nose.y - (leftEye.y + rightEye.y + mouthLeft.y + mouthRight.y) / 4;
    return Math.abs(offsetX * eyeLine.x + offsetY * eyeLine.y) / (eyeLine.x ** 2 + eyeLine.y ** 2);
}
