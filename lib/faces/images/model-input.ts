import type { Point, Size } from '@/utils/geometry';
import type { Pixels } from './pixels';

/** All three models take red, green and blue, each from −1 to 1. */
export const CHANNELS = 3;
export const LEVELS_PER_UNIT = 127.5;

/** Awaited between bands of rows, so that the event loop can handle input. */
export type YieldControl = () => Promise<void>;
/** About a millisecond of work on Hermes. */
export const ROWS_PER_BAND = 16;

/** Interleaved RGB in row-major order, from −1 to 1. */
export interface InputImage extends Size {
    values: Float32Array;
}

export async function toInputImage(
    pixels: Pixels,
    yieldControl: YieldControl
): Promise<InputImage> {
    const { width, height } = pixels;
    const values = new Float32Array(width * height * CHANNELS);
    for (let row = 0; row < height; row += ROWS_PER_BAND) {
        normalizePixels(pixels, values, row * width, Math.min(row + ROWS_PER_BAND, height) * width);
        await yieldControl();
    }
    return { width, height, values };
}

/** The `side`×`side` tile at `corner`, zero-padded (mid-grey) outside `image`. */
export function extractTile(image: InputImage, corner: Point, side: number) {
    const tile = new Float32Array(side * side * CHANNELS);
    const rowLength = Math.min(side, image.width - corner.x) * CHANNELS;
    const rowCount = Math.min(side, image.height - corner.y);
    for (let row = 0; row < rowCount; row++) {
        const start = ((corner.y + row) * image.width + corner.x) * CHANNELS;
        tile.set(image.values.subarray(start, start + rowLength), row * side * CHANNELS);
    }
    return tile;
}

// Kept out of the async function, whose variables Hermes cannot hold in registers.
function normalizePixels(
    pixels: Pixels,
    values: Float32Array,
    firstPixel: number,
    endPixel: number
) {
    const { bytes, bytesPerPixel, red, green, blue } = pixels;
    const unit = LEVELS_PER_UNIT;
    const end = endPixel * bytesPerPixel;
    let targetIndex = firstPixel * CHANNELS;
    for (let offset = firstPixel * bytesPerPixel; offset < end; offset += bytesPerPixel) {
        values[targetIndex++] = (bytes[offset + red] ?? 0) / unit - 1;
        values[targetIndex++] = (bytes[offset + green] ?? 0) / unit - 1;
        values[targetIndex++] = (bytes[offset + blue] ?? 0) / unit - 1;
    }
}
