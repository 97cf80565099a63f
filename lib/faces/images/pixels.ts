import type { Size } from '@/utils/geometry';

/** Rows of bytes with no padding, from the top. */
export interface Pixels extends Size {
    bytes: Uint8Array | Uint8ClampedArray;
    bytesPerPixel: number;
    /** Where each colour sits within a pixel. */
    red: number;
    green: number;
    blue: number;
}

/** `format` has a letter for each byte of a pixel, such as `BGRA`. iOS gives four such orders. */
export function describePixels(
    bytes: Pixels['bytes'],
    { width, height }: Size,
    format: string
): Pixels {
    const red = format.indexOf('R');
    const green = format.indexOf('G');
    const blue = format.indexOf('B');
    if (Math.min(red, green, blue) < 0) throw new Error(`Cannot read the pixel format "${format}"`);
    if (bytes.length !== width * height * format.length) {
        throw new Error(`${bytes.length} bytes are not ${width}×${height} pixels of ${format}`);
    }
    return { bytes, width, height, bytesPerPixel: format.length, red, green, blue };
}
