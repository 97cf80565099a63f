import type { FaceEngine } from '@/lib/faces/face-engine';
import { fakeJpeg } from './fake-jpeg';
import type { MemoryFiles } from './memory-files';
import { nextTestId } from './test-catalog';

/** `look` is the start of the embedding, which is padded with zeros and scaled to unit length. */
export interface FakeFace {
    look: number[];
    matchable?: boolean;
}

/** A photo in which the fake engine finds exactly these faces. */
export function jpegShowing(faces: readonly FakeFace[]): Uint8Array {
    return fakeJpeg({ content: `<faces>${JSON.stringify(faces)}</faces>` });
}

/** Gives fixed embeddings for a photo from `jpegShowing`, and fails on any other. */
export function createFakeEngine(files: MemoryFiles, version = 'test'): FaceEngine {
    let isPrepared = false;
    return {
        version,
        async prepare() {
            isPrepared = true;
        },
        async analyze(fileUri) {
            if (!isPrepared) throw new Error('The models are not loaded');
            const content = new TextDecoder().decode(await files.readBytes(fileUri));
            const listed = /<faces>(.*)<\/faces>/.exec(content)?.[1];
            if (!listed) throw new Error(`Cannot decode ${fileUri}`);
            const faces = JSON.parse(listed).map(
                ({ look, matchable = true }: FakeFace, at: number) => {
                    const cropUri = `${files.temporaryFolder}${nextTestId()}.jpg`;
                    files.put(cropUri, 'crop');
                    const embedding = new Float32Array(128);
                    embedding.set(look.map((value) => value / Math.hypot(...look)));
                    const box = { x: (at % 8) / 8, y: 0.25, w: 0.125, h: 0.125 };
                    return { box, embedding, cropUri, matchable };
                }
            );
            return { faces };
        },
    };
}
