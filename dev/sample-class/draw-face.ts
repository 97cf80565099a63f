import type { Look } from './looks';
import {
    type Art,
    bothSides,
    clipped,
    darker,
    dot,
    flipped,
    glow,
    lighter,
    line,
    mix,
    oval,
    place,
    shape,
} from './svg';

export interface Expression {
    /** From 0, lips just parted, to 1, laughing. */
    smile: number;
    /** From -1, to the left, to 1. */
    gaze: number;
}

const LASH = '#2B1712';

export function drawFace(look: Look, { smile, gaze }: Expression): Art {
    const { name, skin, head, eyes, nose } = look;
    const { width, jaw, chin } = head;
    const outline = `M${-width} 0C${-width - 4} -130 ${width + 4} -130 ${width} 0C${width + 5} 66 ${jaw} ${chin} 0 ${chin}C${-jaw} ${chin} ${-width - 5} 66 ${-width} 0Z`;
    return [
        bothSides(
            oval(width + 3, 14, 15, 20, darker(skin, 0.05)),
            line(`M${width + 3} 5q9 2 4 17`, darker(skin, 0.22), 3.5)
        ),
        shape(outline, darker(skin, 0.07)),
        clipped(
            `face-${name}`,
            outline,
            glow(-6, 8, width * 1.25, 135, lighter(skin, 0.08)),
            bothSides(
                glow(eyes.x - 3, -5, 29, 22, `${darker(skin, 0.4)}40`),
                glow(eyes.x + 15, nose.y + 5, 28, 22, '#F0584E55')
            )
        ),
        look.freckles && bothSides(drawFreckles(look)),
        drawEye(look, gaze, 1),
        flipped(drawEye(look, gaze, -1)),
        bothSides(drawBrow(look)),
        drawNose(look),
        drawMouth(look, smile),
        look.glasses && drawGlasses(look, look.glasses),
    ];
}

/** `side` undoes the mirroring, so that both eyes look one way and catch one light. */
function drawEye({ name, skin, eyes }: Look, gaze: number, side: 1 | -1): Art {
    const { width, height, colour } = eyes;
    const lid = `M${-width} 3C${-width * 0.8} ${-height * 1.25} ${width * 0.75} ${-height * 1.25} ${width} 2`;
    const opening = `${lid}C${width * 0.6} ${height * 0.9} ${-width * 0.6} ${height * 0.9} ${-width} 3Z`;
    const iris = Math.max(10.5, height * 0.84);
    return place(
        { x: eyes.x, turn: -eyes.tilt },
        place({ y: -4.5 }, line(lid, `${darker(skin, 0.4)}55`, 1.6)),
        shape(opening, '#FFFDF8'),
        clipped(
            `eye-${name}`,
            opening,
            place(
                { x: gaze * side * 2 - 1, y: -1 },
                dot(0, 0, iris, mix(colour, LASH, 0.5)),
                dot(0, 0.6, iris - 1.6, colour),
                dot(0, 0, iris * 0.56, '#170D0B'),
                dot(-3.6 * side, -3.6, 2.9, '#FFFFFF'),
                dot(3.6 * side, 4, 1.3, '#FFFFFFB0')
            )
        ),
        line(lid, LASH, 3)
    );
}

function drawBrow({ eyes, brows, hair }: Look): Art {
    return place(
        { x: eyes.x + 1, y: brows.y, turn: -brows.tilt },
        line(`M-16 2Q1 ${-brows.arch} 17 3`, mix(hair.colour, LASH, 0.3), brows.weight)
    );
}

function drawNose({ skin, nose: { y, width } }: Look): Art {
    const shadow = darker(skin, 0.34);
    return [
        glow(width * 0.55, y * 0.45, 8, y * 0.7, `${shadow}48`),
        glow(0, y + 1, width + 7, 12, `${mix(shadow, '#E0503C', 0.35)}80`),
        glow(-1.5, y - 5, width * 0.7, 7, `${lighter(skin, 0.35)}D0`),
        bothSides(
            line(
                `M0 ${y + 7}Q${width * 0.35} ${y + 7} ${width * 0.55} ${y + 4.5}Q${width * 1.2} ${y + 5} ${width} ${y - 2}`,
                `${shadow}B0`,
                2.2
            ),
            oval(width * 0.52, y + 4, width * 0.24, 1.9, darker(skin, 0.62))
        ),
    ];
}

function drawMouth({ name, skin, mouth: { y, width, lip } }: Look, smile: number): Art {
    const depth = Math.round(18 + smile * 9);
    const opening = `M${-width} 0Q0 7 ${width} 0C${width * 0.66} ${depth} ${-width * 0.66} ${depth} ${-width} 0Z`;
    return place(
        { y },
        glow(0, depth + 6, width * 0.7, 6, `${darker(skin, 0.4)}40`),
        line(opening, mix(darker(skin, 0.12), '#D4504E', 0.42), lip * 1.5),
        shape(opening, '#6E2226'),
        clipped(
            `mouth-${name}-${depth}`,
            opening,
            oval(0, depth * 0.8 + 1, width * 0.5, 7, '#EC7A7A'),
            oval(0, 0, width * 0.92, 10.5, '#FFFDF8')
        ),
        bothSides(line(`M${width + 1} -5q5 2 5 7`, `${darker(skin, 0.36)}80`, 2))
    );
}

function drawFreckles({ skin }: Look): Art {
    const spots = 'M22 24h0M32 29h0M42 24h0M51 30h0M40 35h0M58 23h0M9 17h0';
    return line(spots, mix(skin, '#B4551F', 0.55), 3.4);
}

function drawGlasses({ eyes, head }: Look, colour: string): Art {
    const radius = eyes.x - 7;
    return bothSides(
        dot(eyes.x, 1, radius, '#FFFFFF24'),
        line(
            `M0 -4Q4 -4 7 0a${radius} ${radius} 0 1 0 0 -0.1M${eyes.x + radius} -3L${head.width + 1} -6`,
            colour,
            4.5
        )
    );
}
