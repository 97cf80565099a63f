import type { Region } from '@/lib/faces/geometry';
import type { Bitmap } from '@/lib/faces/images/bitmap';
import { describePixels } from '@/lib/faces/images/pixels';
import type { Model, ModelName } from '@/lib/faces/model-runner';
import type { Size } from '@/utils/geometry';

/** The full frame, then the four tiles of a 4:3 photo. */
const DETECTOR_RUNS_PER_PHOTO = 5;
const GRID_SIDE = 48;
const VALUES_PER_CELL = 16;
const NOISE = new Uint8Array(400 * 400 * 4).map((_, index) => Math.imul(index, index) * 0.618);

interface BitmapHooks {
    /** Receives each bitmap until it is released. */
    unreleased?: Set<Bitmap>;
    saveJpeg?(): string;
}

/** Fake models that report a row of `faceCount` faces (at most 6) in the full frame. */
export function createFakeModels(faceCount: number): Record<ModelName, Model> {
    return {
        detector: createFakeDetector(faceCount),
        confirmer: createFakeConfirmer(1),
        embedder: createFakeEmbedder(),
    };
}

function createFakeDetector(faceCount: number): Model {
    const boxes = new Float32Array(GRID_SIDE ** 2 * VALUES_PER_CELL);
    const tileLogits = new Float32Array(GRID_SIDE ** 2).fill(-9);
    const frameLogits = tileLogits.slice();
    for (let faceIndex = 0; faceIndex < faceCount; faceIndex++) {
        const cell = 10 * GRID_SIDE + 3 + faceIndex * 4;
        frameLogits[cell] = 2 + faceIndex;
        boxes.set([0, 0, 10, 10], cell * VALUES_PER_CELL);
    }
    let runCount = 0;
    return {
        inputLength: 192 * 192 * 3,
        async run() {
            const isFullFrame = runCount++ % DETECTOR_RUNS_PER_PHOTO === 0;
            return [boxes, isFullFrame ? frameLogits : tileLogits];
        },
    };
}

export function createFakeConfirmer(faceProbability: number): Model {
    const probabilities = Float32Array.of(1 - faceProbability, faceProbability);
    const offsets = new Float32Array(4);
    const points = Float32Array.of(0.33, 0.67, 0.5, 0.36, 0.64, 0.4, 0.4, 0.58, 0.77, 0.77);
    return { inputLength: 48 * 48 * 3, run: async () => [probabilities, offsets, points] };
}

/** Like the phone's runtime, it overwrites one output buffer on every run. */
function createFakeEmbedder(): Model {
    const features = new Float32Array(2 * 192);
    let seed = 0;
    return {
        inputLength: 2 * 112 * 112 * 3,
        async run() {
            for (let i = 0; i < features.length; i++) features[i] = Math.sin((seed + i) ** 2);
            seed += features.length;
            return [features];
        },
    };
}

/** A bitmap of noise. Like Android, `cut` rejects a region that is out of bounds. */
export function createNoiseBitmap(size: Size, hooks: BitmapHooks = {}): Bitmap {
    const bitmap: Bitmap = {
        width: size.width,
        height: size.height,
        async cut(region, outputSize) {
            if (!isValidRegion(region, size)) {
                throw new Error(`Invalid region ${JSON.stringify(region)}`);
            }
            return createNoiseBitmap(outputSize, hooks);
        },
        readPixels: async () =>
            describePixels(NOISE.subarray(0, size.width * size.height * 4), size, 'BGRA'),
        saveJpeg: async () => hooks.saveJpeg?.() ?? 'noise.jpg',
        release: () => hooks.unreleased?.delete(bitmap),
    };
    hooks.unreleased?.add(bitmap);
    return bitmap;
}

function isValidRegion({ x, y, width, height }: Region, bounds: Size): boolean {
    const isInside = x >= 0 && y >= 0 && x + width <= bounds.width && y + height <= bounds.height;
    return isInside && width > 0 && height > 0 && [x, y, width, height].every(Number.isInteger);
}
