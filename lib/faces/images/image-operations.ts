import type { Thumbnailer } from '@/lib/catalog/catalog';
import { longSideOf, scaleSize, wholeOf } from '../geometry';
import { type Bitmap, saveRegion, withBitmap } from './bitmap';

/** Half a 12-megapixel photo's side: 12 MB in place of 48, reached in one clean step. */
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

/** Thumbnails and analysis take turns, so that only one photo is ever held at full size. */
export function createImageOperations({ decode, discard }: ImageLibrary): ImageOperations {
    let lastTurn: Promise<unknown> = Promise.resolve();

    function withFullSize<Result>(uri: string, work: (photo: Bitmap) => Promise<Result>) {
        const start = () => withBitmap(decode(uri), work);
        const turn = lastTurn.then(start, start);
        lastTurn = turn;
        return turn;
    }

    return {
        discard,
        resize: (uri, size) =>
            withFullSize(uri, (photo) => saveRegion(photo, wholeOf(photo), size)),
        open: (uri) =>
            withFullSize(uri, (photo) => {
                const factor = Math.min(1, WORKING_SIDE / longSideOf(photo));
                return photo.cut(wholeOf(photo), scaleSize(photo, factor));
            }),
    };
}
