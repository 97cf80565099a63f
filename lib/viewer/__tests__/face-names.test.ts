import fc from 'fast-check';
import { applyDraft, faceNamesOf, withName } from '../utils/face-names';

const stamp = { now: '2024-09-12T09:30:00Z', newId: () => 'new' };
const NONE = new Map();

/** Faces from the left: 'mia' is named, 'mia?' suggested and '' neither. Their ids are '0', '1', … */
function photoOf(faces, otherTags = []) {
    const linked = (face) => (face === '' || face.endsWith('?') ? null : face);
    return {
        photo: { id: 'photo' },
        tags: [...faces.filter(linked), ...otherTags].map((childId) => ({
            childId,
            source: 'manual',
        })),
        faces: faces.map((face, at) => ({
            id: String(at),
            box: { x: at / 10 },
            matchable: true,
            childId: linked(face),
        })),
        suggestions: faces.flatMap((face, at) =>
            face.endsWith('?')
                ? { id: `s${at}`, faceId: String(at), childId: face.slice(0, -1), state: 'pending' }
                : []
        ),
    };
}

const shown = (entry, draft = NONE) =>
    faceNamesOf(entry, draft).map(
        ({ childId, suggestedChildId }) =>
            childId ?? (suggestedChildId ? `${suggestedChildId}?` : '')
    );
const tagsOf = ({ tags }) => Object.fromEntries(tags.map((tag) => [tag.childId, tag.source]));

test('accepting one suggestion leaves the other pending and unapplied', () => {
    const entry = photoOf(['mia?', 'leo?']);
    const saved = applyDraft(entry, withName(entry, NONE, '0', 'mia'), stamp);
    expect(shown(saved)).toEqual(['mia', 'leo?']);
    expect(tagsOf(saved)).toEqual({ mia: 'suggestion' });
});

test('taking back an unsaved accept brings the suggestion back and leaves nothing to save', () => {
    const entry = photoOf(['mia?']);
    const draft = withName(entry, withName(entry, NONE, '0', 'mia'), '0', null);
    expect(draft.size).toBe(0);
    expect(shown(entry, draft)).toEqual(['mia?']);
});

test.each(['mia', 'mia?'])('naming a second face Mia takes "%s" off the first', (first) => {
    const entry = photoOf([first, '']);
    expect(shown(entry, withName(entry, NONE, '1', 'mia'))).toEqual(['', 'mia']);
});

test('one face with one tag shows that name, and changing it changes the tag', () => {
    const entry = photoOf([''], ['mia']);
    const tagsAfter = (childId) =>
        tagsOf(applyDraft(entry, withName(entry, NONE, '0', childId), stamp));
    expect(shown(entry)).toEqual(['mia']);
    expect(tagsAfter('leo')).toEqual({ leo: 'manual' });
    expect(tagsAfter(null)).toEqual({});
});

test('Save stores the names on screen, and tags no child whom she did not choose', () => {
    const children = ['mia', 'leo', 'ava', 'sam'];
    const photos = fc
        .tuple(...children.map((id) => fc.constantFrom('', id, `${id}?`)))
        .map((faces) => photoOf(faces));
    const choices = fc.array(fc.tuple(fc.nat(3).map(String), fc.constantFrom(null, ...children)));
    fc.assert(
        fc.property(photos, choices, (entry, chosen) => {
            const draft = chosen.reduce((next, choice) => withName(entry, next, ...choice), NONE);
            const names = faceNamesOf(entry, draft).map(({ childId }) => childId);
            const saved = applyDraft(entry, draft, stamp);
            expect(saved.faces.map(({ childId }) => childId)).toEqual(names);
            const tagged = Object.keys(tagsOf(saved));
            expect(tagged.sort()).toEqual(names.filter(Boolean).sort());
            const allowed = [
                ...Object.keys(tagsOf(entry)),
                ...chosen.map(([, childId]) => childId),
            ];
            expect(allowed).toEqual(expect.arrayContaining(tagged));
        })
    );
});
