import type { Point, Size } from '@/utils/geometry';
import {
    getArea,
    getFullRegion,
    getIntersectionArea,
    getLongSide,
    type Region,
    scaleSize,
} from '../geometry';
import { type Bitmap, readRegion, withBitmap } from '../images/bitmap';
import { extractTile, toInputImage, type YieldControl } from '../images/model-input';
import type { Pixels } from '../images/pixels';
import { type Model, runModel } from '../model-runner';

const INPUT_SIDE = 192;
const GRID_SIDE = 48;
const CELLS = GRID_SIDE * GRID_SIDE;
const CELL_SIDE = INPUT_SIDE / GRID_SIDE;
/** A box's centre and size, then six points that we do not use. */
const VALUES_PER_CELL = 16;
/** Tile side over the photo's long side. Small faces are detected only in tiles. */
const TILE_FRACTION = 0.53;
/** Full-frame long side over `INPUT_SIDE`. The detector misses a face that fills its input. */
const FRAME_FRACTION = 0.6;
/** Low, because every candidate is confirmed by a second model. */
const MIN_PROBABILITY = 0.15;
const MIN_LOGIT = Math.log(MIN_PROBABILITY / (1 - MIN_PROBABILITY));
/** Intersection over union. */
const MAX_OVERLAP = 0.3;

export interface Candidate {
    box: Region;
    probability: number;
}

/** Face candidates from the full frame and its corner tiles, by descending probability. */
export async function detectCandidates(
    detector: Model,
    photo: Bitmap,
    yieldControl: YieldControl
): Promise<Candidate[]> {
    const frameFactor = INPUT_SIDE / getLongSide(photo);
    const tiledSize = scaleSize(photo, frameFactor / TILE_FRACTION);
    const views = await withBitmap(photo.cut(getFullRegion(photo), tiledSize), async (tiled) => [
        await readRegion(
            tiled,
            getFullRegion(tiled),
            scaleSize(photo, frameFactor * FRAME_FRACTION)
        ),
        await tiled.readPixels(),
    ]);
    const candidates: Candidate[] = [];
    for (const view of views) {
        for (const { box, probability } of await searchTiles(detector, view, yieldControl)) {
            candidates.push({ box: rescaleRegion(box, view, photo), probability });
        }
    }
    return suppressNonMaxima(candidates);
}

async function searchTiles(
    detector: Model,
    view: Pixels,
    yieldControl: YieldControl
): Promise<Candidate[]> {
    const image = await toInputImage(view, yieldControl);
    const candidates: Candidate[] = [];
    for (const y of getTileOffsets(view.height)) {
        for (const x of getTileOffsets(view.width)) {
            const corner = { x, y };
            const { boxes, logits } = await runModel(
                detector,
                extractTile(image, corner, INPUT_SIDE),
                {
                    boxes: CELLS * VALUES_PER_CELL,
                    logits: CELLS,
                }
            );
            candidates.push(...decodeCells(boxes, logits, corner));
            await yieldControl();
        }
    }
    return candidates;
}

function getTileOffsets(length: number): number[] {
    return length > INPUT_SIDE ? [0, length - INPUT_SIDE] : [0];
}

function decodeCells(boxes: Float32Array, logits: Float32Array, corner: Point): Candidate[] {
    const candidates: Candidate[] = [];
    for (let cell = 0; cell < CELLS; cell++) {
        const logit = logits[cell] ?? -Infinity;
        if (logit < MIN_LOGIT) continue;
        const [dx = 0, dy = 0, width = 0, height = 0] = boxes.subarray(cell * VALUES_PER_CELL);
        const x = corner.x + ((cell % GRID_SIDE) + 0.5) * CELL_SIDE + dx - width / 2;
        const y = corner.y + (Math.floor(cell / GRID_SIDE) + 0.5) * CELL_SIDE + dy - height / 2;
        const probability = 1 / (1 + Math.exp(-logit));
        if (width > 0 && height > 0) candidates.push({ box: { x, y, width, height }, probability });
    }
    return candidates;
}

function suppressNonMaxima(candidates: Candidate[]): Candidate[] {
    const kept: Candidate[] = [];
    for (const next of candidates.sort((a, b) => b.probability - a.probability)) {
        if (!kept.some(({ box }) => isSameBox(box, next.box))) kept.push(next);
    }
    return kept;
}

function isSameBox(a: Region, b: Region): boolean {
    const shared = getIntersectionArea(a, b);
    return shared > MAX_OVERLAP * (getArea(a) + getArea(b) - shared);
}

function rescaleRegion({ x, y, width, height }: Region, from: Size, to: Size): Region {
    const scaleX = to.width / from.width;
    const scaleY = to.height / from.height;
    return { x: x * scaleX, y: y * scaleY, width: width * scaleX, height: height * scaleY };
}
