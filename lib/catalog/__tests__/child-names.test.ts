import fc from 'fast-check';
import { ChildNameError, checkChildName } from '@/lib/catalog/child-name';
import { openTestCatalog } from '@/test/fakes/test-catalog';

function refusalOf(typedName: string, ...others: string[]) {
    try {
        checkChildName(
            typedName,
            others.map((name) => ({ id: name, name, createdAt: '' }))
        );
        return undefined;
    } catch (error) {
        if (!(error instanceof ChildNameError)) throw error;
        return error.reason;
    }
}

test.each([
    ['  Mia\n', 'Mia'],
    ['Zoe\u0308', 'Zo\u00eb'],
    ['Mia\r\nB', 'Mia B'],
    ['\u3000さくら\u3000', 'さくら'],
])('%j is stored as %j', (typed, stored) => {
    expect(checkChildName(typed, [])).toBe(stored);
});

test.each(['mIA', 'Ana  B', '山田\u3000花', 'ليلى', 'علی\u200cرضا', '👩‍👩‍👧', '%{count}', '<b>'])(
    '%j is stored as typed',
    (name) => expect(checkChildName(name, [])).toBe(name)
);

test.each([
    '',
    ' \t\n',
    '\u3000',
    '\u200b',
    '\u200d\ufe0f',
    '\u3164',
    '\u2800 \u202e',
    '\u{e0041}',
])('%j is empty', (name) => expect(refusalOf(name)).toBe('empty'));

test.each(['a', 'e\u0301', '𠮷', '🇯🇵', '👩🏽‍❤️‍💋‍👨🏿', 'कि'])(
    '%s counts as one character',
    (character) => {
        expect(refusalOf(` ${character.repeat(40)} `)).toBeUndefined();
        expect(refusalOf(character.repeat(41))).toBe('tooLong');
    }
);

test('one letter under thousands of accents is too long', () => {
    expect(refusalOf(`a${'\u0301'.repeat(5000)}`)).toBe('tooLong');
});

test.each([
    ['Mia', ' mia '],
    ['Mia', 'MIA'],
    ['Mia', 'Ｍｉａ'],
    ['Mia', 'Mi\u200ba'],
    ['Zo\u00eb', 'ZOE\u0308'],
    ['Mia B', 'Mia \u00a0 B'],
    ['ガク', 'ｶﾞｸ'],
    ['Weiß', 'WEISS'],
    ['Νίκος', 'ΝΊΚΟΣ'],
    ['İpek', 'ipek'],
    ["D'Arcy", 'D’Arcy'],
    ['❤️', '❤'],
])('%j and %j are duplicates', (existing, typed) => {
    expect(refusalOf(typed, existing)).toBe('duplicate');
});

test.each([
    ['Zoë', 'Zoe'],
    ['Mia', 'Mia B'],
    ['はな', 'ばな'],
    ['🐻', '🐼'],
])('%j and %j are different children', (existing, typed) => {
    expect(refusalOf(typed, existing)).toBeUndefined();
});

test('any accepted name is stable, and clashes with itself however it is retyped', () => {
    const anyText = fc.oneof(
        fc.string({ unit: 'grapheme' }),
        fc.string(),
        fc.string({ unit: 'binary' })
    );
    fc.assert(
        fc.property(anyText, (typed) => {
            fc.pre(refusalOf(typed) === undefined);
            const name = checkChildName(typed, []);
            expect(checkChildName(name, [])).toBe(name);
            const retyped = [name.toUpperCase(), name.toLowerCase(), ` ${name.normalize('NFD')} `];
            for (const other of retyped) expect(refusalOf(other, name)).toBe('duplicate');
        }),
        { numRuns: 500 }
    );
});

describe('in the catalog', () => {
    test('children are in alphabetical order, also after reopening', async () => {
        const app = await openTestCatalog();
        for (const name of ['zoe', 'Émile', 'Ben 10', 'ada', 'Ben 2'])
            await app.catalog.addChild(name);
        const { catalog } = await app.reopen();
        expect(catalog.children().map(({ name }) => name)).toEqual([
            'ada',
            'Ben 2',
            'Ben 10',
            'Émile',
            'zoe',
        ]);
        expect(catalog.children()).toEqual(app.catalog.children());
    });

    test('a child can take another case of their own name, but not another child’s', async () => {
        const { catalog } = await openTestCatalog();
        const mia = await catalog.addChild('mia');
        await catalog.addChild('Noah');
        await catalog.renameChild(mia.id, 'Mia');
        await expect(catalog.renameChild(mia.id, 'noah')).rejects.toMatchObject({
            reason: 'duplicate',
        });
        expect(catalog.child(mia.id)).toEqual({ ...mia, name: 'Mia' });
    });

    test('a double tap on Add makes one child', async () => {
        const { catalog } = await openTestCatalog();
        const [, second] = await Promise.allSettled([
            catalog.addChild('Mia'),
            catalog.addChild('Mia'),
        ]);
        expect(second).toEqual({ status: 'rejected', reason: new ChildNameError('duplicate') });
        expect(catalog.children()).toHaveLength(1);
    });
});
