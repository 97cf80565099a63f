import { drawFace, type Expression } from './draw-face';
import { drawHair } from './draw-hair';
import type { Look } from './looks';
import {
    type Art,
    bothSides,
    box,
    clipped,
    darker,
    dot,
    flipped,
    line,
    oval,
    place,
    shape,
    times,
} from './svg';

export interface Pose extends Expression {
    /** Of the head, in degrees. */
    tilt: number;
    raisedHand?: 'left' | 'right';
    /** In the raised hand, which otherwise waves. */
    holding?: Art;
    /** Otherwise the arms rest on the table. */
    isStanding: boolean;
}

/** In a head's units: how far below the eyes a seated child meets the table. */
export const TABLE_Y = 250;

const CREAM = '#FFF8EC';
const TORSO = 'M-24 116C-62 120 -80 136 -80 176L-84 350H84L80 176C80 136 62 120 24 116Z';

/** The table goes between the two layers. */
export function drawChild(look: Look, pose: Pose): { body: Art; arms: Art } {
    const hair = drawHair(look.hair.style, look.hair.colour);
    const tilted = (...art: Art[]) => place({ y: 90, turn: pose.tilt }, place({ y: -90 }, art));
    const arm = (side: Pose['raisedHand']) =>
        pose.raisedHand === side
            ? raisedArm(look, pose.holding)
            : loweredArm(look, pose.isStanding);
    const [left, right] = [arm('left'), arm('right')];
    return {
        body: [
            tilted(hair.behindBody),
            pose.isStanding && bothSides(box(-2, 340, 84, 280, '#4E6A96', 14)),
            right.sleeve,
            flipped(left.sleeve),
            drawTorso(look),
            tilted(drawFace(look, pose), hair.overFace),
        ],
        arms: [right.forearm, flipped(left.forearm)],
    };
}

function drawTorso(look: Look): Art {
    const { style, colour } = look.outfit;
    return [
        shape(TORSO, shirtColour(look)),
        style === 'stripes' &&
            clipped(
                'torso',
                TORSO,
                times(7, (row) => line(`M-90 ${150 + row * 30}q90 16 180 0`, CREAM, 11))
            ),
        style === 'star' &&
            place(
                { y: 198 },
                shape('M0 -30L9 -10L30 -8L14 7L19 28L0 17L-19 28L-14 7L-30 -8L-9 -10Z', CREAM)
            ),
        style === 'dungarees' && [
            shape('M-54 176H54Q56 250 83 262L84 352H-84L-83 262Q-56 250 -54 176Z', colour),
            bothSides(line('M48 128L41 182', colour, 19), dot(40, 188, 7, '#FFE08A')),
            box(-24, 204, 48, 36, darker(colour, 0.14), 10),
        ],
        oval(0, 120, 35, 24, darker(shirtColour(look), 0.14)),
        box(-25, 70, 50, 66, darker(look.skin, 0.16), 24),
        style === 'collar' && [
            bothSides(shape('M0 138Q22 132 28 113L48 120C52 158 14 170 0 138Z', CREAM)),
            times(4, (row) => dot(0, 178 + row * 32, 5.5, CREAM)),
        ],
    ];
}

function raisedArm(look: Look, holding: Art) {
    const { skin } = look;
    const fingers = 'M-9 2L-27 -8M-8 -8L-15 -31M0 -10L-2 -37M7 -8L11 -34M11 -2L22 -24';
    return {
        sleeve: line('M64 150L108 206', sleeveColour(look), 47),
        forearm: [
            line('M114 212L130 146', skin, 32),
            place(
                { x: 132, y: 130, turn: 8 },
                holding || line(fingers, skin, 11),
                dot(0, 0, 20, skin),
                holding && line('M-17 -5h15M-17 5h15', darker(skin, 0.2), 2.2)
            ),
        ],
    };
}

function loweredArm(look: Look, isStanding: boolean) {
    const { skin } = look;
    const sleeve = line('M64 150Q90 176 98 222', sleeveColour(look), 47);
    if (isStanding) {
        return {
            sleeve: [line('M99 230L102 316', skin, 32), dot(102, 326, 20, skin), sleeve],
            forearm: '',
        };
    }
    return {
        sleeve: [line('M98 220L102 256', skin, 33), sleeve],
        forearm: [
            line('M102 266L44 286', '#4A140820', 36),
            line('M102 258L58 274', skin, 33),
            oval(46, 277, 25, 19, skin),
            line('M25 274l14 -3M27 285l14 -4', darker(skin, 0.2), 2.2),
        ],
    };
}

function shirtColour({ outfit }: Look): string {
    return outfit.style === 'dungarees' ? CREAM : outfit.colour;
}

function sleeveColour(look: Look): string {
    return darker(shirtColour(look), 0.06);
}
