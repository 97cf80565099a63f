import {
    longSideOf,
    type Point,
    type Region,
    type Size,
    scaleSize,
    wholeOf,
    withoutDuplicates,
} from '../geometry';
import { type Bitmap, readRegion, withBitmap } from '../images/bitmap';
import { type Pause, squareOf, toInputImage } from '../images/model-input';
import type { Pixels } from '../images/pixels';
import { type Model, runModel } from '../model-runner';

const INPUT_SIDE = 192;
const GRID_SIDE = 48;
const CELLS = GRID_SIDE * GRID_SIDE;
const CELL_SIDE = INPUT_SIDE / GRID_SIDE;
/** A box's centre and size, then six points that we do not use. */
const NUMBERS_PER_CELL = 16;
/** Of the photo's long side. The whole frame alone shows about half the faces of a group. */
const TILE_FRACTION = 0.56;
/** Of a tile: a face up to this size is whole in some tile, and a larger one shows in the frame. */
const MIN_TILE_OVERLAP = 0.25;
/** Low, because every candidate is confirmed by a second model. */
const MIN_PROBABILITY = 0.2;
const MIN_LOGIT = Math.log(MIN_PROBABILITY / (1 - MIN_PROBABILITY));
const MAX_OVERLAP = 0.5;

export interface Candidate {
    box: Region;
    /** The detector's logit. */
    score: number;
}

/** What may be faces, likeliest first: searched in the whole frame, then in overlapping tiles. */
export async function detectCandidates(
    detector: Model,
    photo: Bitmap,
    pause: Pause
): Promise<Candidate[]> {
    const frameFactor = INPUT_SIDE / longSideOf(photo);
    const tiledSize = scaleSize(photo, frameFactor / TILE_FRACTION);
    const views = await withBitmap(photo.cut(wholeOf(photo), tiledSize), async (tiled) => [
        await readRegion(tiled, wholeOf(tiled), scaleSize(photo, frameFactor)),
        await tiled.readPixels(),
    ]);
    const found: Candidate[] = [];
    for (const view of views) {
        for (const { box, score } of await searchTiles(detector, view, pause)) {
            found.push({ box: rescale(box, view, photo), score });
        }
    }
    return withoutDuplicates(found, MAX_OVERLAP);
}

async function searchTiles(detector: Model, view: Pixels, pause: Pause): Promise<Candidate[]> {
    const image = await toInputImage(view, pause);
    const found: Candidate[] = [];
    for (const y of tileStarts(view.height)) {
        for (const x of tileStarts(view.width)) {
            const corner = { x, y };
            const { boxes, logits } = await runModel(
                detector,
                squareOf(image, corner, INPUT_SIDE),
                {
                    boxes: CELLS * NUMBERS_PER_CELL,
                    logits: CELLS,
                }
            );
            const inTile = decodeCells(boxes, logits, corner);
            found.push(...inTile.filter(({ box }) => !isCutByTile(box, corner, view)));
            await pause();
        }
    }
    return found;
}

function tileStarts(length: number): number[] {
    const slack = length - INPUT_SIDE;
    if (slack <= 0) return [0];
    const steps = Math.ceil(slack / (INPUT_SIDE * (1 - MIN_TILE_OVERLAP)));
    return Array.from({ length: steps + 1 }, (_, step) => Math.round((step * slack) / steps));
}

function decodeCells(boxes: Float32Array, logits: Float32Array, corner: Point): Candidate[] {
    const found: Candidate[] = [];
    for (let cell = 0; cell < CELLS; cell++) {
        const score = logits[cell] ?? -Infinity;
        if (score < MIN_LOGIT) continue;
        const [dx = 0, dy = 0, width = 0, height = 0] = boxes.subarray(cell * NUMBERS_PER_CELL);
        const x = corner.x + ((cell % GRID_SIDE) + 0.5) * CELL_SIDE + dx - width / 2;
        const y = corner.y + (Math.floor(cell / GRID_SIDE) + 0.5) * CELL_SIDE + dy - height / 2;
        if (width > 0 && height > 0) found.push({ box: { x, y, width, height }, score });
    }
    return found;
}

/** The photo's own edge does not count: no other tile shows more there. */
function isCutByTile(box: Region, corner: Point, view: Size): boolean {
    const right = corner.x + INPUT_SIDE;
    const bottom = corner.y + INPUT_SIDE;
    return (
        (corner.x > 0 && box.x < corner.x) ||
        (corner.y > 0 && box.y < corner.y) ||
        (right < view.width && box.x + box.width > right) ||
        (bottom < view.height && box.y + box.height > bottom)
    );
}

function rescale({ x, y, width, height }: Region, from: Size, to: Size): Region {
    const across = to.width / from.width;
    const down = to.height / from.height;
    return { x: x * across, y: y * down, width: width * across, height: height * down };
}
