import { JPG } from 'image-size/types/jpg';
import type { Files } from '@/lib/catalog/files';
import type { Photo, PhotoEntry } from '@/lib/catalog/records';
import type { PhotoIdentity } from './layout';

/** Room for EXIF and a colour profile. Some phones put depth maps before the size, too. */
const USUAL_HEADER_BYTES = 128 * 1024;
/** EXIF orientations 5 to 8 turn the stored pixels by a quarter. */
const FIRST_SIDEWAYS_ORIENTATION = 5;

type PhotoMeasures = Pick<Photo, 'width' | 'height' | 'byteSize'>;

/** Undefined for a file that is no JPEG. Rejects if the disk does. */
export async function measurePhoto(files: Files, uri: string): Promise<PhotoMeasures | undefined> {
    const size =
        uprightSize(await files.readBytes(uri, USUAL_HEADER_BYTES)) ??
        uprightSize(await files.readBytes(uri));
    return size && { ...size, byteSize: (await files.size(uri)) ?? 0 };
}

export function newEntry(file: PhotoIdentity & PhotoMeasures & Pick<Photo, 'fileUri'>): PhotoEntry {
    const photo: Photo = {
        ...file,
        analysisState: 'pending',
        analysisAttempts: 0,
        exportedAt: null,
        deleted: false,
    };
    return { photo, tags: [], faces: [], suggestions: [] };
}

function uprightSize(bytes: Uint8Array): Pick<Photo, 'width' | 'height'> | undefined {
    if (!JPG.validate(bytes)) return undefined;
    try {
        const { width, height, orientation = 1 } = JPG.calculate(bytes);
        if (width === 0 || height === 0) return undefined;
        const isSideways = orientation >= FIRST_SIDEWAYS_ORIENTATION;
        return isSideways ? { width: height, height: width } : { width, height };
    } catch {
        return undefined;
    }
}
