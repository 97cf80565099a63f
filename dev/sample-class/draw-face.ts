import type { Look } from './looks';
import {
    type Art,
    applyOpacity,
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
    /** From 0, the child's usual smile, to 1, a wider one. */
    smile: number;
    /** From -1, to the left, to 1. */
    gaze: number;
}

const LASH = '#2B1712';

export function drawFace(look: Look, { smile, gaze }: Expression): Art {
    const { name, skin, head } = look;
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
            bothSides(drawCheek(look))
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

function drawCheek({ skin, eyes, nose, shading }: Look): Art {
    return [
        glow(eyes.x - 3, -5, 30, 23, applyOpacity(darker(skin, 0.45), shading.sockets)),
        glow(eyes.x + 15, nose.y + 6, 28, 22, applyOpacity('#EE5249', shading.blush)),
    ];
}

/** `side` undoes the mirroring, so that both eyes look one way and catch one light. */
function drawEye({ name, skin, eyes, shading }: Look, gaze: number, side: 1 | -1): Art {
    const { width, upper, lower, iris, colour } = eyes;
    const lid = `M${-width} 3C${-width * 0.8} ${-upper} ${width * 0.75} ${-upper} ${width} 2`;
    const opening = `${lid}C${width * 0.6} ${lower} ${-width * 0.6} ${lower} ${-width} 3Z`;
    return place(
        { x: eyes.x, turn: -eyes.tilt },
        place({ y: -5 }, line(lid, applyOpacity(darker(skin, 0.5), shading.lids), 2)),
        shape(opening, '#FFFDF8'),
        clipped(
            `eye-${name}`,
            opening,
            place(
                { x: gaze * side * 1.5 - 1, y: (lower - upper) * 0.3 + 1 },
                dot(0, 0, iris, mix(colour, LASH, 0.6)),
                dot(0, 0.6, iris - 1.8, colour),
                dot(0, 0, iris * 0.6, '#170D0B'),
                dot(-3.4 * side, -3.2, 2.8, '#FFFFFF'),
                dot(3.6 * side, 4, 1.3, '#FFFFFFB0')
            )
        ),
        line(lid, LASH, eyes.lashes)
    );
}

function drawBrow({ skin, eyes, brows, hair }: Look): Art {
    const { length, arch } = brows;
    return place(
        { x: eyes.x + brows.x, y: brows.y, turn: -brows.tilt },
        line(
            `M${-length} 2Q0 ${-arch} ${length} 3`,
            mix(skin, mix(hair.colour, LASH, 0.4), brows.strength),
            brows.weight
        )
    );
}

function drawNose({ skin, nose: { y, width, tip }, shading }: Look): Art {
    const shadow = darker(skin, 0.4);
    return [
        bothSides(
            glow(width * 0.4 + 5, y * 0.4, 7, y * 0.75, applyOpacity(shadow, shading.bridge))
        ),
        glow(0, y + 1, width + 7, 12, applyOpacity(mix(shadow, '#E0503C', 0.35), shading.nose)),
        glow(-1.5, y - 5, width * 0.7, 7, `${lighter(skin, 0.35)}D0`),
        bothSides(
            line(
                `M0 ${y + tip}Q${width * 0.35} ${y + tip} ${width * 0.55} ${y + 4.5}Q${width * 1.2} ${y + 5} ${width} ${y - 2}`,
                `${shadow}B0`,
                2.2
            ),
            oval(width * 0.52, y + 4, width * 0.24, 1.9, darker(skin, 0.62))
        ),
    ];
}

function drawMouth({ name, skin, mouth }: Look, smile: number): Art {
    const { y, width, lip, curve, open } = mouth;
    const top = Math.round(curve + smile * 2);
    const depth = Math.round(top * 0.67 + open * (1 + smile * 0.25));
    const opening = `M${-width} 0Q0 ${top} ${width} 0C${width * 0.55} ${depth} ${-width * 0.55} ${depth} ${-width} 0Z`;
    const showsTeeth = open >= 9;
    return place(
        { y },
        glow(0, depth * 0.75 + 11, width * 0.7, 6, `${darker(skin, 0.4)}40`),
        line(opening, mix(darker(skin, 0.16), '#D04A4A', mouth.colour), lip * 1.5),
        shape(opening, '#6E2226'),
        showsTeeth &&
            clipped(
                `mouth-${name}-${top}-${depth}`,
                opening,
                oval(0, depth * 0.8 + 1, width * 0.5, 7, '#EC7A7A'),
                oval(0, top / 2, width * 0.92, mouth.teeth, '#FFFDF8')
            )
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
