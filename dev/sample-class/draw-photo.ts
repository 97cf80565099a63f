import type { Box } from '@/lib/catalog/records';
import { cornerOf, SETTINGS, type Setting } from './corners';
import { drawChild, type Pose, TABLE_Y } from './draw-child';
import { lookOf } from './looks';
import { ROOM_SIDE } from './scenery';
import { nth, place, toSvg } from './svg';

export interface Shot {
    /** Names, from left to right. Up to six fit well. */
    children: readonly string[];
    /** By default it follows from the take. */
    setting?: Setting;
    /** Each whole number gives another picture of the same children. */
    take?: number;
    landscape?: boolean;
}

export interface Drawing {
    svg: string;
    /** Pixels. */
    width: number;
    height: number;
    /** In the order of the shot's children. */
    faces: { name: string; box: Box }[];
}

/** The same shot always gives the same drawing. */
export function drawPhoto({ children, take = 0, setting, landscape }: Shot): Drawing {
    const [width, height] = landscape ? [ROOM_SIDE, 1200] : [1200, ROOM_SIDE];
    const corner = cornerOf(setting ?? nth(SETTINGS, take));
    const between = createRandom(take * 31 + children.length);
    const { spots, tableY, scale } = arrange(children.length, width, height, between(0.93, 1));

    const figures = spots.map((spot, index) => {
        const name = nth(children, index);
        const hue = take + index * 3;
        // The outer hand would leave the picture. A child in the middle has no outer one.
        const innerHand = spot.x + between(-1, 1) < width / 2 ? 'right' : 'left';
        const pose: Pose = {
            isStanding: spot.isStanding,
            smile: between(0, 1),
            gaze: between(-1, 1),
            tilt: between(-7, 7),
            raisedHand: between(0, children.length + 1) < 1.7 ? innerHand : undefined,
            holding: !spot.isStanding && between(0, 1) < 0.8 && corner.inHand?.(hue),
        };
        return { name, spot, hue, ...drawChild(lookOf(name), pose) };
    });
    const standing = figures.filter(({ spot }) => spot.isStanding);
    const seated = figures.filter(({ spot }) => !spot.isStanding);

    const roomX = (width - ROOM_SIDE) * between(0.15, 0.85);
    const art = [
        place({ x: roomX, y: landscape ? -60 : 0 }, corner.backdrop(take)),
        standing.map(({ spot, body, arms }) => place(spot, body, arms)),
        seated.map(({ spot, body }) => place(spot, body)),
        place({ x: roomX, y: tableY }, corner.table),
        seated.map(({ spot, arms, hue }) =>
            place(spot, arms, place({ y: TABLE_Y + 104 }, corner.onTable(hue)))
        ),
        figures.length === 0 &&
            place({ x: width / 2 - 40, y: tableY + 200, scale: scale * 1.6 }, corner.onTable(take)),
    ];
    return {
        width,
        height,
        svg: toSvg(width, height, art),
        faces: figures.map(({ name, spot }) => ({
            name,
            box: {
                x: (spot.x - 85 * spot.scale) / width,
                y: (spot.y - 68 * spot.scale) / height,
                w: (170 * spot.scale) / width,
                h: (170 * spot.scale) / height,
            },
        })),
    };
}

export function toDataUri({ svg }: Pick<Drawing, 'svg'>): string {
    return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}

/** Returns the name of the child whose drawn face contains the centre of `faceBox`. */
export function findDrawnName({ faces }: Drawing, faceBox: Box): string | undefined {
    const centreX = faceBox.x + faceBox.w / 2;
    const centreY = faceBox.y + faceBox.h / 2;
    const containsCentre = ({ x, y, w, h }: Box) =>
        centreX > x && centreX < x + w && centreY > y && centreY < y + h;
    return faces.find(({ box }) => containsCentre(box))?.name;
}

/** A spot is where a child's eyes are. In a crowd, every second child stands behind the others. */
function arrange(count: number, width: number, height: number, zoom: number) {
    const isCrowd = count > (width > height ? 3 : 2);
    const gap = isCrowd ? 138 : 280;
    const scale =
        Math.min(width / (Math.max(count - 1, 0) * gap + 310), height / (isCrowd ? 840 : 610)) *
        zoom;
    const tableY = Math.min(height * 0.8, height * 0.46 + (isCrowd ? 350 : 220) * scale);
    const spots = Array.from({ length: count }, (_, index) => {
        const isStanding = isCrowd && index % 2 === 1;
        return {
            x: width / 2 + (index - (count - 1) / 2) * gap * scale,
            y: tableY - (TABLE_Y + (isStanding ? 245 : 0)) * scale,
            scale: isStanding ? scale * 0.95 : scale,
            isStanding,
        };
    });
    return { spots, tableY, scale };
}

/** Evenly spread numbers that depend on the seed alone. */
function createRandom(seed: number) {
    let state = Math.imul(seed + 1, 0x9e3779b1);
    return (low: number, high: number) => {
        state = Math.imul(state ^ (state >>> 15), 0x2c1b3c6d) + 0x297a2d39;
        return low + ((state >>> 0) / 2 ** 32) * (high - low);
    };
}
