import type { Thumbnailer } from '@/lib/catalog/catalog';
import { createSerialQueue } from '@/utils/serial-queue';
import { getFullRegion, getLongSide, scaleSize } from '../geometry';
import { type Bitmap, saveRegion, withBitmap } from './bitmap';

/** Half the long side of a 12-megapixel photo: one 2:1 downscale, and 12 MB instead of 48. */
const WORKING_SIDE = 2016;

/** What each platform provides. */
export interface ImageLibrary {
    /** At full size, with the EXIF orientation applied. */
    decode(uri: string): Promise<Bitmap>;
    /** Removes a file that `saveJpeg` wrote. */
    discard(temporaryUri: string): Promise<void>;
}

export interface ImageOperations extends Thumbnailer, Pick<ImageLibrary, 'discard'> {
    /** The upright photo, no larger than analysis needs. The caller releases it. */
    open(photoUri: string): Promise<Bitmap>;
}

/** Decoding is serialized, so that at most one full-size bitmap is in memory. */
export function createImageOperations({ decode, discard }: ImageLibrary): ImageOperations {
    const decodeQueue = createSerialQueue();

    function withFullSize<Result>(uri: string, work: (photo: Bitmap) => Promise<Result>) {
        return decodeQueue.run(() => withBitmap(decode(uri), work));
    }

    return {
        discard,
        resize: (uri, size) =>
            withFullSize(uri, (photo) => saveRegion(photo, getFullRegion(photo), size)),
        open: (uri) =>
            withFullSize(uri, (photo) => {
                const factor = Math.min(1, WORKING_SIDE / getLongSide(photo));
                return photo.cut(getFullRegion(photo), scaleSize(photo, factor));
            }),
    };
}
