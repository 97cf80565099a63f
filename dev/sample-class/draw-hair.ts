import { type Art, bothSides, dot, line, mix, oval, PAINT, place, shape, times } from './svg';

/** In a head's units (looks.ts). */
interface Hair {
    behindBody: Art;
    overFace: Art;
}

interface Tones {
    base: string;
    shade: string;
    shine: string;
}

const CENTRE_PARTING = 'M0 -80C14 -56 58 -52 74 -18L80 6L89 0C106 -84 54 -122 -1 -118L-1 -80Z';

const STYLES = {
    pigtails: ({ base, shade, shine }) => ({
        behindBody: bothSides(
            shape('M80 -66C128 -92 150 -36 138 8C133 30 138 44 146 54C106 62 88 20 92 -24Z', shade),
            line('M108 -56C130 -44 118 0 122 26', base, 6)
        ),
        overFace: [
            bothSides(place({ x: 90, y: -58, turn: -28 }, oval(0, 0, 11, 19, PAINT.red))),
            shape(
                'M-89 2C-112 -158 112 -158 89 2L79 4C76 -22 62 -38 46 -66C26 -46 -20 -40 -40 -46L-36 -56C-60 -44 -76 -28 -79 4Z',
                base
            ),
            line('M30 -92C10 -74 -20 -68 -44 -70M52 -86Q68 -68 74 -48', shine, 4.5),
        ],
    }),
    tousled: ({ base, shade, shine }) => ({
        behindBody: oval(0, -34, 89, 72, shade),
        overFace: [
            shape(
                'M-78 6C-98 -18 -98 -50 -90 -68L-104 -76Q-84 -84 -74 -96Q-56 -120 -30 -120L-34 -136Q-10 -134 4 -122Q20 -140 46 -134L38 -118C84 -112 106 -54 78 6C76 -20 70 -38 60 -52Q50 -42 32 -44L38 -60Q14 -40 -14 -44L-4 -60Q-34 -44 -60 -52C-70 -38 -76 -20 -78 6Z',
                base
            ),
            line('M-56 -78Q-32 -80 -14 -98M8 -76Q28 -84 34 -100M56 -88Q70 -76 74 -60', shine, 4.5),
        ],
    }),
    puffs: ({ base, shine }) => ({
        behindBody: bothSides(
            place(
                { x: 80, y: -104 },
                dot(0, 0, 42, base),
                alongArc(11, [38, 38], 330, dot(0, 0, 14, base)),
                alongArc(5, [28, 28], 250, curl(shine))
            )
        ),
        overFace: bothSides(
            place({ x: 62, y: -84, turn: 42 }, oval(0, 0, 28, 14, PAINT.yellow)),
            shape('M-1 -74C40 -76 72 -54 79 2L86 -2C98 -74 56 -114 -1 -112Z', base),
            line('M14 -88Q30 -94 44 -90M74 -44Q74 -60 66 -70', shine, 3)
        ),
    }),
    bowl: ({ base, shade, shine }) => ({
        behindBody: oval(0, -26, 94, 70, shade),
        overFace: [
            shape(
                'M-94 0C-122 -162 122 -162 94 0L83 6Q80 -22 70 -40L34 -44L28 -60L22 -44L-30 -44L-36 -56L-42 -43L-70 -40Q-80 -22 -83 6Z',
                base
            ),
            line('M4 -118q2 -18 20 -20M0 -118q-4 -12 -16 -14', base, 6),
            line('M-62 -76Q-44 -100 -14 -102M4 -102h10', shine, 6),
        ],
    }),
    bob: ({ base, shade, shine }) => ({
        behindBody: bothSides(
            shape(
                'M-1 -116C74 -120 106 -66 104 -6C104 24 122 44 116 74C110 112 60 118 -1 108Z',
                shade
            ),
            line('M100 44Q106 78 82 94', base, 5)
        ),
        overFace: [
            shape(
                'M-80 30C-130 -60 -76 -126 -12 -120C76 -132 128 -56 80 30C80 -10 72 -30 62 -44C26 -44 -12 -56 -32 -80C-56 -60 -78 -34 -80 30Z',
                base
            ),
            line('M-12 -98C10 -74 44 -66 70 -64M-54 -86Q-76 -66 -84 -36', shine, 4.5),
            place(
                { x: -66, y: -66 },
                alongArc(5, [12, 12], 288, dot(0, 0, 9, '#FFFFFF')),
                dot(0, 0, 7, PAINT.yellow)
            ),
        ],
    }),
    coils: ({ base, shine }) => ({
        behindBody: place({ y: -42 }, alongArc(13, [76, 74], 180, dot(0, 0, 17, base))),
        overFace: [
            bothSides(
                shape('M-1 -66Q40 -68 60 -60Q74 -44 79 2L85 -2C102 -80 60 -122 -1 -120Z', base)
            ),
            place({ y: -52 }, alongArc(7, [70, 56], 140, curl(shine))),
            place({ y: -62 }, alongArc(4, [48, 24], 100, curl(shine))),
        ],
    }),
    plaits: ({ base, shade, shine }) => ({
        behindBody: oval(0, -4, 90, 98, shade),
        overFace: bothSides(
            shape(CENTRE_PARTING, base),
            line('M18 -98C36 -76 66 -72 80 -40', shine, 4.5),
            shape('M78 176C58 196 68 214 80 222C92 212 98 194 78 176Z', base),
            times(5, (link) =>
                place(
                    { x: link % 2 ? 76 : 84, y: 72 + link * 23, turn: link % 2 ? -30 : 30 },
                    oval(0, 0, 16, 21, base),
                    line('M3 -11Q9 0 3 10', shine, 2.5)
                )
            ),
            oval(79, 183, 14, 7, PAINT.pink)
        ),
    }),
    curls: ({ base, shade, shine }) => ({
        behindBody: place({ y: -30 }, alongArc(9, [80, 80], 186, dot(0, 0, 27, shade))),
        overFace: [
            oval(0, -88, 70, 30, base),
            place({ y: -40 }, alongArc(7, [78, 42], 156, dot(0, 0, 23, base))),
            place({ y: -46 }, alongArc(6, [80, 54], 150, place({ scale: 1.7 }, curl(shine)))),
        ],
    }),
} satisfies Record<string, (tones: Tones) => Hair>;

export type Hairstyle = keyof typeof STYLES;

export function drawHair(style: Hairstyle, base: string): Hair {
    return STYLES[style]({
        base,
        shade: mix(base, '#30140A', 0.14),
        shine: mix(base, '#FFE9CF', 0.22),
    });
}

/** Copies spread over the top of an oval with these radii. */
function alongArc(
    count: number,
    [radiusX, radiusY]: [number, number],
    degrees: number,
    art: Art
): Art {
    return times(count, (index) => {
        const angle = ((index / (count - 1) - 0.5) * degrees * Math.PI) / 180;
        return place(
            { x: Math.sin(angle) * radiusX, y: -Math.cos(angle) * radiusY, turn: index * 70 },
            art
        );
    });
}

function curl(colour: string): Art {
    return line('M-5 2a5 5 0 1 1 9 2', colour, 2.2);
}
