import { clampRegion, type Region, scaleSize } from '../geometry';
import { applyTransform, type Transform } from '../transform';
import { type Bitmap, readRegion } from './bitmap';
import { CHANNELS, LEVELS_PER_UNIT, ROWS_PER_BAND, type YieldControl } from './model-input';
import type { Pixels } from './pixels';

/** A region of a photo, downscaled by the native image library. */
export interface Patch {
    /** In photo coordinates. */
    region: Region;
    pixels: Pixels;
}

/** Reads `bounds`, clipped to `photo` and scaled by `factor` (at most 1). */
export async function readPatch(photo: Bitmap, bounds: Region, factor: number): Promise<Patch> {
    const region = clampRegion(bounds, photo);
    const pixels = await readRegion(photo, region, scaleSize(region, Math.min(1, factor)));
    return { region, pixels };
}

/**
 * Warps `patch` into a `side`×`side` model input by bilinear sampling, clamped at the edges.
 * `toPhoto` maps input to photo coordinates. The native image library has no subpixel warp.
 */
export async function samplePatch(
    patch: Patch,
    toPhoto: Transform,
    side: number,
    yieldControl: YieldControl
) {
    const input = new Float32Array(side * side * CHANNELS);
    for (let row = 0; row < side; row++) {
        sampleRow(patch, toPhoto, side, row, input);
        if ((row + 1) % ROWS_PER_BAND === 0) await yieldControl();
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
    const channelOffsets = [pixels.red, pixels.green, pixels.blue];
    const scaleX = width / region.width;
    const scaleY = height / region.height;
    const start = applyTransform(toPhoto, { x: 0.5, y: row + 0.5 });
    const startX = (start.x - region.x) * scaleX - 0.5;
    const startY = (start.y - region.y) * scaleY - 0.5;
    const stepX = toPhoto.a * scaleX;
    const stepY = toPhoto.b * scaleY;
    const lastX = width - 1;
    const lastY = height - 1;
    // Bundlers compile each use of an import to a property lookup, which is slow in this loop.
    const levelsPerUnit = LEVELS_PER_UNIT;
    let inputIndex = row * side * CHANNELS;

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
        const fractionX = x - left;
        const fractionY = y - top;
        const corner = (top * width + left) * bytesPerPixel;
        const rightOffset = left < lastX ? bytesPerPixel : 0;
        const belowOffset = top < lastY ? width * bytesPerPixel : 0;
        for (let channel = 0; channel < channelOffsets.length; channel++) {
            const above = corner + (channelOffsets[channel] ?? 0);
            const below = above + belowOffset;
            let upper = bytes[above] ?? 0;
            let lower = bytes[below] ?? 0;
            upper += ((bytes[above + rightOffset] ?? 0) - upper) * fractionX;
            lower += ((bytes[below + rightOffset] ?? 0) - lower) * fractionX;
            input[inputIndex++] = (upper + (lower - upper) * fractionY) / levelsPerUnit - 1;
        }
    }
}
