import type { Catalog, PhotoFilter } from '@/lib/catalog/catalog';
import { isPending } from '@/lib/catalog/rules/review';
import { stampFrom } from '@/lib/catalog/rules/stamp';
import { changeTags } from '@/lib/catalog/rules/tagging';
import { createAnalysisQueue } from '@/lib/faces/analysis-queue';
import { startMatcher } from '@/lib/suggestions/utils/matcher';
import { createFakeEngine, type FakeFace, jpegShowing } from './fake-engine';
import { openTestCatalog, type TestCatalog } from './test-catalog';

export type Classroom = Awaited<ReturnType<typeof openClassroom>>;

const runningJobs: { stop(): void }[] = [];

/** Call after each test. */
export function closeClassrooms() {
    for (const job of runningJobs.splice(0)) job.stop();
}

interface Options {
    /** Background work waits for a flush, so that a run does not depend on the machine's speed. */
    worksOnlyWhenAsked?: boolean;
    engineVersion?: string;
}

/** The app without its screens: the real catalog, queue and matcher, on the fake engine. */
export async function openClassroom(options: Options = {}) {
    return launch(await openTestCatalog(), options);
}

/** Both jobs await `loaded` before each step, so it serves as a gate. */
function startGated<Job extends { flush(): Promise<void> }>(
    catalog: Catalog,
    start: (catalog: Catalog) => Job
): Job {
    let open = () => {};
    const shut = () =>
        new Promise<void>((resolve) => {
            open = resolve;
        });
    const gated = { ...catalog, loaded: shut() };
    const job = start(gated);
    return {
        ...job,
        async flush() {
            open();
            await job.flush();
            gated.loaded = shut();
        },
    };
}

function launch(opened: TestCatalog, options: Options) {
    const { catalog, files } = opened;
    const engine = createFakeEngine(files, options.engineVersion);
    const run: typeof startGated = options.worksOnlyWhenAsked
        ? startGated
        : (on, start) => start(on);
    const queue = run(catalog, (on) => createAnalysisQueue({ catalog: on, engine }));
    const matcher = run(catalog, (on) =>
        startMatcher({ catalog: on, engineVersion: engine.version })
    );
    runningJobs.push(queue, matcher);
    queue.resume();

    /** `day` counts from 1 September 2024. Gives the photo's id. */
    async function shoot(faces: FakeFace[], day = 0) {
        const takenAt = new Date(2024, 8, 1 + day, 9, 0, catalog.count('all'));
        return (await opened.capture({ bytes: jpegShowing(faces), takenAt })).photo.id;
    }

    const entries = (filter: PhotoFilter = 'all') =>
        catalog
            .sections(filter)
            .flatMap(({ photoIds }) => photoIds.flatMap((id) => catalog.entry(id) ?? []));

    return {
        ...opened,
        engine,
        queue,
        matcher,
        shoot,
        entries,
        pending: () => entries().flatMap(({ suggestions }) => suggestions.filter(isPending)),
        /** Adds a child with tagged photos of this face alone. Gives the child's id. */
        async teach(name: string, face: FakeFace, photoCount = 3) {
            const { id } = await catalog.addChild(name);
            for (let i = 0; i < photoCount; i++) await opened.tag([await shoot([face])], id);
            return id;
        },
        untag: (photoIds: string[], ...remove: string[]) =>
            catalog.update(photoIds, (entry) =>
                changeTags(entry, { add: [], remove }, stampFrom(catalog))
            ),
        async finishBackgroundWork() {
            await queue.flush();
            await matcher.flush();
        },
        /** Kills the app wherever it is, and launches it again. */
        async restart(engineVersion = options.engineVersion) {
            closeClassrooms();
            return launch(await opened.reopen(), { ...options, engineVersion });
        },
    };
}
