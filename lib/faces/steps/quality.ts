import type { LocatedFace } from './confirm';

/** In pixels of the working photo. */
const MIN_FACE_HEIGHT = 36;

/** Whether a face shows enough to be a reference, or to be suggested. */
export function isMatchable({ box }: LocatedFace): boolean {
    return box.height >= MIN_FACE_HEIGHT;
}
