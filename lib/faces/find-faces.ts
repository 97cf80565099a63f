import type { Region } from './geometry';
import type { Bitmap } from './images/bitmap';
import type { Pause } from './images/model-input';
import type { Model, ModelName, ModelRunner } from './model-runner';
import { alignFace, alignmentOf } from './steps/align';
import { confirmFaces } from './steps/confirm';
import { detectCandidates } from './steps/detect';
import { embedFaces, FACES_PER_RUN } from './steps/embed';
import { isMatchable } from './steps/quality';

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
    pause: Pause
): Promise<FoundFace[]> {
    const candidates = await detectCandidates(detector, photo, pause);
    const located = await confirmFaces(confirmer, photo, candidates, pause);
    located.sort((a, b) => a.box.x - b.box.x);

    const found: FoundFace[] = [];
    for (let first = 0; first < located.length; first += FACES_PER_RUN) {
        const batch = [];
        for (const face of located.slice(first, first + FACES_PER_RUN)) {
            const aligned = await alignFace(photo, alignmentOf(face.landmarks), pause);
            batch.push({ aligned, box: face.box, matchable: isMatchable(face) });
        }
        found.push(...(await embedFaces(embedder, batch)));
    }
    return found;
}
