import type { Bitmap } from '../images/bitmap';
import type { Pause } from '../images/model-input';
import { readPatch, samplePatch } from '../images/patch';
import { boundsOf, fitTransform, scaleOf, type Transform } from '../transform';
import type { Landmarks } from './confirm';

export const ALIGNED_SIDE = 112;

/** From the embedder's input, where it was trained to find each landmark, to the photo. */
export function alignmentOf(landmarks: Landmarks): Transform {
    return fitTransform([
        { from: { x: 38.29, y: 51.7 }, to: landmarks.leftEye },
        { from: { x: 73.53, y: 51.5 }, to: landmarks.rightEye },
        { from: { x: 56.03, y: 71.74 }, to: landmarks.nose },
        { from: { x: 41.55, y: 92.37 }, to: landmarks.mouthLeft },
        { from: { x: 70.73, y: 92.2 }, to: landmarks.mouthRight },
    ]);
}

/** The face turned upright and scaled, as the embedder takes it. */
export async function alignFace(photo: Bitmap, toPhoto: Transform, pause: Pause) {
    const patch = await readPatch(photo, boundsOf(toPhoto, ALIGNED_SIDE), 1 / scaleOf(toPhoto));
    return samplePatch(patch, toPhoto, ALIGNED_SIDE, pause);
}
