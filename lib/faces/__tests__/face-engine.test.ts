import fc from 'fast-check';
import { createFakeConfirmer, createFakeModels, createNoiseBitmap } from '@/test/fakes/face-parts';
import { createFaceEngine } from '../create-face-engine';

function createFixture({
    faceCount,
    maxFileCount = Infinity,
    size = { width: 2016, height: 1512 },
}) {
    const models = createFakeModels(faceCount);
    const load = jest.fn(async (name) => models[name]);
    const unreleased = new Set();
    const files = new Set();
    function saveJpeg() {
        if (files.size >= maxFileCount) throw new Error('No space left on device');
        const uri = `crop-${files.size}.jpg`;
        files.add(uri);
        return uri;
    }
    const engine = createFaceEngine({
        models: { load },
        images: {
            open: async () => createNoiseBitmap(size, { unreleased, saveJpeg }),
            discard: async (uri) => files.delete(uri),
        },
    });
    const analyzePhoto = async () => (await engine.analyze('photo.jpg')).faces;
    return { engine, analyzePhoto, models, load, unreleased, files };
}

describe('analyze', () => {
    test('returns distinct embeddings although the embedder reuses its output buffer', async () => {
        const faces = await createFixture({ faceCount: 5 }).analyzePhoto();
        expect(new Set(faces.map(({ embedding }) => embedding.join())).size).toBe(5);
    });

    test('returns a 128-dimensional unit embedding', async () => {
        const [{ embedding }] = await createFixture({ faceCount: 1 }).analyzePhoto();
        expect(embedding).toHaveLength(128);
        expect(Math.hypot(...embedding)).toBeCloseTo(1, 5);
    });

    test('sorts faces from left to right', async () => {
        const [first, second] = await createFixture({ faceCount: 2 }).analyzePhoto();
        expect(first.box.x).toBeLessThan(second.box.x);
    });

    test('writes one crop per face', async () => {
        const faces = await createFixture({ faceCount: 2 }).analyzePhoto();
        expect(faces.map(({ cropUri }) => cropUri)).toEqual(['crop-0.jpg', 'crop-1.jpg']);
    });

    test('releases every bitmap', async () => {
        const { analyzePhoto, unreleased } = createFixture({ faceCount: 2 });
        await analyzePhoto();
        expect(unreleased.size).toBe(0);
    });

    test('returns boxes inside the photo for any photo size', async () => {
        const side = fc.integer({ min: 1, max: 2016 });
        await fc.assert(
            fc.asyncProperty(fc.record({ width: side, height: side }), async (size) => {
                const [{ box }] = await createFixture({ faceCount: 1, size }).analyzePhoto();
                expect(Math.min(box.x, box.y, box.w, box.h)).toBeGreaterThanOrEqual(0);
                expect(Math.max(box.x + box.w, box.y + box.h)).toBeLessThan(1 + 1e-9);
            }),
            { numRuns: 15, examples: [[{ width: 1, height: 1 }], [{ width: 2016, height: 1 }]] }
        );
    });

    test('drops a candidate with a low confirmer probability', async () => {
        const { analyzePhoto, models } = createFixture({ faceCount: 2 });
        models.confirmer = createFakeConfirmer(0.05);
        expect(await analyzePhoto()).toEqual([]);
    });

    test('leaks no file or bitmap when writing a crop fails', async () => {
        const { analyzePhoto, files, unreleased } = createFixture({
            faceCount: 4,
            maxFileCount: 2,
        });
        await expect(analyzePhoto()).rejects.toThrow('No space left');
        expect([...files, ...unreleased]).toEqual([]);
    });
});

describe('prepare', () => {
    test('loads each model once across concurrent calls', async () => {
        const { engine, analyzePhoto, load } = createFixture({ faceCount: 1 });
        await Promise.all([engine.prepare(), analyzePhoto()]);
        expect(load.mock.calls.flat()).toEqual(['detector', 'confirmer', 'embedder']);
    });

    test('retries after a load failure', async () => {
        const { engine, load } = createFixture({ faceCount: 1 });
        load.mockRejectedValueOnce(new Error('Out of memory'));
        await expect(engine.prepare()).rejects.toThrow('Out of memory');
        await expect(engine.prepare()).resolves.toBeUndefined();
    });
});
