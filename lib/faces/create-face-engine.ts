import type { AnalyzedFace } from '@/lib/catalog/catalog';
import type { Box } from '@/lib/catalog/records';
import type { Size } from '@/utils/geometry';
import { createTimeSlicer } from '@/utils/time-slicer';
import fitted from './calibration.json';
import type { FaceEngine } from './face-engine';
import { type FaceModels, findFaces, loadFaceModels } from './find-faces';
import { clampRegion, clampSquare, getEnclosingSquare, type Region } from './geometry';
import { type Bitmap, saveRegion, withBitmap } from './images/bitmap';
import type { ImageOperations } from './images/image-operations';
import type { ModelRunner } from './model-runner';
import { type Calibration, calibrateFeatures, decodeProjection } from './steps/calibrate';

/** Increment when the embedder or the alignment changes. A new calibration has its own `id`. */
const PIPELINE_VERSION = 3;
const CROP_SIZE = { width: 192, height: 192 };
/** Of the face's box: hair and chin stay inside a round avatar. */
const CROP_FACTOR = 1.6;

interface EngineDependencies {
    models: ModelRunner;
    images: Pick<ImageOperations, 'open' | 'discard'>;
}

export function createFaceEngine({ models, images }: EngineDependencies): FaceEngine {
    let loading: Promise<{ faceModels: FaceModels; calibration: Calibration }> | undefined;

    function load() {
        loading ??= loadFaceModels(models).then(
            (faceModels) => ({
                faceModels,
                calibration: { ...fitted, projection: decodeProjection(fitted.projection) },
            }),
            (error) => {
                // The next call tries again.
                loading = undefined;
                throw error;
            }
        );
        return loading;
    }

    async function describeFaces(photo: Bitmap): Promise<AnalyzedFace[]> {
        const { faceModels, calibration } = await load();
        const yieldControl = createTimeSlicer();
        const found = await findFaces(faceModels, photo, yieldControl);
        const requests = found.map((face) => ({ ...face, crop: saveCrop(photo, face.box) }));
        const cropResults = Promise.allSettled(requests.map(({ crop }) => crop));
        const faces: AnalyzedFace[] = [];
        try {
            for (const { box, features, matchable, crop } of requests) {
                faces.push({
                    box: normalizeBox(box, photo),
                    embedding: calibrateFeatures(features, calibration),
                    matchable,
                    cropUri: await crop,
                });
                await yieldControl();
            }
            return faces;
        } catch (error) {
            const savedCrops = (await cropResults).filter(
                (result) => result.status === 'fulfilled'
            );
            await Promise.allSettled(savedCrops.map(({ value }) => images.discard(value)));
            throw error;
        }
    }

    return {
        version: `${PIPELINE_VERSION}-${fitted.id}`,
        async prepare() {
            await load();
        },
        async analyze(fileUri) {
            return { faces: await withBitmap(images.open(fileUri), describeFaces) };
        },
    };
}

function saveCrop(photo: Bitmap, box: Region): Promise<string> {
    return saveRegion(photo, clampSquare(getEnclosingSquare(box, CROP_FACTOR), photo), CROP_SIZE);
}

function normalizeBox(region: Region, photo: Size): Box {
    const { x, y, width, height } = clampRegion(region, photo);
    return {
        x: x / photo.width,
        y: y / photo.height,
        w: width / photo.width,
        h: height / photo.height,
    };
}
