import { createFaceEngine } from '@/lib/faces/create-face-engine';
import { nodeImageOperations } from './node-image-operations';
import { nodeModelRunner } from './node-model-runner';

const nodeEngine = createFaceEngine({
    models: nodeModelRunner,
    images: nodeImageOperations,
});

/** The app's analysis of a photo as one line of JSON, without the crops. */
export async function analyzeToJsonLine(file: string): Promise<string> {
    const { faces } = await nodeEngine.analyze(file);
    await Promise.all(faces.map(({ cropUri }) => nodeImageOperations.discard(cropUri)));
    return JSON.stringify({
        file,
        faces: faces.map(({ box, embedding, matchable }) => ({
            box,
            embedding: [...embedding],
            matchable,
        })),
    });
}
