import fc from 'fast-check';
import { getOrOpenCatalog } from '@/lib/catalog/open-catalog';
import { createMemoryFiles, type MemoryFiles } from '@/test/fakes/memory-files';
import {
    createFakeThumbnailer,
    nextTestId,
    openTestCatalog,
    settle,
    startTestCatalog,
} from '@/test/fakes/test-catalog';
import {
    copyOfDisk,
    entriesOf,
    expectNothingDangling,
    idsOf,
    MONDAY,
    TUESDAY,
    urisMatching,
} from './inspect';

/** Two photos on each of two days, all tagged with Mia, and no thumbnails. */
async function createLibrary() {
    const { catalog, files, capture, tag } = await openTestCatalog();
    const mia = await catalog.addChild('Mia');
    const noah = await catalog.addChild('Noah');
    for (const takenAt of [MONDAY, MONDAY, TUESDAY, TUESDAY]) await capture({ takenAt });
    await tag(idsOf(catalog), mia.id);
    await settle();
    for (const uri of urisMatching(files, /thumb/)) await files.remove(uri);
    return { disk: files, mia, noah, photoIds: idsOf(catalog) };
}

test('concurrent writes during loading all persist, in any order of file operations', async () => {
    const { disk, mia, noah, photoIds } = await createLibrary();
    const deletedIds = [photoIds[0], photoIds[2]];
    const keptIds = [photoIds[1], photoIds[3]];
    const actions = [
        (app) => app.capture({ takenAt: MONDAY }),
        (app) => app.capture({ takenAt: TUESDAY }),
        (app) => app.capture(),
        (app) => app.tag(photoIds, noah.id),
        (app) => app.analyze(deletedIds[0], [{}]),
        (app) => app.analyze(keptIds[1], [{}]),
        (app) => app.catalog.deletePhotos(deletedIds),
        (app) => app.catalog.deleteChild(mia.id),
    ];

    await fc.assert(
        fc.asyncProperty(fc.scheduler(), async (scheduler) => {
            const waitForScheduler = () => scheduler.schedule(Promise.resolve(undefined));
            const files = copyOfDisk(disk);
            files.intercept = waitForScheduler;
            const app = startTestCatalog({ files });
            const writes = actions.map((action) => waitForScheduler().then(() => action(app)));
            await scheduler.waitFor(Promise.all([app.catalog.loaded, ...writes]));
            files.intercept = undefined;
            await scheduler.waitIdle();
            await settle();

            expect(app.catalog.count('all')).toBe(5);
            expect(app.catalog.children()).toEqual([noah]);
            expect(idsOf(app.catalog, `child:${noah.id}`)).toEqual(keptIds);
            expect(app.catalog.entry(keptIds[1]).faces).toHaveLength(1);
            await expectNothingDangling(app);
            expect(entriesOf((await app.reopen()).catalog)).toEqual(entriesOf(app.catalog));
        })
    );
});

describe('getOrOpenCatalog', () => {
    const getCatalog = (files: MemoryFiles) =>
        getOrOpenCatalog({ files, thumbnailer: createFakeThumbnailer(files), newId: nextTestId });

    test('returns the catalog that is already open on the same files', () => {
        const files = createMemoryFiles();
        expect(getCatalog(files)).toBe(getCatalog(files));
    });

    test('loads again if the previous catalog was unreadable', async () => {
        const files = createMemoryFiles();
        files.intercept = () => 'fail';
        await getCatalog(files).loaded;
        files.intercept = undefined;
        const catalog = getCatalog(files);
        await catalog.loaded;
        expect(catalog.status()).toBe('ready');
    });
});
