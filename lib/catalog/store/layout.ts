import { cameraFacingSchema, captureDayOf, type Face, type Photo } from '@/lib/catalog/records';

// Where everything is kept, relative to the document folder. docs/storage.md shows the tree.

export const ROOT_PATH = 'catalog/';
export const CHILDREN_PATH = `${ROOT_PATH}children/`;
export const DAYS_PATH = `${ROOT_PATH}days/`;
export const DAY_RECORDS_STEM = 'records';

const PHOTO_NAME =
    /^(\d{4})(\d\d)(\d\d)-(\d\d)(\d\d)(\d\d)-(\d{3})([pm])(\d\d)(\d\d)-\d+-(back|front)-([^.]+)\.jpg$/;
const COMPANION_NAME = /^([^.]+)\.(?:thumb\.jpg|face-\d+\.jpg|faces\.f32)$/;
const CROP_PATH = /^(.*\/)([^./]+)\.face-(\d+)\.jpg$/;
const MARKER_EXTENSION = '.deleted';

export type PhotoIdentity = Pick<Photo, 'id' | 'takenAt' | 'cameraFacing'>;

export function dayPath(day: string): string {
    return `${DAYS_PATH}${day}/`;
}

export function dayOfFolderName(name: string): string | undefined {
    return /^(\d{4}-\d\d-\d\d)\/$/.exec(name)?.[1];
}

/**
 * Holds all that a lost record needs. `rank` orders the photos of one millisecond:
 * `20240912-093015-250p0200-000-back-<id>.jpg`.
 */
export function photoName({ id, takenAt, cameraFacing }: PhotoIdentity, rank: number): string {
    const digits = (from: number, to?: number) => takenAt.slice(from, to).replace(/\D/g, '');
    const offset = `${takenAt[23] === '-' ? 'm' : 'p'}${digits(24)}`;
    const time = `${digits(0, 10)}-${digits(11, 19)}-${digits(20, 23)}${offset}`;
    return `${time}-${String(rank).padStart(3, '0')}-${cameraFacing}-${id}.jpg`;
}

export function parsePhotoName(name: string): PhotoIdentity | undefined {
    const [, year, month, day, hour, minute, second, ms, sign, zoneHour, zoneMinute, facing, id] =
        PHOTO_NAME.exec(name) ?? [];
    if (!id) return undefined;
    const offset = `${sign === 'm' ? '-' : '+'}${zoneHour}:${zoneMinute}`;
    const takenAt = `${year}-${month}-${day}T${hour}:${minute}:${second}.${ms}${offset}`;
    return { id, takenAt, cameraFacing: cameraFacingSchema.parse(facing) };
}

export function thumbnailName(photoId: string): string {
    return `${photoId}.thumb.jpg`;
}

export function thumbnailPath(photo: Photo): string {
    return dayPath(captureDayOf(photo)) + thumbnailName(photo.id);
}

/** Each analysis names its files by an id of its own, so that a second one overwrites nothing. */
export function cropPath(folderPath: string, analysisId: string, position: number): string {
    return `${folderPath}${analysisId}.face-${position}.jpg`;
}

export function embeddingsPath(folderPath: string, analysisId: string): string {
    return `${folderPath}${analysisId}.faces.f32`;
}

/** The inverse of `cropPath`. `position` is also the face's place in the embeddings file. */
export function analysisOf({ cropUri }: Face) {
    const [, folderPath, analysisId, position] = CROP_PATH.exec(cropUri) ?? [];
    if (!folderPath || !analysisId) return undefined;
    return { folderPath, analysisId, position: Number(position) };
}

/** The id of the photo or analysis that a thumbnail, crop or embeddings file belongs to. */
export function ownerOfCompanion(name: string): string | undefined {
    return COMPANION_NAME.exec(name)?.[1];
}

/** An empty file which says that this photo or child is deleted, whatever the records say. */
export function markerName(id: string): string {
    return id + MARKER_EXTENSION;
}

export function markedIds(names: readonly string[]): string[] {
    return names
        .filter((name) => name.endsWith(MARKER_EXTENSION))
        .map((name) => name.slice(0, -MARKER_EXTENSION.length));
}
