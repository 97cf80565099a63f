import {
    type Art,
    bothSides,
    box,
    dot,
    lighter,
    line,
    nth,
    oval,
    PAINT,
    paint,
    place,
    shape,
    times,
} from './svg';
import { block, flower, rainbow } from './things';

// Furniture and decoration, in the pixels of a room that is 1600 square.

export const ROOM_SIDE = 1600;
export const WOOD = '#E6B980';
const DARK_WOOD = '#C99459';

export const wall = (colour: string): Art => [
    box(0, 0, ROOM_SIDE, ROOM_SIDE, colour),
    times(10, (stripe) => box(stripe * 160, 0, 80, ROOM_SIDE, '#FFFFFF1C')),
    box(0, 960, ROOM_SIDE, 640, lighter(colour, 0.6)),
    box(0, 950, ROOM_SIDE, 22, '#FFFFFF'),
];

/** Things hung along a string that sags across the room. */
export function garland(y: number, count: number, hang: (index: number) => Art): Art {
    return [
        line(`M0 ${y}q800 240 1600 0`, '#8A6A52', 5),
        times(count, (index) => {
            const along = (index + 0.5) / count;
            const sag = 480 * along * (1 - along);
            return place({ x: along * ROOM_SIDE, y: y + sag, turn: 17 - 34 * along }, hang(index));
        }),
    ];
}

export const pennant = (index: number): Art => shape('M-52 0H52L0 116Z', paint(index));

export const lightBulb = (): Art => [dot(0, 24, 38, '#FFF3B040'), dot(0, 22, 17, '#FFEFA8')];

export function peggedPainting(index: number): Art {
    const sun = [
        times(8, (ray) => place({ turn: ray * 45 }, line('M0 -46V-64', PAINT.orange, 9))),
        dot(0, 0, 33, PAINT.yellow),
    ];
    const house = [
        box(-42, -8, 84, 66, PAINT.blue),
        shape('M-58 -6L0 -62L58 -6Z', PAINT.red),
        box(-12, 20, 24, 38, PAINT.yellow),
    ];
    const subjects = [
        sun,
        place({ y: 30, scale: 1.25 }, rainbow(0)),
        house,
        place({ y: 46, scale: 1.1 }, flower(PAINT.pink)),
    ];
    return [
        box(-88, 12, 184, 200, '#00000012', 4),
        box(-92, 4, 184, 200, '#FFFFFF', 4),
        place({ y: 108 }, nth(subjects, index)),
        box(-8, -16, 16, 44, DARK_WOOD, 4),
    ];
}

export const cloud = (): Art => [
    box(-110, -10, 220, 60, '#FFFFFF', 30),
    dot(-36, -10, 46, '#FFFFFF'),
    dot(30, -20, 58, '#FFFFFF'),
];

export const tree = (): Art => [
    box(-30, 0, 60, 560, '#A9754A', 16),
    dot(-120, 20, 140, '#63B56E'),
    dot(120, 20, 140, '#63B56E'),
    dot(0, -90, 180, '#76C47C'),
    line('M-150 30h0M-50 -150h0M30 -10h0M100 -120h0M170 60h0', PAINT.red, 38),
];

export const fence = (): Art => [
    box(0, 70, ROOM_SIDE, 26, '#EFE3D0'),
    box(0, 200, ROOM_SIDE, 26, '#EFE3D0'),
    times(16, (slat) => shape(`M${slat * 100 + 14} 300V36l36 -36l36 36V300Z`, '#FFFAF0')),
];

export const curtainedWindow = (curtain: string): Art => [
    box(-230, -240, 460, 480, '#FFFFFF', 16),
    box(-206, -216, 412, 432, '#BEE5F8', 6),
    place({ x: -50, y: -110, scale: 0.7 }, cloud()),
    shape('M-206 216V130Q-90 50 20 130Q120 70 206 110V216Z', '#9AD48F'),
    line('M0 -220V220M-210 0H210', '#FFFFFF', 16),
    bothSides(shape('M120 -264H270V270H206Q226 120 216 60Q130 -60 120 -264Z', curtain)),
    line('M-290 -264H290', DARK_WOOD, 18),
];

/** Three cubbies wide, and as tall as the room needs. */
function shelves(fill: (cubby: number) => Art): Art {
    return [
        box(0, 0, 590, 970, WOOD, 14),
        times(15, (cubby) =>
            place(
                { x: 105 + (cubby % 3) * 190, y: 190 + Math.floor(cubby / 3) * 190 },
                box(-85, -170, 170, 170, DARK_WOOD, 6),
                fill(cubby)
            )
        ),
    ];
}

export const cubbies = (): Art => [
    shelves((cubby) => [
        box(-72, -116, 144, 116, lighter(paint(cubby), 0.2), 14),
        box(-30, -90, 60, 24, '#FFFFFFD0', 12),
    ]),
    place({ x: 400, scale: 1.5 }, block(PAINT.blue)),
    place({ x: 260 }, housePlant()),
];

export const bookcase = (): Art => [
    shelves((cubby) =>
        times(5 - (cubby % 2), (book) => {
            const height = 104 + ((cubby * 5 + book * 7) % 4) * 15;
            const left = -80 + book * 32;
            return [
                box(left, -height, 29, height, lighter(paint(cubby + book), 0.2), 4),
                box(left + 6, 18 - height, 17, 8, '#FFFFFFB0', 3),
            ];
        })
    ),
    place({ x: 240 }, housePlant()),
];

export const housePlant = (): Art => [
    times(5, (leaf) =>
        place(
            { y: -66, turn: leaf * 28 - 56 },
            oval(0, -66, 21, 62, leaf % 2 ? '#4C9F5C' : '#6CC072')
        )
    ),
    shape('M-50 -80H50L38 0H-38Z', '#FFFAF0'),
];

export const jarShelf = (): Art => [
    times(4, (jar) =>
        place(
            { x: 70 + jar * 116 },
            box(-42, -116, 84, 116, '#FFFFFFB0', 18),
            box(-34, -76, 68, 68, paint(jar + 2), 12),
            box(-34, -134, 68, 22, DARK_WOOD, 6)
        )
    ),
    box(0, 0, 490, 24, WOOD, 8),
];
