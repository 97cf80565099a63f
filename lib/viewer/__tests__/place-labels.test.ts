import fc from 'fast-check';
import { fitInto, overlapOf, rectOfFace } from '../utils/geometry';
import { placeLabels } from '../utils/place-labels';

/** What the Viewer's bars leave of a 320 × 568 screen. */
const AREA = { left: 0, top: 0, width: 320, height: 315 };
const NAME = { width: 80, height: 44 };
const square = (left, top, side) => ({ left, top, width: side, height: side });

const labelsFor = (marks) => placeLabels(AREA, marks).map(({ label }) => label);
const overlapping = (rects) =>
    rects.filter((rect, at) => rects.slice(0, at).some((other) => overlapOf(rect, other) > 0.01));

test('a face is found on a photo that is fitted between black bands', () => {
    const photo = fitInto(
        { left: 0, top: 100, width: 400, height: 500 },
        { width: 4000, height: 3000 }
    );
    expect(photo).toEqual({ left: 0, top: 200, width: 400, height: 300 });
    expect(rectOfFace(photo, { x: 0.5, y: 0.5, w: 0.25, h: 0.5 })).toEqual({
        left: 200,
        top: 350,
        width: 100,
        height: 150,
    });
});

test.each([
    ['under its face', square(130, 100, 60), { left: 120, top: 160 }],
    ['above a face at the bottom', square(130, 255, 60), { left: 120, top: 211 }],
    ['on screen for a face at the side', square(0, 100, 40), { left: 0, top: 140 }],
])('a label goes %s', (_, face, spot) => {
    expect(labelsFor([{ face, label: NAME }])).toMatchObject([spot]);
});

test('the back row’s labels keep off the front row’s faces', () => {
    const faces = [
        square(90, 100, 50),
        square(170, 100, 50),
        square(90, 160, 50),
        square(170, 160, 50),
    ];
    const labels = labelsFor(faces.map((face) => ({ face, label: NAME })));
    expect(overlapping([...faces, ...labels])).toEqual([]);
});

test('a class of 24 unnamed faces gets 24 separate targets on the smallest phone', () => {
    const marks = Array.from({ length: 24 }, (_, at) => ({
        face: square(20 + Math.floor(at / 3) * 36, 100 + (at % 3) * 40, 20),
        label: { width: 44, height: 44 },
    }));
    expect(overlapping(labelsFor(marks))).toEqual([]);
});

test('however small or piled up eight faces are, their labels stay apart and on screen', () => {
    const mark = fc.record({
        face: fc.tuple(fc.nat(240), fc.nat(235), fc.nat(80)).map((args) => square(...args)),
        label: fc.record({ width: fc.integer({ min: 44, max: 100 }), height: fc.constant(44) }),
    });
    fc.assert(
        fc.property(fc.array(mark, { maxLength: 8, size: 'max' }), (marks) => {
            const labels = labelsFor(marks);
            expect(overlapping(labels)).toEqual([]);
            for (const label of labels)
                expect(overlapOf(label, AREA)).toBeCloseTo(label.width * label.height);
        })
    );
});
