import fc from 'fast-check';
import { createNoiseBitmap } from '@/test/fakes/face-parts';
import { createImageOperations } from '../images/image-operations';
import { extractTile, toInputImage } from '../images/model-input';
import { samplePatch } from '../images/patch';
import { describePixels } from '../images/pixels';
import { getReductionStages } from '../images/reduction-stages';
import { applyTransform, createSquareTransform } from '../transform';

const skipYield = () => Promise.resolve();
const format = fc.constantFrom('RGBA', 'BGRA', 'ARGB', 'ABGR', 'RGBX', 'RGB');
const toLevels = (values) => [...values].map((value) => (value + 1) * 127.5);

/** Red is 5 times the column, green 5 times the row, and blue is 200. */
function createGradient(width, height, pixelFormat) {
    const bytes = new Uint8Array(width * height * pixelFormat.length).map((_, index) => {
        const pixel = Math.floor(index / pixelFormat.length);
        const levels = { R: 5 * (pixel % width), G: 5 * Math.floor(pixel / width), B: 200 };
        return levels[pixelFormat[index % pixelFormat.length]] ?? 255;
    });
    return describePixels(bytes, { width, height }, pixelFormat);
}

describe('pixels', () => {
    const size = { width: 2, height: 2 };

    test('rejects an unknown pixel format', () => {
        expect(() => describePixels(new Uint8Array(16), size, 'unknown')).toThrow('"unknown"');
    });

    test('rejects a buffer of the wrong length', () => {
        expect(() => describePixels(new Uint8Array(20), size, 'RGBA')).toThrow('20 bytes');
    });

    test('a tile has the same colours in any byte order, and is grey past the edge', async () => {
        await fc.assert(
            fc.asyncProperty(format, fc.nat(29), fc.nat(39), async (pixelFormat, x, y) => {
                const image = await toInputImage(createGradient(30, 40, pixelFormat), skipYield);
                const expected = Array.from({ length: 64 }, (_, index) => {
                    const [column, row] = [x + (index % 8), y + (index >> 3)];
                    return column < 30 && row < 40 ? [5 * column, 5 * row, 200] : [128, 128, 128];
                });
                expect(toLevels(extractTile(image, { x, y }, 8)).map(Math.round)).toEqual(
                    expected.flat()
                );
            })
        );
    });

    test('samplePatch interpolates bilinearly and clamps at the edges', async () => {
        const region = { x: 100, y: 200, width: 60, height: 120 };
        const square = fc
            .tuple(
                fc.integer({ min: 80, max: 150 }),
                fc.integer({ min: 180, max: 300 }),
                fc.integer({ min: 4, max: 90 })
            )
            .map(([x, y, side]) => ({ x, y, width: side, height: side }));
        const getLevel = (position, last) => 5 * Math.min(Math.max(position - 0.5, 0), last);
        await fc.assert(
            fc.asyncProperty(
                format,
                square,
                fc.nat(6),
                fc.nat(35),
                async (pixelFormat, target, angle, index) => {
                    const toPhoto = createSquareTransform(target, 6, angle);
                    const patch = { region, pixels: createGradient(30, 40, pixelFormat) };
                    const input = await samplePatch(patch, toPhoto, 6, skipYield);
                    const { x, y } = applyTransform(toPhoto, {
                        x: (index % 6) + 0.5,
                        y: Math.floor(index / 6) + 0.5,
                    });
                    expect(toLevels(input.subarray(index * 3, index * 3 + 3))).toEqual([
                        expect.closeTo(getLevel((x - region.x) / 2, 29)),
                        expect.closeTo(getLevel((y - region.y) / 3, 39)),
                        expect.closeTo(200),
                    ]);
                }
            )
        );
    });
});

describe('reduction stages', () => {
    test('a 12-megapixel photo reaches its working size in one step', () => {
        const working = { width: 1512, height: 2016 };
        expect(getReductionStages({ width: 3024, height: 4032 }, working)).toEqual([working]);
    });

    test('they end at the size asked for, and none more than halves a side', () => {
        const side = fc.integer({ min: 1, max: 8000 });
        const size = fc.record({ width: side, height: side });
        fc.assert(
            fc.property(size, size, (from, to) => {
                const stages = getReductionStages(from, to);
                expect(stages.at(-1)).toEqual(to);
                for (const [index, stage] of stages.entries()) {
                    const before = stages[index - 1] ?? from;
                    expect(stage.width * 2).toBeGreaterThanOrEqual(before.width);
                    expect(stage.height * 2).toBeGreaterThanOrEqual(before.height);
                }
            })
        );
    });
});

describe('image operations', () => {
    test('a large photo is reduced for analysis, and a small one is not enlarged', async () => {
        const sizes = { large: { width: 6000, height: 8000 }, small: { width: 640, height: 480 } };
        const images = createImageOperations({
            decode: async (uri) => createNoiseBitmap(sizes[uri]),
        });
        expect(await images.open('large')).toMatchObject({ width: 1512, height: 2016 });
        expect(await images.open('small')).toMatchObject(sizes.small);
    });

    test('decodes one photo at a time, also after a decode error', async () => {
        const unreleased = new Set();
        const liveCountAtEachDecode = [];
        const images = createImageOperations({
            async decode(uri) {
                liveCountAtEachDecode.push(
                    [...unreleased].filter(({ width }) => width === 4032).length
                );
                if (uri === 'damaged') throw new Error('Not a JPEG');
                return createNoiseBitmap({ width: 4032, height: 3024 }, { unreleased });
            },
        });
        const thumbnail = { width: 400, height: 300 };
        const results = await Promise.allSettled([
            images.resize('first', thumbnail),
            images.open('first'),
            images.open('damaged'),
            images.resize('second', thumbnail),
        ]);
        expect(results.map(({ status }) => status)).toEqual([
            'fulfilled',
            'fulfilled',
            'rejected',
            'fulfilled',
        ]);
        expect(liveCountAtEachDecode).toEqual([0, 0, 0, 0]);
        expect([...unreleased]).toEqual([results[1].value]);
    });
});
