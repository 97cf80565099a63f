import type { AnalyzedFace } from '@/lib/catalog/catalog';
import type { Box } from '@/lib/catalog/records';
import { EMBEDDING_LENGTH } from '@/lib/catalog/records';
import type { Drawing } from './sample-class/draw-photo';
import { saveAsJpeg } from './sample-class/save-as-jpeg';

/** Supplies the faces of a seeded photo. */
export interface SeedAnalyzer {
    /** The stored JPEG's size relative to its drawing. */
    imageScale: number;
    findFaces(photo: {
        uri: string;
        drawing: Drawing;
        unmatchableNames: string[];
    }): Promise<AnalyzedFace[]>;
}

/** A small image is quick to render and to store. */
const IMAGE_SCALE = 0.4;
/** Added on each side of a face's box, as a fraction of it, so that the crop includes the hair. */
const CROP_PADDING = 0.3;

/** Runs no model: takes the boxes from the drawing and gives each name a one-hot embedding. */
export function createSyntheticAnalyzer(): SeedAnalyzer {
    const names: string[] = [];

    function createEmbedding(name: string): Float32Array {
        if (!names.includes(name)) names.push(name);
        const embedding = new Float32Array(EMBEDDING_LENGTH);
        embedding.set([1], names.indexOf(name));
        return embedding;
    }

    return {
        imageScale: IMAGE_SCALE,
        findFaces: ({ drawing, unmatchableNames }) =>
            Promise.all(
                drawing.faces.map(async ({ name, box }) => ({
                    box,
                    embedding: createEmbedding(name),
                    cropUri: await saveAsJpeg(drawing, IMAGE_SCALE, padBox(box)),
                    matchable: !unmatchableNames.includes(name),
                }))
            ),
    };
}

function padBox({ x, y, w, h }: Box): Box {
    return {
        x: x - w * CROP_PADDING,
        y: y - h * CROP_PADDING,
        w: w * (1 + 2 * CROP_PADDING),
        h: h * (1 + 2 * CROP_PADDING),
    };
}
