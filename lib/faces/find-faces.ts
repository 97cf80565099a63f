import type { Region } from './geometry';
import type { Bitmap } from './images/bitmap';
import type { YieldControl } from './images/model-input';
import { consumePrefetched } from './images/prefetch';
import type { Model, ModelName, ModelRunner } from './model-runner';
import { alignFace, readFacePatch } from './steps/align';
import { confirmFaces } from './steps/confirm';
import { detectCandidates } from './steps/detect';
import { embedFaces, FACES_PER_RUN } from './steps/embed';
import { isMatchable, measureQuality } from './steps/quality';
import { sharpenFace } from './steps/sharpen';

export type FaceModels = Record<ModelName, Model>;

export interface FoundFace {
    box: Region;
    /** Not yet calibrated. */
    features: Float32Array;
    matchable: boolean;
}

interface AlignedFace extends Omit<FoundFace, 'features'> {
    aligned: Float32Array;
}

export async function loadFaceModels(runner: ModelRunner): Promise<FaceModels> {
    return {
        detector: await runner.load('detector'),
        confirmer: await runner.load('confirmer'),
        embedder: await runner.load('embedder'),
    };
}

/** The faces of a photo, from left to right. */
export async function findFaces(
    { detector, confirmer, embedder }: FaceModels,
    photo: Bitmap,
    yieldControl: YieldControl
): Promise<FoundFace[]> {
    const candidates = await detectCandidates(detector, photo, yieldControl);
    const located = await confirmFaces(confirmer, photo, candidates, yieldControl);
    located.sort((a, b) => a.box.x - b.box.x);

    const found: FoundFace[] = [];
    let batch: AlignedFace[] = [];
    await consumePrefetched(
        located,
        ({ landmarks }) => readFacePatch(photo, landmarks),
        async ({ box, landmarks }, patch) => {
            const aligned = await alignFace(patch, landmarks, yieldControl);
            const matchable = isMatchable(measureQuality(landmarks, aligned));
            batch.push({ box, matchable, aligned: await sharpenFace(aligned, yieldControl) });
            if (batch.length < FACES_PER_RUN) return;
            found.push(...(await embedFaces(embedder, batch)));
            batch = [];
        }
    );
    if (batch.length > 0) found.push(...(await embedFaces(embedder, batch)));
    return found;
}
