import { imageSize } from 'image-size';
import { browserFiles } from './files';

const EXIF_UPRIGHT = 1;
const JPEG_QUALITY = 0.95;

/**
 * Reads the image at `uri` with its EXIF orientation applied to the pixels. Chromium's
 * `createImageBitmap` crops the wrong region from an image that still carries an orientation.
 */
export async function readUprightImage(uri: string): Promise<Uint8Array> {
    const bytes = new Uint8Array(await browserFiles.readBytes(uri));
    const { orientation = EXIF_UPRIGHT } = imageSize(bytes);
    if (orientation === EXIF_UPRIGHT) return bytes;

    const bitmap = await createImageBitmap(new Blob([bytes]));
    const canvas = document.createElement('canvas');
    canvas.width = bitmap.width;
    canvas.height = bitmap.height;
    canvas.getContext('2d', { willReadFrequently: true })?.drawImage(bitmap, 0, 0);
    bitmap.close();
    const response = await fetch(canvas.toDataURL('image/jpeg', JPEG_QUALITY));
    return new Uint8Array(await response.arrayBuffer());
}
