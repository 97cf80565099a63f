import type { Point, Size } from '../geometry';
import type { Pixels } from './pixels';

/** All three models take red, green and blue, each from −1 to 1. */
export const CHANNELS = 3;
export const LEVELS_PER_UNIT = 127.5;

/** Awaited between bands of rows, to let waiting taps run. */
export type Pause = () => Promise<void>;
/** About a millisecond of work on Hermes. */
export const ROWS_PER_BAND = 16;

/** A picture in the models' number format. */
export interface InputImage extends Size {
    values: Float32Array;
}

export async function toInputImage(pixels: Pixels, pause: Pause): Promise<InputImage> {
    const { width, height } = pixels;
    const values = new Float32Array(width * height * CHANNELS);
    for (let row = 0; row < height; row += ROWS_PER_BAND) {
        convert(pixels, values, row * width, Math.min(row + ROWS_PER_BAND, height) * width);
        await pause();
    }
    return { width, height, values };
}

/** The square of `side` pixels from `corner`, mid-grey where it runs past the image. */
export function squareOf(image: InputImage, corner: Point, side: number) {
    const square = new Float32Array(side * side * CHANNELS);
    const rowLength = Math.min(side, image.width - corner.x) * CHANNELS;
    const rows = Math.min(side, image.height - corner.y);
    for (let row = 0; row < rows; row++) {
        const start = ((corner.y + row) * image.width + corner.x) * CHANNELS;
        square.set(image.values.subarray(start, start + rowLength), row * side * CHANNELS);
    }
    return square;
}

// Kept out of the async function, whose variables Hermes cannot hold in registers.
function convert(pixels: Pixels, values: Float32Array, firstPixel: number, endPixel: number) {
    const { bytes, bytesPerPixel, red, green, blue } = pixels;
    const unit = LEVELS_PER_UNIT;
    const end = endPixel * bytesPerPixel;
    let to = firstPixel * CHANNELS;
    for (let from = firstPixel * bytesPerPixel; from < end; from += bytesPerPixel) {
        values[to++] = (bytes[from + red] ?? 0) / unit - 1;
        values[to++] = (bytes[from + green] ?? 0) / unit - 1;
        values[to++] = (bytes[from + blue] ?? 0) / unit - 1;
    }
}
