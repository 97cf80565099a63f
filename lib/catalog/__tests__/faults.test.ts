import type { Catalog } from '@/lib/catalog/catalog';
import { outgoingFolder } from '@/lib/catalog/outgoing-folder';
import { acceptSuggestion } from '@/lib/catalog/rules/review';
import { stampFrom } from '@/lib/catalog/rules/stamp';
import { SaveError } from '@/lib/catalog/save-error';
import {
    createMemoryFiles,
    type Fault,
    type FileOperation,
    type MemoryFiles,
} from '@/test/fakes/memory-files';
import {
    openTestCatalog,
    settle,
    startTestCatalog,
    type TestCatalog,
} from '@/test/fakes/test-catalog';
import {
    copyOfDisk,
    expectNothingDangling,
    later,
    MONDAY,
    suggest,
    TUESDAY,
    urisMatching,
} from './inspect';

/** Besides one bad operation: the disk fills up there, or fails from there on. */
type Mishap = Fault | 'fillsUp' | 'keepsFailing';
type Classroom = Awaited<ReturnType<typeof setUpClassroom>>;

interface Scenario {
    act(app: TestCatalog, classroom: Classroom): Promise<unknown>;
    disk?: 'empty' | 'full';
}

const deletePhotos: Scenario['act'] = ({ catalog }, { alone, group }) =>
    catalog.deletePhotos([alone, group]);
const deleteChild: Scenario['act'] = ({ catalog }, { mia }) => catalog.deleteChild(mia);

const SCENARIOS: Record<string, Scenario> = {
    'the very first capture': { disk: 'empty', act: (app) => app.capture({ takenAt: MONDAY }) },
    'a capture on a new day': {
        act: (app) => app.capture({ takenAt: later(MONDAY, { days: 2 }) }),
    },
    'a capture': { act: (app) => app.capture({ takenAt: later(TUESDAY, { minutes: 30 }) }) },
    'an analysis': { act: (app, { fresh }) => app.analyze(fresh, [{}, {}]) },
    'a second analysis': { act: (app, { suggested }) => app.analyze(suggested, [{}, {}, {}]) },
    'tagging two days': { act: (app, { alone, fresh, noah }) => app.tag([alone, fresh], noah) },
    'an accept': {
        act: ({ catalog }, { suggested, suggestionId }) =>
            catalog.update([suggested], (entry) =>
                acceptSuggestion(entry, suggestionId, stampFrom(catalog))
            ),
    },
    'adding a child': { act: ({ catalog }) => catalog.addChild('Zoë') },
    'a rename': { act: ({ catalog }, { mia }) => catalog.renameChild(mia, 'Mía') },
    'deleting photos': { act: deletePhotos },
    'deleting photos on a full disk': { disk: 'full', act: deletePhotos },
    'deleting a child': { act: deleteChild },
    'deleting a child on a full disk': { disk: 'full', act: deleteChild },
};

const cutPoints = { inActions: 0, inRecoveries: 0 };
let classroom: Classroom;

beforeAll(async () => {
    classroom = await setUpClassroom();
});

afterAll(() => {
    const { inActions, inRecoveries } = cutPoints;
    process.stdout.write(
        `Cut points: ${inActions} in actions, ${inRecoveries} in the launch after a crash\n`
    );
});

describe.each(Object.entries(SCENARIOS))('%s', (_name, scenario) => {
    test('leaves the old state or the new, whichever file operation goes wrong', async () => {
        const { before, after, operations } = await rehearse(scenario);
        expect(after).not.toEqual(before);

        for (const [position, mishap] of mishapsOf(operations)) {
            const app = await openFor(scenario);
            arrange(app.files, position, mishap);
            const outcome = await outcomeOf(app, scenario.act(app, classroom));
            const shown = stateOf(app.catalog);
            const found = await recover(app.files);

            if (outcome === 'saved') expect(found).toEqual(after);
            for (const part of Object.keys({ ...before, ...after })) {
                expect([before[part], after[part]]).toContainEqual(found[part]);
            }
            // A disk that also refuses to remove an unsaved photo gives it back after all.
            const mayKeepMore = mishap === 'keepsFailing' && sizeOf(found) > sizeOf(shown);
            if (outcome !== 'stopped' && !mayKeepMore) expect(found).toEqual(shown);
            cutPoints.inActions += 1;
        }
    });

    test('recovers the same from a crash when the next launch goes wrong too', async () => {
        const { operations } = await rehearse(scenario);
        for (const crashAt of operations.keys()) {
            const app = await openFor(scenario);
            arrange(app.files, crashAt, 'stopMidway');
            await outcomeOf(app, scenario.act(app, classroom));
            const expected = await recover(copyOfDisk(app.files));

            const undisturbed = copyOfDisk(app.files);
            const launchOperations = record(undisturbed);
            await openTestCatalog({ files: undisturbed });
            for (const [position, mishap] of mishapsOf(launchOperations, ['fail', 'stop'])) {
                const files = copyOfDisk(app.files);
                arrange(files, position, mishap);
                const second = startTestCatalog({ files });
                await outcomeOf(second, second.catalog.loaded);
                expect(await recover(files)).toEqual(expected);
                cutPoints.inRecoveries += 1;
            }
        }
    });
});

async function setUpClassroom() {
    const app = await openTestCatalog();
    const { catalog, files } = app;
    const shoot = async (takenAt: Date) => (await app.capture({ takenAt })).photo.id;
    const mia = (await catalog.addChild('Mia')).id;
    const noah = (await catalog.addChild('Noah')).id;
    const alone = await shoot(MONDAY);
    const group = await shoot(TUESDAY);
    const suggested = await shoot(later(TUESDAY, { minutes: 1 }));
    const fresh = await shoot(later(TUESDAY, { minutes: 2 }));
    await app.analyze(alone, [{}]);
    await app.analyze(group, [{}, {}]);
    await app.analyze(suggested, [{}]);
    await app.tag([alone], mia);
    await app.tag([group], mia, noah);
    const suggestionId = await suggest(catalog, suggested, mia);
    await settle();
    files.put(`${outgoingFolder(files)}share/photo.jpg`, 'a copy of the photo of Mia alone');
    return { files, mia, noah, alone, group, suggested, fresh, suggestionId };
}

async function openFor({ disk }: Scenario): Promise<TestCatalog> {
    const files = disk === 'empty' ? createMemoryFiles() : copyOfDisk(classroom.files);
    const app = await openTestCatalog({ files });
    if (disk === 'full') files.fill();
    return app;
}

async function rehearse(scenario: Scenario) {
    const app = await openFor(scenario);
    const before = stateOf(app.catalog);
    const operations = record(app.files);
    await scenario.act(app, classroom);
    await settle();
    return { before, after: stateOf(app.catalog), operations };
}

function record(files: MemoryFiles): FileOperation[] {
    const operations: FileOperation[] = [];
    files.intercept = (operation) => void operations.push(operation);
    return operations;
}

function mishapsOf(
    operations: FileOperation[],
    mishaps: Mishap[] = ['fail', 'stop', 'fillsUp', 'keepsFailing']
): [number, Mishap][] {
    return operations.flatMap(({ method }, position) => {
        const halves: Mishap[] = ['write', 'copy'].includes(method)
            ? ['cutShort', 'stopMidway']
            : [];
        return [...mishaps, ...halves].map((mishap): [number, Mishap] => [position, mishap]);
    });
}

function arrange(files: MemoryFiles, position: number, mishap: Mishap) {
    let count = 0;
    files.intercept = () => {
        const current = count++;
        if (mishap === 'keepsFailing') return current >= position ? 'fail' : undefined;
        if (current !== position) return undefined;
        return mishap === 'fillsUp' ? void files.fill() : mishap;
    };
}

async function outcomeOf({ files }: TestCatalog, action: Promise<unknown>) {
    const reported = action.then(
        () => 'saved',
        (error) => {
            expect(error).toBeInstanceOf(SaveError);
            return 'refused';
        }
    );
    const outcome = await Promise.race([reported, files.stopped.then(() => 'stopped')]);
    await settle();
    return outcome;
}

/** Launches again with room to spare, checks that all is in order, and gives what it found. */
async function recover(earlier: MemoryFiles) {
    const files = earlier.relaunch();
    files.capacityBytes = 1e9;
    const app = await openTestCatalog({ files });
    await settle();
    expect(app.catalog.status()).toBe('ready');
    expect(app.catalog.damagedFileCount()).toBe(0);
    await expectNothingDangling(app);
    if (!app.catalog.entry(classroom.alone)) expect(urisMatching(files, /outgoing/)).toEqual([]);
    return stateOf(app.catalog);
}

/** What she would see: the children, and each day's photos. It holds no id, as new ones differ. */
function stateOf(catalog: Catalog): Record<string, string[]> {
    const nameOf = ({ childId }) => childId && catalog.child(childId)?.name;
    const describe = (photoId: string) => {
        const { photo, tags, faces, suggestions } = catalog.entry(photoId);
        const states = suggestions.map(({ state }) => state);
        const { takenAt, analysisState } = photo;
        return JSON.stringify([
            takenAt,
            analysisState,
            tags.map(nameOf),
            faces.map(nameOf),
            states,
        ]);
    };
    const days = catalog.sections('all').map(({ day, photoIds }) => [day, photoIds.map(describe)]);
    return { children: catalog.children().map(({ name }) => name), ...Object.fromEntries(days) };
}

function sizeOf(state: Record<string, string[]>): number {
    return Object.values(state).flat().length;
}
