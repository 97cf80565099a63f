import { pixelsWithin, type Region, scaleSize } from '../geometry';
import { applyTransform, type Transform } from '../transform';
import { type Bitmap, readRegion } from './bitmap';
import { CHANNELS, LEVELS_PER_UNIT, type Pause, ROWS_PER_BAND } from './model-input';
import type { Pixels } from './pixels';

/** A small part of a photo, which the image library has reduced for us. */
export interface Patch {
    /** Where it lies in the photo. */
    region: Region;
    pixels: Pixels;
}

/** Reads what the photo has of `wanted`, reduced by `factor` but never enlarged. */
export async function readPatch(photo: Bitmap, wanted: Region, factor: number): Promise<Patch> {
    const region = pixelsWithin(wanted, photo);
    const pixels = await readRegion(photo, region, scaleSize(region, Math.min(1, factor)));
    return { region, pixels };
}

/**
 * A model's square input, each pixel taken from where `toPhoto` puts it. Image libraries cannot
 * turn and shift by fractions of a pixel, which the models need. The patch's edge is repeated.
 */
export async function samplePatch(patch: Patch, toPhoto: Transform, side: number, pause: Pause) {
    const input = new Float32Array(side * side * CHANNELS);
    for (let row = 0; row < side; row++) {
        sampleRow(patch, toPhoto, side, row, input);
        if ((row + 1) % ROWS_PER_BAND === 0) await pause();
    }
    return input;
}

function sampleRow(
    { region, pixels }: Patch,
    toPhoto: Transform,
    side: number,
    row: number,
    input: Float32Array
) {
    const { bytes, bytesPerPixel, width, height } = pixels;
    const colours = [pixels.red, pixels.green, pixels.blue];
    const scaleX = width / region.width;
    const scaleY = height / region.height;
    const start = applyTransform(toPhoto, { x: 0.5, y: row + 0.5 });
    const startX = (start.x - region.x) * scaleX - 0.5;
    const startY = (start.y - region.y) * scaleY - 0.5;
    const stepX = toPhoto.a * scaleX;
    const stepY = toPhoto.b * scaleY;
    const lastX = width - 1;
    const lastY = height - 1;
    let to = row * side * CHANNELS;

    // No calls in this loop, not even to Math: Hermes does not inline them.
    for (let column = 0; column < side; column++) {
        let x = startX + column * stepX;
        let y = startY + column * stepY;
        if (x < 0) x = 0;
        if (x > lastX) x = lastX;
        if (y < 0) y = 0;
        if (y > lastY) y = lastY;
        const left = x | 0;
        const top = y | 0;
        const across = x - left;
        const down = y - top;
        const corner = (top * width + left) * bytesPerPixel;
        const toRight = left < lastX ? bytesPerPixel : 0;
        const toBelow = top < lastY ? width * bytesPerPixel : 0;
        for (let channel = 0; channel < colours.length; channel++) {
            const above = corner + (colours[channel] ?? 0);
            const below = above + toBelow;
            let upper = bytes[above] ?? 0;
            let lower = bytes[below] ?? 0;
            upper += ((bytes[above + toRight] ?? 0) - upper) * across;
            lower += ((bytes[below + toRight] ?? 0) - lower) * across;
            input[to++] = (upper + (lower - upper) * down) / LEVELS_PER_UNIT - 1;
        }
    }
}
