import fc from 'fast-check';
import { acceptSuggestion, rejectSuggestion, undoReject } from '@/lib/catalog/rules/review';
import { changeTags } from '@/lib/catalog/rules/tagging';
import { RIVAL_ALLOWANCE } from '@/lib/faces/rival-allowance';
import { describeSuggestions, entryWith, stamp } from '@/test/fakes/photo-entry';
import { createCentroidTable } from '../utils/centroid-table';
import { applyMatches, matchFace } from '../utils/suggestion-rule';

/** Takes `[score, referenceCount]` by child id. */
function winnerAmong(children) {
    const centroids = Object.entries(children).map(([childId, [score, referenceCount]]) => ({
        childId,
        referenceCount,
        direction: Float32Array.of(score, Math.sqrt(1 - score ** 2)),
    }));
    return matchFace(Float32Array.of(1, 0), centroids)?.childId;
}

/** Takes `[childId, score]` by face id. */
function matched(entry, matches) {
    const byFace = Object.entries(matches).map(([id, [childId, score]]) => [
        id,
        { childId, score },
    ]);
    return applyMatches(entry, new Map(byFace), stamp.newId);
}

describe('the formula', () => {
    test.each([
        ['exactly 0.80', { mia: [0.8, 3] }, 'mia'],
        ['just under 0.80', { mia: [0.7999, 3] }, undefined],
        ['a margin of exactly 0.08', { leo: [0.82, 3], mia: [0.9, 3] }, 'mia'],
        ['a margin just under 0.08', { mia: [0.9, 3], leo: [0.8201, 3] }, undefined],
        ['a rival under 0.80', { mia: [0.82, 3], leo: [0.78, 3] }, undefined],
        ['two references', { mia: [0.99, 2] }, undefined],
        ['no children', {}, undefined],
    ])('%s', (_, children, expected) => {
        expect(winnerAmong(children)).toBe(expected);
    });

    test.each([1, 2])('a rival with %i references has its score raised', (count) => {
        const edge = 0.9 - 0.08 - RIVAL_ALLOWANCE[count];
        expect(winnerAmong({ mia: [0.9, 3], leo: [edge + 0.001, count] })).toBeUndefined();
        expect(winnerAmong({ mia: [0.9, 3], leo: [edge - 0.001, count] })).toBe('mia');
        expect(winnerAmong({ mia: [0.9, 3], leo: [edge + 0.001, 3] })).toBe('mia');
    });

    test('gives the child who beats every other, in whatever order they come', () => {
        const child = fc.tuple(
            fc.integer({ min: 600, max: 1000 }).map((thousandths) => thousandths / 1000),
            fc.integer({ min: 1, max: 6 })
        );
        fc.assert(
            fc.property(fc.array(child, { maxLength: 5 }), (children) => {
                const beats = (score, [rival, count]) =>
                    score - rival - (RIVAL_ALLOWANCE[count] ?? 0) > 0.07999;
                const index = children.findIndex(
                    ([score, count], i) =>
                        count >= 3 &&
                        score >= 0.8 &&
                        children.every((rival, j) => i === j || beats(score, rival))
                );
                expect(winnerAmong({ ...children })).toBe(index < 0 ? undefined : String(index));
            }),
            { numRuns: 1000 }
        );
    });
});

describe('the exclusions', () => {
    const pair = entryWith({ faces: ['a', 'b'], pending: { a: 'mia', b: 'leo' } });

    test('a tagged photo and a blurred face get no suggestion', () => {
        const tagged = entryWith({ faces: ['a'], tags: ['leo'] });
        const blurred = entryWith({ faces: ['blurred'] });
        expect(matched(tagged, { a: ['mia', 0.9] })).toBe(tagged);
        expect(matched(blurred, { blurred: ['mia', 0.9] })).toBe(blurred);
    });

    test('a score that has only drifted changes nothing', () => {
        expect(matched(pair, { a: ['mia', 0.83], b: ['leo', 0.97] })).toBe(pair);
    });

    test('on a partly accepted photo a suggestion can stay or go, but not be replaced', () => {
        const partly = acceptSuggestion(pair, 'a:mia', stamp);
        expect(matched(partly, { a: ['leo', 0.99], b: ['leo', 0.9] })).toBe(partly);
        expect(describeSuggestions(matched(partly, { b: ['zoe', 0.9] }))).toEqual([
            'a:mia accepted',
        ]);
    });

    test('a suggestion rejected by tagging returns once the photo has no tags', () => {
        const tagged = changeTags(pair, { add: ['zoe'], remove: [] }, stamp);
        const bare = changeTags(tagged, { add: [], remove: ['zoe'] }, stamp);
        expect(describeSuggestions(matched(bare, { a: ['mia', 0.9] }))).toEqual([
            'b:leo rejected by tagging',
            'a:mia pending',
        ]);
    });

    test('Reject passes the name to the next best face, and Undo takes it back', () => {
        const matches = { a: ['mia', 0.9], b: ['mia', 0.85] };
        const first = entryWith({ faces: ['a', 'b'], pending: { a: 'mia' } });
        const second = matched(rejectSuggestion(first, 'a:mia'), matches);
        expect(describeSuggestions(second)).toEqual(['a:mia rejected by teacher', 'b:mia pending']);
        expect(undoReject(second, 'a:mia')).toEqual(first);
    });
});

test('running centroids equal the mean of the references that are left', () => {
    const reference = fc.record({
        childId: fc.constantFrom('mia', 'leo'),
        embedding: fc.float32Array({ min: 0.125, max: 1, noNaN: true, minLength: 3, maxLength: 3 }),
    });
    const change = fc.tuple(
        fc.constantFrom('mon', 'tue', 'wed'),
        fc.array(reference, { maxLength: 3 })
    );
    fc.assert(
        fc.property(fc.array(change), (changes) => {
            const table = createCentroidTable();
            for (const [day, references] of changes) {
                table.setDay(day, references);
                table.centroids();
            }
            const left = [...new Map(changes).values()].flat();
            expect(table.centroids()).toHaveLength(new Set(left.map((each) => each.childId)).size);
            for (const { childId, referenceCount, direction } of table.centroids()) {
                const own = left.filter((each) => each.childId === childId);
                const sum = [0, 1, 2].map((i) =>
                    own.reduce((total, each) => total + each.embedding[i], 0)
                );
                expect(referenceCount).toBe(own.length);
                expect([...direction]).toEqual(
                    sum.map((each) => expect.closeTo(each / Math.hypot(...sum), 5))
                );
            }
        })
    );
});
