import fc from 'fast-check';
import { referencesOf, removeReference } from '@/lib/catalog/rules/references';
import { stampFrom } from '@/lib/catalog/rules/stamp';
import { nameFaces } from '@/lib/catalog/rules/tagging';
import { type Classroom, closeClassrooms, openClassroom } from '@/test/fakes/classroom';
import { createCentroidTable } from '../utils/centroid-table';
import { saveDecision } from '../utils/decisions';
import { applyMatches, matchFace } from '../utils/suggestion-rule';

const MIA = { look: [1] };
const LEO = { look: [0, 1] };
const MIAS_TWIN = { look: [0.95, 0, 0.31] };
const COLLEAGUE = { look: [0, 0, 0, 1] };
const FACES = [MIA, MIA, LEO, LEO, MIAS_TWIN, COLLEAGUE, { ...MIA, matchable: false }];

let room: Classroom;
/** Her decisions that can still be undone, the latest last. */
let decisions = [];
/** The `face child` pairs that she has rejected. */
let rejectedPairs = new Set();
/** Shows that the runs did reach each kind of event. */
const events = [];

const pick = (list, number) => list[number % list.length];
const pairOf = ({ faceId, childId }) => `${faceId} ${childId}`;
const tagOf = ({ photoId, childId }) => `${photoId} ${childId}`;
const isPending = ({ state }) => state === 'pending';
const see = (event) => events.push(event);

/** Each gives the tags that she asked for, if any. */
const ACTIONS = {
    async capture({ numbers }) {
        await room.shoot(
            numbers.slice(numbers[0] % 3).map((n) => pick(FACES, n)),
            numbers[1] % 3
        );
    },
    analyse: () => room.queue.flush(),
    async match() {
        await room.finishBackgroundWork();
        await expectSameAsMatchingFromScratch();
    },
    async tag({ photoId, childId }) {
        await room.tag([photoId], childId);
        return [{ photoId, childId }];
    },
    async untag({ entry, numbers }) {
        const tag = pick(entry.tags, numbers[1]);
        if (!tag) return;
        const accepted = entry.suggestions.find(
            (each) => each.state === 'accepted' && each.childId === tag.childId
        );
        if (accepted) rejectedPairs.add(pairOf(accepted));
        await room.untag([tag.photoId], tag.childId);
    },
    async name({ entry, photoId, childId, faceId, numbers }) {
        const name = numbers[2] % 5 === 0 ? null : childId;
        const names = new Map([[faceId, name]]);
        for (const accepted of entry.suggestions.filter(({ state }) => state === 'accepted')) {
            const isFaceRenamed = accepted.faceId === faceId && accepted.childId !== name;
            const isNameMoved = accepted.faceId !== faceId && accepted.childId === name;
            if (isFaceRenamed || isNameMoved) rejectedPairs.add(pairOf(accepted));
        }
        await room.catalog.update([photoId], (current) =>
            nameFaces(current, names, stampFrom(room.catalog))
        );
        return faceId && name ? [{ photoId, childId }] : [];
    },
    async removeReference({ photoId, faceId }) {
        await room.catalog.update([photoId], (entry) => removeReference(entry, faceId));
    },
    accept: ({ card }) => decide('accepted', card),
    reject: ({ card }) => decide('rejected', card),
    acceptAll: ({ childId }) =>
        decide(
            'accepted',
            room.pending().filter((each) => each.childId === childId)
        ),
    async decideAndUndo({ card, numbers }) {
        const before = room.entries();
        const { count, undo } = await saveDecision(
            room.catalog,
            pick(['accepted', 'rejected'], numbers[2]),
            card
        );
        await undo();
        expect(room.entries()).toEqual(before);
        if (count > 0) see('prompt undo');
    },
    async undo() {
        const decision = decisions.pop();
        if (!decision) return;
        const isDecided = ({ photo }) =>
            decision.suggestions.some(({ photoId }) => photoId === photo.id);
        const otherTags = () =>
            room
                .entries()
                .flatMap(({ tags }) => tags)
                .filter((tag) => !decision.suggestions.map(tagOf).includes(tagOf(tag)));
        const bystanders = () => [
            room.entries().filter((entry) => !isDecided(entry)),
            otherTags(),
            room.entries().length,
        ];
        const before = bystanders();
        await decision.undo();
        expect(bystanders()).toEqual(before);
        if (decision.verdict === 'rejected') rejectedPairs.delete(pairOf(decision.suggestions[0]));
        see('late undo');
    },
    deletePhoto: ({ photoId }) => room.catalog.deletePhotos([photoId]),
    async replaceChild({ childId }) {
        const { name } = room.catalog.child(childId);
        await room.catalog.deleteChild(childId);
        await room.catalog.addChild(name);
    },
    async restart() {
        const before = room.entries();
        room = await room.restart();
        decisions = [];
        expect(room.entries()).toEqual(before);
    },
};

const WEIGHTS = { capture: 6, match: 8, accept: 4, untag: 4, replaceChild: 1 };
const anyStep = fc.tuple(
    fc.constantFrom(
        ...Object.keys(ACTIONS).flatMap((name) => Array(WEIGHTS[name] ?? 3).fill(name))
    ),
    fc.tuple(fc.nat(999), fc.nat(999), fc.nat(999))
);

afterEach(closeClassrooms);

test('no sequence of actions breaks the rules', async () => {
    await fc.assert(
        fc.asyncProperty(
            fc.array(fc.noBias(anyStep), { maxLength: 40, size: 'max' }),
            async (steps) => {
                await setUpClass();
                for (const [name, numbers] of steps) await runStep(name, numbers);
            }
        ),
        { numRuns: 100 }
    );
    for (const event of [
        'accepted',
        'rejected',
        'prompt undo',
        'late undo',
        'offered',
        'withdrawn',
    ]) {
        expect([event, events.filter((each) => each === event).length > 10]).toEqual([event, true]);
    }
}, 120_000);

async function setUpClass() {
    closeClassrooms();
    room = await openClassroom({ worksOnlyWhenAsked: true });
    decisions = [];
    rejectedPairs = new Set();
    await room.teach('Mia', MIA);
    await room.teach('Leo', LEO);
    await room.catalog.addChild('Ida');
    for (const faces of [[MIA], [MIA, LEO], [MIAS_TWIN, MIA, LEO]])
        await room.shoot(faces, faces.length);
    await room.finishBackgroundWork();
}

async function runStep(name, numbers) {
    const before = new Map(room.entries().map((entry) => [entry.photo.id, entry]));
    const entry = pick(room.entries(), numbers[0]);
    const asked = await ACTIONS[entry ? name : 'capture']({
        numbers,
        entry,
        photoId: entry?.photo.id,
        faceId: entry && pick(entry.faces, numbers[2])?.id,
        childId: pick(room.catalog.children(), numbers[1]).id,
        card: [pick(room.pending(), numbers[0]) ?? []].flat(),
    });

    const askedTags = (asked ?? []).map(tagOf);
    const tags = room.entries().flatMap((each) => each.tags.map(tagOf));
    const oldTags = [...before.values()].flatMap((each) => each.tags.map(tagOf));
    const broken = room
        .entries()
        .flatMap((after) => brokenRules(name, before.get(after.photo.id), after));
    expect({
        broken,
        unaskedTags: tags.filter((tag) => !oldTags.includes(tag) && !askedTags.includes(tag)),
        missingTags: askedTags.filter((tag) => !tags.includes(tag)),
        badge: room.catalog.pendingSuggestionCount(),
    }).toEqual({ broken: [], unaskedTags: [], missingTags: [], badge: room.pending().length });
}

async function decide(verdict, suggestions) {
    if (suggestions.length === 0) return [];
    const { undo } = await saveDecision(room.catalog, verdict, suggestions);
    decisions.push({ verdict, suggestions, undo });
    see(verdict);
    if (verdict === 'accepted') return suggestions;
    rejectedPairs.add(pairOf(suggestions[0]));
    return [];
}

function brokenRules(action, before, { photo, tags, faces, suggestions }) {
    const pending = suggestions.filter(isPending);
    const pendingBefore = before?.suggestions.filter(isPending).map(pairOf) ?? [];
    const gained = pending.filter((each) => !pendingBefore.includes(pairOf(each)));
    if (action === 'match' && gained.length > 0) see('offered');
    if (action === 'match' && pending.length < pendingBefore.length) see('withdrawn');

    const taggedIds = tags.map(({ childId }) => childId);
    const linkedIds = faces.flatMap(({ childId }) => childId ?? []);
    const faceOf = ({ faceId }) => faces.find(({ id }) => id === faceId);
    const areDistinct = (list) => new Set(list).size === list.length;
    const rules = {
        'no tagged photo gains a suggestion': action === 'undo' || !tags.length || !gained.length,
        'no rejected pair returns': !pending.some((each) => rejectedPairs.has(pairOf(each))),
        'exactly her own rejections are permanent': suggestions.every(
            (each) => (each.rejectedBy === 'teacher') === rejectedPairs.has(pairOf(each))
        ),
        'records point at their photo': [...tags, ...faces, ...suggestions].every(
            ({ photoId }) => photoId === photo.id
        ),
        'records point at a child': [...tags, ...suggestions].every(({ childId }) =>
            room.catalog.child(childId)
        ),
        'suggestions point at a face': suggestions.every(faceOf),
        'a linked face has its tag': linkedIds.every((id) => taggedIds.includes(id)),
        'an accepted face is linked': suggestions.every(
            (each) => each.state !== 'accepted' || faceOf(each)?.childId === each.childId
        ),
        'only open questions are pending': pending.every(
            (each) =>
                faceOf(each)?.matchable &&
                !faceOf(each).childId &&
                !taggedIds.includes(each.childId)
        ),
        'nothing is there twice': [
            taggedIds,
            linkedIds,
            suggestions.map(pairOf),
            pending.map(({ childId }) => childId),
            pending.map(({ faceId }) => faceId),
        ].every(areDistinct),
    };
    return Object.keys(rules).filter((rule) => !rules[rule]);
}

/** The matcher works from changes; this reads the whole library instead. */
async function expectSameAsMatchingFromScratch() {
    const entries = room.entries();
    const embeddings = await room.catalog.readEmbeddings(entries.map(({ photo }) => photo.id));
    const table = createCentroidTable();
    table.setDay(
        'all',
        entries
            .flatMap(referencesOf)
            .map(({ childId, face }) => ({ childId, embedding: embeddings.get(face.id) }))
    );
    const matches = new Map(
        [...embeddings].map(([id, embedding]) => [id, matchFace(embedding, table.centroids())])
    );
    expect(entries.filter((entry) => applyMatches(entry, matches, () => '') !== entry)).toEqual([]);
}
