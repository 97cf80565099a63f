import { CHANNELS, ROWS_PER_BAND, type YieldControl } from '../images/model-input';
import { ALIGNED_SIDE } from './align';

const LAPLACIAN_WEIGHT = 0.2;

/** Restores detail lost in resampling, by subtracting the Laplacian. Border pixels are unchanged. */
export async function sharpenFace(aligned: Float32Array, yieldControl: YieldControl) {
    const sharpened = aligned.slice();
    for (let row = 1; row < ALIGNED_SIDE - 1; row++) {
        sharpenRow(aligned, sharpened, row);
        if (row % ROWS_PER_BAND === 0) await yieldControl();
    }
    return sharpened;
}

function sharpenRow(source: Float32Array, target: Float32Array, row: number) {
    const pixelStride = CHANNELS;
    const rowStride = ALIGNED_SIDE * pixelStride;
    const end = (row + 1) * rowStride - pixelStride;
    for (let index = row * rowStride + pixelStride; index < end; index++) {
        const value = source[index] ?? 0;
        const horizontalSum =
            (source[index - pixelStride] ?? 0) + (source[index + pixelStride] ?? 0);
        const verticalSum = (source[index - rowStride] ?? 0) + (source[index + rowStride] ?? 0);
        target[index] = value - LAPLACIAN_WEIGHT * (horizontalSum + verticalSum - 4 * value);
    }
}
