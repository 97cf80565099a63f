import fc from 'fast-check';
import type { Catalog, PhotoFilter } from '@/lib/catalog/catalog';
import { captureDayOf, type PhotoEntry } from '@/lib/catalog/records';
import { referencesOf } from '@/lib/catalog/rules/references';
import { acceptSuggestion, isPending } from '@/lib/catalog/rules/review';
import { stampFrom } from '@/lib/catalog/rules/stamp';
import { changeTags } from '@/lib/catalog/rules/tagging';
import { openTestCatalog, settle, type TestCatalog } from '@/test/fakes/test-catalog';
import {
    entriesOf,
    expectNothingDangling,
    idsOf,
    later,
    MONDAY,
    suggest,
    TUESDAY,
} from './inspect';

interface Picks {
    photoIds: string[];
    childId: string;
    number: number;
}

const patchPhoto = (patch) => (entry) => ({ ...entry, photo: { ...entry.photo, ...patch } });

const ACTIONS: Record<string, (app: TestCatalog, picks: Picks) => Promise<unknown>> = {
    capture: (app, { number }) =>
        app.capture({ takenAt: later(MONDAY, { days: number % 4, minutes: number % 3 }) }),
    analyze: (app, { photoIds, number }) => app.analyze(photoIds[0], Array(number % 3).fill({})),
    tag: (app, { photoIds, childId }) => app.tag(photoIds, childId),
    untag: ({ catalog }, { photoIds, childId }) =>
        catalog.update(photoIds, (entry) =>
            changeTags(entry, { add: [], remove: [childId] }, stampFrom(catalog))
        ),
    async suggest(app, { photoIds: [photoId], childId }) {
        await app.analyze(photoId, [{}, {}]);
        await suggest(app.catalog, photoId, childId);
    },
    accept: ({ catalog }, { childId }) =>
        catalog.update(idsOf(catalog, `suggested:${childId}`), (entry) =>
            acceptSuggestion(entry, entry.suggestions[0].id, stampFrom(catalog))
        ),
    export: ({ catalog }, { photoIds }) =>
        catalog.update(photoIds, patchPhoto({ exportedAt: TUESDAY.toISOString() })),
    fail: ({ catalog }, { photoIds }) =>
        catalog.update(photoIds, patchPhoto({ analysisState: 'failed' })),
    deletePhoto: ({ catalog }, { photoIds }) => catalog.deletePhotos(photoIds.slice(0, 1)),
    async replaceChild({ catalog }, { childId }) {
        const { name } = catalog.child(childId);
        await catalog.deleteChild(childId);
        await catalog.addChild(name);
    },
};

function filterRules(childIds: Iterable<string>): [PhotoFilter, (entry: PhotoEntry) => boolean][] {
    const has = (records, id: string) => records.some(({ childId }) => childId === id);
    return [
        ['all', () => true],
        ['untagged', ({ tags }) => tags.length === 0],
        ['partlyTagged', ({ tags, faces }) => tags.length > 0 && faces.length > tags.length],
        ['unexported', ({ photo }) => !photo.exportedAt],
        ['analysisPending', ({ photo }) => photo.analysisState === 'pending'],
        ['analysisFailed', ({ photo }) => photo.analysisState === 'failed'],
        ...[...childIds].flatMap((id) => [
            [`child:${id}`, ({ tags }) => has(tags, id)],
            [`suggested:${id}`, ({ suggestions }) => has(suggestions.filter(isPending), id)],
            [`reference:${id}`, (entry) => has(referencesOf(entry), id)],
        ]),
    ];
}

/** `oldestFirst` is in the order of capture, which need not be that of the clock. */
function expectIndexesToMatch(catalog: Catalog, oldestFirst: PhotoEntry[], childIds: Set<string>) {
    const timeOf = ({ photo }: PhotoEntry) => Date.parse(photo.takenAt);
    const entries = oldestFirst.toReversed().sort((a, b) => timeOf(b) - timeOf(a));
    const expected = {};
    const found = {};
    for (const [filter, passes] of filterRules(childIds)) {
        const passing = entries.filter(passes);
        const photos = passing.map(({ photo }) => photo);
        const sections = [...new Set(photos.map(captureDayOf))].map((day) => ({
            day,
            photoIds: photos.filter((photo) => captureDayOf(photo) === day).map(({ id }) => id),
        }));
        expected[filter] = [sections, passing.length, photos[0]?.id];
        found[filter] = [
            catalog.sections(filter),
            catalog.count(filter),
            catalog.newest(filter)?.photo.id,
        ];
    }
    expect(found).toEqual(expected);
    expect(entriesOf(catalog)).toEqual(entries);
    const pending = entries.flatMap(({ suggestions }) => suggestions.filter(isPending));
    expect(catalog.pendingSuggestionCount()).toBe(pending.length);
    expect(catalog.totalBytes()).toBe(entries.reduce((sum, { photo }) => sum + photo.byteSize, 0));
}

test('after any actions, the indexes equal a recount of what was announced, and reopen so', async () => {
    const step = fc.record({
        action: fc.constantFrom('capture', 'capture', ...Object.keys(ACTIONS)),
        photos: fc.array(fc.nat(99), { minLength: 1, maxLength: 3 }),
        number: fc.nat(99),
    });
    await fc.assert(
        fc.asyncProperty(fc.array(step, { maxLength: 40, size: 'max' }), async (steps) => {
            const app = await openTestCatalog();
            const { catalog } = app;
            const announced = new Map<string, PhotoEntry>();
            catalog.subscribe((changes) => {
                for (const { before, after } of changes) {
                    expect(announced.get((before ?? after).photo.id)).toBe(before);
                    if (after) announced.set(after.photo.id, after);
                    else announced.delete(before.photo.id);
                }
            });
            for (const name of ['Mia', 'Noah']) await catalog.addChild(name);
            const childIds = new Set<string>();

            for (const { action, photos, number } of steps) {
                const all = idsOf(catalog);
                const photoIds = photos.map((pick) => all[pick % all.length] ?? 'gone');
                const childId = catalog.children()[number % 2].id;
                childIds.add(childId);
                await ACTIONS[action](app, { photoIds, childId, number });
                expectIndexesToMatch(catalog, [...announced.values()], childIds);
            }
            await settle();
            await expectNothingDangling(app);
            expectIndexesToMatch((await app.reopen()).catalog, [...announced.values()], childIds);
        }),
        { numRuns: 60 }
    );
});

test('a read gives the same object until its own content changes', async () => {
    const { catalog, capture, tag } = await openTestCatalog();
    const mia = await catalog.addChild('Mia');
    const monday = await capture({ takenAt: MONDAY });
    const tuesday = await capture({ takenAt: TUESDAY });
    const read = () => [
        catalog.sections('all'),
        catalog.sections('analysisFailed'),
        catalog.children(),
        catalog.entry(monday.photo.id),
    ];
    const before = read();
    const untagged = catalog.sections('untagged');

    await tag([tuesday.photo.id], mia.id);
    for (const [position, value] of read().entries()) expect(value).toBe(before[position]);
    expect(untagged).toHaveLength(2);
    expect(catalog.sections('untagged')).toHaveLength(1);
    expect(catalog.sections('untagged')[0]).toBe(untagged[1]);
});

test('a child’s avatar is their newest reference face', async () => {
    const { catalog, capture, analyze, tag } = await openTestCatalog();
    const mia = await catalog.addChild('Mia');
    expect(catalog.avatarFace(mia.id)).toBeUndefined();
    for (const faces of [[{}], [{}], [{}, {}]]) await analyze((await capture()).photo.id, faces);
    await tag(idsOf(catalog), mia.id);
    expect(catalog.avatarFace(mia.id)).toBe(entriesOf(catalog)[1].faces[0]);
});

test('embeddings come back exactly, each for its own face', async () => {
    const app = await openTestCatalog();
    const { photo } = await app.capture();
    const embeddings = [1, 2, 3].map((seed) =>
        Float32Array.from({ length: 128 }, (_, at) => Math.sin(seed * at) / 8)
    );
    await app.analyze(
        photo.id,
        embeddings.map((embedding) => ({ embedding }))
    );

    const { catalog } = await app.reopen();
    const found = await catalog.readEmbeddings([photo.id, 'gone']);
    expect(catalog.entry(photo.id).faces.map(({ id }) => found.get(id))).toEqual(embeddings);
});

test('an update that changes nothing writes nothing', async () => {
    const { catalog, files, capture } = await openTestCatalog();
    const { photo } = await capture();
    await settle();
    files.intercept = () => 'fail';
    expect(await catalog.update([photo.id, 'gone'], (entry) => entry)).toEqual([]);
});

test('a record that would not load again is refused before it is written', async () => {
    const app = await openTestCatalog();
    const entry = await app.capture();
    const box = { x: Number.NaN, y: 0, w: 1, h: 1 };
    await expect(app.analyze(entry.photo.id, [{ box }])).rejects.toMatchObject({
        reason: 'failed',
    });
    await settle();
    await expectNothingDangling(app);
    expect(entriesOf((await app.reopen()).catalog)).toEqual([entry]);
});
