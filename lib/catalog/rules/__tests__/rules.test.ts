import { describeSuggestions, entryWith, stamp } from '@/test/fakes/photo-entry';
import { referencesOf, removeReference } from '../references';
import { acceptSuggestion, rejectSuggestion, undoAccept, undoReject } from '../review';
import { changeTags, nameFaces, withoutChild } from '../tagging';

const tag = (entry, ...add) => changeTags(entry, { add, remove: [] }, stamp);
const untag = (entry, ...remove) => changeTags(entry, { add: [], remove }, stamp);
const name = (entry, names) => nameFaces(entry, new Map(Object.entries(names)), stamp);
const accept = (entry, id) => acceptSuggestion(entry, id, stamp);
const tagsOf = ({ tags }) => tags.map(({ childId, source }) => `${childId} ${source}`);
const linksOf = ({ faces }) => faces.map(({ childId }) => childId);
const taught = (entry) => referencesOf(entry).map(({ face, childId }) => `${face.id}:${childId}`);

const portrait = entryWith({ faces: ['a'], pending: { a: 'mia' } });
const group = entryWith({ faces: ['a', 'b', 'c'], pending: { a: 'mia', b: 'leo' } });

test('a rule with nothing to do gives the same entry back, so nothing is written', () => {
    const entry = accept(group, 'a:mia');
    for (const result of [
        tag(entry, 'mia'),
        untag(entry, 'zoe'),
        name(entry, { a: 'mia', c: null, gone: 'zoe' }),
        withoutChild(entry, 'zoe'),
        accept(entry, 'a:mia'),
        accept(entry, 'gone'),
        rejectSuggestion(entry, 'a:mia'),
        undoAccept(entry, 'b:leo'),
        undoReject(entry, 'b:leo'),
        removeReference(entry, 'gone'),
    ]) {
        expect(result).toBe(entry);
    }
});

describe('reviewing', () => {
    test('Accept tags the photo, links the face and leaves the other faces pending', () => {
        const entry = accept(group, 'a:mia');
        expect(tagsOf(entry)).toEqual(['mia suggestion']);
        expect(linksOf(entry)).toEqual(['mia', null, null]);
        expect(describeSuggestions(entry)).toEqual(['a:mia accepted', 'b:leo pending']);
    });

    test('a rejected suggestion makes no tag and can no longer be accepted', () => {
        const entry = accept(rejectSuggestion(portrait, 'a:mia'), 'a:mia');
        expect(entry.tags).toEqual([]);
        expect(describeSuggestions(entry)).toEqual(['a:mia rejected by teacher']);
    });

    test('Undo restores the entry exactly', () => {
        const partly = accept(group, 'b:leo');
        expect(undoAccept(accept(partly, 'a:mia'), 'a:mia')).toEqual(partly);
        expect(undoReject(rejectSuggestion(partly, 'a:mia'), 'a:mia')).toEqual(partly);
    });

    test('Undo leaves what she did to the photo afterwards', () => {
        const entry = undoAccept(accept(accept(group, 'a:mia'), 'b:leo'), 'a:mia');
        expect(tagsOf(entry)).toEqual(['leo suggestion']);
        expect(describeSuggestions(entry)).toEqual(['a:mia pending', 'b:leo accepted']);
    });

    test('undoing a Reject does not ask again about a child she has since tagged', () => {
        const entry = undoReject(tag(rejectSuggestion(portrait, 'a:mia'), 'mia'), 'a:mia');
        expect(describeSuggestions(entry)).toEqual(['a:mia rejected by tagging']);
    });
});

describe('tagging by hand', () => {
    test('rejects every pending suggestion, but not for good', () => {
        expect(describeSuggestions(tag(group, 'mia'))).toEqual([
            'a:mia rejected by tagging',
            'b:leo rejected by tagging',
        ]);
    });

    test('removing an accepted tag unlinks the face and counts as Reject', () => {
        const entry = untag(accept(group, 'a:mia'), 'mia');
        expect(linksOf(entry)).toEqual([null, null, null]);
        expect(describeSuggestions(entry)).toEqual(['a:mia rejected by teacher', 'b:leo pending']);
    });

    test('a deleted child leaves no tag, link or suggestion', () => {
        const entry = withoutChild(accept(group, 'a:mia'), 'mia');
        expect(JSON.stringify(entry)).not.toContain('mia');
        expect(describeSuggestions(entry)).toEqual(['b:leo pending']);
    });
});

describe('naming faces', () => {
    test('the pending name counts as Accept', () => {
        const entry = name(group, { a: 'mia' });
        expect(tagsOf(entry)).toEqual(['mia suggestion']);
        expect(describeSuggestions(entry)).toEqual(['a:mia accepted', 'b:leo pending']);
    });

    test('any other name is tagging by hand, after the accepts of the same Save', () => {
        const entry = name(group, { c: 'zoe', a: 'mia' });
        expect(tagsOf(entry)).toEqual(['zoe manual', 'mia suggestion']);
        expect(describeSuggestions(entry)).toEqual(['a:mia accepted', 'b:leo rejected by tagging']);
    });

    test('a name given to a second face moves there', () => {
        const entry = name(accept(group, 'a:mia'), { c: 'mia' });
        expect(linksOf(entry)).toEqual([null, null, 'mia']);
        expect(tagsOf(entry)).toEqual(['mia manual']);
        expect(describeSuggestions(entry)).toContain('a:mia rejected by teacher');
    });

    test('twins swap names in one Save and keep their tags', () => {
        const named = name(group, { a: 'ida', b: 'ada' });
        const swapped = name(named, { a: 'ada', b: 'ida' });
        expect(linksOf(swapped)).toEqual(['ada', 'ida', null]);
        expect(swapped.tags).toEqual(named.tags);
    });

    test('a name that is removed or replaced takes its tag with it', () => {
        const named = name(group, { a: 'ida', b: 'ada' });
        expect(tagsOf(name(named, { a: null, b: 'zoe' }))).toEqual(['zoe manual']);
    });
});

describe('references', () => {
    test.each([
        ['one face and one tag', { faces: ['a'], tags: ['mia'] }, ['a:mia']],
        ['two faces and one tag', { faces: ['a', 'blurred'], tags: ['mia'] }, []],
        ['one face and two tags', { faces: ['a'], tags: ['mia', 'leo'] }, []],
        ['a blurred face', { faces: ['blurred'], tags: ['mia'] }, []],
        ['a pending suggestion', { faces: ['a'], pending: { a: 'mia' } }, []],
    ])('%s', (_, sketch, expected) => {
        expect(taught(entryWith(sketch))).toEqual(expected);
    });

    test('every clear face that she names in a group is one', () => {
        const entry = name(entryWith({ faces: ['a', 'blurred'] }), { a: 'mia', blurred: 'leo' });
        expect(tagsOf(entry)).toEqual(['mia manual', 'leo manual']);
        expect(taught(entry)).toEqual(['a:mia']);
    });

    test('a face she rejected for a child is not implied by that child’s tag', () => {
        expect(taught(tag(portrait, 'mia'))).toEqual(['a:mia']);
        expect(taught(tag(rejectSuggestion(portrait, 'a:mia'), 'mia'))).toEqual([]);
    });

    test('a photo that got down to one tag teaches nothing until she says who it is', () => {
        const both = entryWith({ faces: ['a'], tags: ['mia', 'leo'] });
        const one = untag(both, 'leo');
        expect(taught(one)).toEqual([]);
        expect(taught(withoutChild(both, 'leo'))).toEqual([]);
        expect(taught(name(one, { a: 'mia' }))).toEqual(['a:mia']);
        expect(taught(tag(untag(one, 'mia'), 'zoe'))).toEqual(['a:zoe']);
    });

    test('nor does one that lost its other tag before it was analysed', () => {
        const unanalysed = untag(entryWith({ tags: ['mia', 'leo'] }), 'leo');
        expect(taught({ ...unanalysed, faces: portrait.faces })).toEqual([]);
    });

    test('correcting the only tag teaches the new child', () => {
        const wrong = entryWith({ faces: ['a'], tags: ['mia'] });
        expect(taught(changeTags(wrong, { add: ['leo'], remove: ['mia'] }, stamp))).toEqual([
            'a:leo',
        ]);
    });

    test('removing one keeps the tag', () => {
        const accepted = accept(portrait, 'a:mia');
        const entry = removeReference(accepted, 'a');
        expect(taught(entry)).toEqual([]);
        expect(entry.tags).toEqual(accepted.tags);
    });
});
