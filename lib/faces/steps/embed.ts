import { CHANNELS } from '../images/model-input';
import { type Model, runModel } from '../model-runner';
import { ALIGNED_SIDE } from './align';

/** Fixed in the model file: one face takes as long as two. */
export const FACES_PER_RUN = 2;
export const FEATURE_LENGTH = 192;
const FACE_LENGTH = ALIGNED_SIDE * ALIGNED_SIDE * CHANNELS;

/** The embedder's raw, unnormalized features for up to `FACES_PER_RUN` aligned faces. */
export async function embedFaces<Face extends { aligned: Float32Array }>(
    embedder: Model,
    faces: readonly Face[]
) {
    const input = new Float32Array(FACES_PER_RUN * FACE_LENGTH);
    for (const [slot, { aligned }] of faces.entries()) input.set(aligned, slot * FACE_LENGTH);
    const output = await runModel(embedder, input, { features: FACES_PER_RUN * FEATURE_LENGTH });
    return faces.map(({ aligned: _, ...face }, slot) => ({
        ...face,
        features: output.features.subarray(slot * FEATURE_LENGTH, (slot + 1) * FEATURE_LENGTH),
    }));
}
