import type { Size } from '@/utils/geometry';
import type { Region } from '../geometry';
import type { Pixels } from './pixels';

/** Of thumbnails and face crops, from 0 to 1. */
export const JPEG_QUALITY = 0.8;

/** An upright picture in the image library's memory. */
export interface Bitmap extends Readonly<Size> {
    /** A new bitmap of `size`, showing a region of whole pixels that lies inside this one. */
    cut(region: Region, size: Size): Promise<Bitmap>;
    readPixels(): Promise<Pixels>;
    /** Writes a temporary file, and gives its URI. */
    saveJpeg(): Promise<string>;
    release(): void;
}

/** Frees the bitmap as soon as `work` ends: the garbage collector would let them pile up. */
export async function withBitmap<Result>(
    making: Promise<Bitmap>,
    work: (bitmap: Bitmap) => Promise<Result>
): Promise<Result> {
    const bitmap = await making;
    try {
        return await work(bitmap);
    } finally {
        bitmap.release();
    }
}

export function readRegion(source: Bitmap, region: Region, size: Size): Promise<Pixels> {
    return withBitmap(source.cut(region, size), (part) => part.readPixels());
}

export function saveRegion(source: Bitmap, region: Region, size: Size): Promise<string> {
    return withBitmap(source.cut(region, size), (part) => part.saveJpeg());
}
