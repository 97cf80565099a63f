import {
    type Art,
    bothSides,
    box,
    darker,
    dot,
    lighter,
    line,
    oval,
    PAINT,
    paint,
    place,
    shape,
    times,
} from './svg';

// Small things, in a head's units (looks.ts). Each stands on, or is held at, its origin.

const LEAF = '#4C9F5C';

export const block = (colour: string): Art => [
    box(-24, -48, 48, 48, colour, 6),
    dot(0, -24, 12, lighter(colour, 0.55)),
];

export const tower = (hue: number): Art => [
    place({ x: -27 }, block(paint(hue))),
    place({ x: 27 }, block(paint(hue + 1))),
    box(-60, -68, 120, 20, paint(hue + 2), 5),
    shape('M-34 -68L0 -108L34 -68Z', paint(hue + 3)),
    place({ x: 96, y: 14, turn: 8, scale: 0.8 }, block(paint(hue + 4))),
];

export const brush = (colour: string): Art => [
    line('M0 34V-56', '#B9783F', 9),
    box(-7, -70, 14, 18, '#D5D9E0', 2),
    shape('M-8 -70C-18 -90 -2 -98 2 -112C14 -96 16 -82 8 -70Z', colour),
];

export const rainbow = (hue: number): Art =>
    times(3, (band) => {
        const radius = 50 - band * 14;
        return line(
            `M${-radius} 0a${radius} ${radius} 0 0 1 ${2 * radius} 0`,
            paint(hue + band),
            12
        );
    });

export const picture = (hue: number): Art => [
    shape('M-72 -62H72L88 22H-88Z', '#FFFFFF'),
    place({ y: 4, scale: 0.95 }, rainbow(hue)),
    place({ x: 112, y: -8 }, drawCup(paint(hue + 4), lighter(paint(hue + 4), 0.4))),
];

const drawCup = (colour: string, drink = '#FFFFFF'): Art => [
    shape('M-21 -46H21L17 -4Q0 4 -17 -4Z', colour),
    oval(0, -46, 21, 7, darker(colour, 0.15)),
    oval(0, -45, 17, 5, drink),
];

export const openBook = (hue: number): Art =>
    place(
        { y: -48 },
        bothSides(
            shape('M0 -84Q34 -114 76 -108V-20H0Z', '#FFFFFF'),
            shape('M0 -80L84 -100V-12L0 6Z', paint(hue))
        ),
        line('M0 -78V4', darker(paint(hue), 0.2), 7),
        dot(44, -54, 18, '#FFF3C4'),
        dot(52, -60, 15, paint(hue)),
        line('M-64 -68l42 9M-64 -50l42 9M-64 -32l24 5', lighter(paint(hue), 0.6), 5)
    );

export const flower = (colour: string): Art => [
    line('M0 24V-60', LEAF, 6),
    shape('M0 -24Q4 -48 26 -46Q24 -24 0 -24Z', LEAF),
    place(
        { y: -74 },
        times(7, (petal) => place({ turn: (petal * 360) / 7 }, oval(0, -18, 9, 13, colour)))
    ),
    dot(0, -74, 11, '#FFE9A3'),
];

export const flowerPot = (hue: number): Art => [
    line('M0 -50V-84', LEAF, 6),
    bothSides(shape('M0 -78Q4 -112 40 -108Q36 -76 0 -78Z', '#6CC072')),
    shape('M-32 -44H32L24 6H-24Z', '#D9784A'),
    box(-38, -58, 76, 18, '#E88E5E', 5),
    place({ x: 100, y: -6, scale: 0.7 }, flower(paint(hue))),
];

export const apple = (colour = PAINT.red): Art => [
    line('M0 -44q0 -12 5 -17', '#6B4226', 4),
    shape('M3 -52Q12 -68 26 -60Q18 -46 3 -52Z', LEAF),
    bothSides(oval(9, -25, 19, 24, colour)),
    line('M-19 -32q2 -7 8 -9', '#FFFFFF90', 4),
];

export const snackPlate = (hue: number): Art => [
    oval(0, -14, 72, 28, '#FFFFFF'),
    oval(0, -14, 54, 19, '#F1ECE4'),
    shape('M-46 -10L-22 -48L6 -10Z', '#E9BC77'),
    line('M-44 -10H4', PAINT.green, 5),
    times(5, (grape) =>
        dot(20 + (grape % 3) * 12, -12 - Math.floor(grape / 3) * 11, 8, PAINT.purple)
    ),
    place({ x: 104, y: -16 }, drawCup(paint(hue))),
];
