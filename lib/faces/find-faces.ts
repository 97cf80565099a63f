import type { Region } from './geometry';
import type { Bitmap } from './images/bitmap';
import type { YieldControl } from './images/model-input';
import type { Model, ModelName, ModelRunner } from './model-runner';
import { alignFace, fitAlignment } from './steps/align';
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
    for (let first = 0; first < located.length; first += FACES_PER_RUN) {
        const batch = [];
        for (const face of located.slice(first, first + FACES_PER_RUN)) {
            const aligned = await alignFace(photo, fitAlignment(face.landmarks), yieldControl);
            batch.push({
                aligned: await sharpenFace(aligned, yieldControl),
                box: face.box,
                matchable: isMatchable(measureQuality(face.landmarks, aligned)),
            });
        }
        found.push(...(await embedFaces(embedder, batch)));
    }
    return found;
}
