import {
    bookcase,
    cloud,
    cubbies,
    curtainedWindow,
    fence,
    garland,
    housePlant,
    jarShelf,
    lightBulb,
    peggedPainting,
    pennant,
    ROOM_SIDE,
    tree,
    WOOD,
    wall,
} from './scenery';
import { type Art, box, darker, dot, line, nth, PAINT, paint, place, shape, times } from './svg';
import {
    apple,
    block,
    brush,
    flower,
    flowerPot,
    openBook,
    picture,
    rainbow,
    snackPlate,
    tower,
} from './things';

/** A corner of the classroom. `hue` is any whole number, and varies the colours. */
interface Corner {
    backdrop(hue: number): Art;
    /** Its far edge is at y = 0. */
    table: Art;
    /** In front of each seated child. */
    onTable(hue: number): Art;
    inHand?(hue: number): Art;
}

const tableTop = (colour: string): Art => [
    box(0, 0, ROOM_SIDE, 700, colour),
    box(0, 0, ROOM_SIDE, 12, darker(colour, 0.1)),
];

const CORNERS = {
    blocks: {
        backdrop: (hue) => [
            wall(nth(['#FFE3A1', '#CDE7F7'], hue)),
            place({ x: 1170, y: 640 }, curtainedWindow('#F79C86')),
            place({ x: 60, y: 600 }, cubbies()),
            garland(90, 12, pennant),
        ],
        table: [
            tableTop(WOOD),
            line('M120 90h420M900 150h520M300 270h600M1100 340h380', '#D9A768', 6),
        ],
        onTable: tower,
        inHand: (hue) => place({ y: -8 }, block(paint(hue))),
    },
    painting: {
        backdrop: (hue) => [
            wall(nth(['#B5E4D5', '#FAD0D8'], hue)),
            place({ x: 40, y: 760 }, jarShelf()),
            place({ x: 1080, y: 720 }, cubbies()),
            garland(70, 6, (index) => peggedPainting(index + hue)),
        ],
        table: [
            tableTop('#8EC9E8'),
            times(22, (drop) =>
                dot(
                    (drop * 397) % ROOM_SIDE,
                    60 + ((drop * 151) % 380),
                    8 + (drop % 3) * 5,
                    paint(drop)
                )
            ),
        ],
        onTable: picture,
        inHand: (hue) => brush(paint(hue)),
    },
    reading: {
        backdrop: (hue) => [
            wall(nth(['#B9B2E8', '#8FC3D0'], hue)),
            place({ x: 960, y: 520 }, bookcase()),
            place(
                { x: 400, y: 520 },
                dot(0, 0, 170, WOOD),
                dot(0, 0, 150, '#FFFAF0'),
                place({ y: 44, scale: 2 }, rainbow(hue))
            ),
            garland(40, 13, lightBulb),
            garland(150, 12, lightBulb),
        ],
        table: [
            tableTop('#F5C98A'),
            times(16, (stripe) => box(stripe * 100, 12, 50, 700, '#FFFFFF24')),
        ],
        onTable: openBook,
    },
    garden: {
        backdrop: (hue) => [
            box(0, 0, ROOM_SIDE, ROOM_SIDE, '#AEDFF7'),
            dot(1220, 270, 150, '#FFF3B060'),
            dot(1220, 270, 104, '#FFDD66'),
            place({ x: 820, y: 220 }, cloud()),
            place({ x: 1360, y: 500, scale: 0.8 }, cloud()),
            shape('M0 800Q400 620 860 780Q1260 640 1600 740V1600H0Z', '#A3D88E'),
            place({ x: 300, y: 420 }, tree()),
            place({ y: 800 }, fence()),
            times(11, (stem) =>
                place(
                    { x: 50 + stem * 150, y: 1130 + (stem % 2) * 30, scale: 1.5 },
                    flower(paint(stem + hue))
                )
            ),
        ],
        table: [
            box(0, 0, ROOM_SIDE, 700, '#80573C'),
            box(0, 0, ROOM_SIDE, 104, WOOD),
            times(30, (clod) =>
                dot((clod * 397) % ROOM_SIDE, 140 + ((clod * 151) % 330), 7, '#6A452F')
            ),
        ],
        onTable: flowerPot,
        inHand: (hue) => flower(nth([PAINT.pink, PAINT.orange, PAINT.purple], hue)),
    },
    snack: {
        backdrop: (hue) => [
            wall(nth(['#FFD2B3', '#DCEBB4'], hue)),
            place({ x: 470, y: 480, scale: 1.1 }, curtainedWindow('#FBD566')),
            place({ x: 960, y: 380 }, jarShelf()),
            place({ x: 1300, y: 950, scale: 1.6 }, housePlant()),
        ],
        table: [
            tableTop('#FFF6EC'),
            times(14, (column) => box(column * 120, 0, 60, 700, '#E8594F48')),
            times(6, (row) => box(0, row * 100, ROOM_SIDE, 50, '#E8594F48')),
        ],
        onTable: snackPlate,
        inHand: (hue) => place({ y: -6 }, apple(nth([PAINT.red, '#9CC94B'], hue))),
    },
} satisfies Record<string, Corner>;

export type Setting = keyof typeof CORNERS;

export const SETTINGS = Object.keys(CORNERS) as Setting[];

export const cornerOf = (setting: Setting): Corner => CORNERS[setting];
