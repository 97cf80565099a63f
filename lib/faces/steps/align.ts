import type { Point } from '@/utils/geometry';
import type { Bitmap } from '../images/bitmap';
import type { YieldControl } from '../images/model-input';
import { type Patch, readPatch, samplePatch } from '../images/patch';
import { fitTransform, getScale, getTransformedBounds, type Transform } from '../transform';

export const ALIGNED_SIDE = 112;
/** Patch pixels per aligned pixel. At 1, the downscale and the warp would each blur the face. */
const OVERSAMPLING = 2;

/** Left and right as seen in the photo. */
export type Landmarks = Record<'leftEye' | 'rightEye' | 'nose' | 'mouthLeft' | 'mouthRight', Point>;

/** Maps the embedder's input to the photo, by fitting its training template to `landmarks`. */
export function fitAlignment(landmarks: Landmarks): Transform {
    return fitTransform([
        { from: { x: 38.29, y: 51.7 }, to: landmarks.leftEye },
        { from: { x: 73.53, y: 51.5 }, to: landmarks.rightEye },
        { from: { x: 56.03, y: 71.74 }, to: landmarks.nose },
        { from: { x: 41.55, y: 92.37 }, to: landmarks.mouthLeft },
        { from: { x: 70.73, y: 92.2 }, to: landmarks.mouthRight },
    ]);
}

export function readFacePatch(photo: Bitmap, landmarks: Landmarks): Promise<Patch> {
    const toPhoto = fitAlignment(landmarks);
    const bounds = getTransformedBounds(toPhoto, ALIGNED_SIDE);
    return readPatch(photo, bounds, OVERSAMPLING / getScale(toPhoto));
}

/** The embedder's input for one face, from the `patch` that `readFacePatch` returned. */
export function alignFace(patch: Patch, landmarks: Landmarks, yieldControl: YieldControl) {
    return samplePatch(patch, fitAlignment(landmarks), ALIGNED_SIDE, yieldControl);
}
