import type { Services } from '@/app/services';
import type { Catalog } from '@/lib/catalog/catalog';
import { openCatalog } from '@/lib/catalog/open-catalog';
import { stampFrom } from '@/lib/catalog/rules/stamp';
import { changeTags, nameFaces } from '@/lib/catalog/rules/tagging';
import { startMatcher } from '@/lib/suggestions/utils/matcher';
import type { Setting } from './sample-class/corners';
import { type Drawing, drawPhoto, findDrawnName } from './sample-class/draw-photo';
import { saveAsJpeg } from './sample-class/save-as-jpeg';
import { createSyntheticAnalyzer, type SeedAnalyzer } from './synthetic-analyzer';

/** People are given by name. A name in `tags` or `named` becomes a child. */
export interface SeedPhoto {
    /** Who is in it. One name always has one embedding, unlike that of any other. */
    faces?: string[];
    tags?: string[];
    /** Those of `faces` that the teacher has named, which also tags them. */
    named?: string[];
    /** Those of `faces` that are too blurred to match. */
    unmatchable?: string[];
    /** Leaves the photo for the real models to analyse. */
    unanalyzed?: boolean;
    exported?: boolean;
    landscape?: boolean;
    setting?: Setting;
    daysAgo?: number;
    /** ISO date and time, in place of `daysAgo`. */
    takenAt?: string;
}

export interface Seed {
    children?: string[];
    /** Newest first within a day. A number gives that many photos of today, without faces. */
    photos?: number | SeedPhoto[];
}

export interface Seeded {
    /** In the seed's order. */
    photoIds: string[];
    /** By name. */
    childIds: Record<string, string>;
}

/**
 * Fills a closed app's library, by default without running the models. The suggestions come from
 * the app's own matcher: three tagged photos of a child, and an untagged one.
 */
export async function seedLibrary(
    services: Services,
    seed: Seed,
    analyzer: SeedAnalyzer = createSyntheticAnalyzer()
): Promise<Seeded> {
    const { files, thumbnailer } = services;
    const engineVersion = services.faceEngine.version;
    const catalog = openCatalog({ files, thumbnailer, newId: () => crypto.randomUUID() });
    await catalog.loaded;

    const photos: SeedPhoto[] =
        typeof seed.photos === 'number' ? Array(seed.photos).fill({}) : (seed.photos ?? []);
    const tagged = photos.flatMap(({ tags = [], named = [] }) => [...tags, ...named]);
    for (const name of new Set([...(seed.children ?? []), ...tagged])) await catalog.addChild(name);

    const now = new Date();
    const photoIds: string[] = [];
    for (const [take, photo] of photos.entries()) {
        const { faces: children = [], unmatchable = [], landscape, setting } = photo;
        const drawing = drawPhoto({ children, landscape, setting, take });
        const entry = await catalog.addPhoto({
            temporaryUri: await saveAsJpeg(drawing, analyzer.imageScale),
            takenAt: captureTime(photo, now, (take + 1) / (photos.length + 1)),
            cameraFacing: 'back',
        });
        const { id, fileUri } = entry.photo;
        if (!photo.unanalyzed) {
            const uri = catalog.resolve(fileUri);
            const faces = await analyzer.findFaces({ uri, drawing, unmatchableNames: unmatchable });
            await catalog.saveAnalysis(id, engineVersion, faces);
        }
        await applyLabels(catalog, id, photo, drawing);
        photoIds.push(id);
    }

    const matcher = startMatcher({ catalog, engineVersion });
    await matcher.flush();
    matcher.stop();
    await thumbnailsMade(catalog, photoIds);
    const childIds = Object.fromEntries(catalog.children().map(({ name, id }) => [name, id]));
    return { photoIds, childIds };
}

/** `age`, from 0 to 1, goes back by up to an hour but never past midnight. */
function captureTime({ takenAt, daysAgo = 0 }: SeedPhoto, now: Date, age: number): Date {
    if (takenAt) return new Date(takenAt);
    const msSinceMidnight = now.getTime() - new Date(now).setHours(0, 0, 0, 0);
    const time = new Date(now.getTime() - age * Math.min(msSinceMidnight, 3_600_000));
    time.setDate(time.getDate() - daysAgo);
    return time;
}

async function applyLabels(catalog: Catalog, photoId: string, photo: SeedPhoto, drawing: Drawing) {
    const { named = [], tags = [], exported } = photo;
    const stamp = stampFrom(catalog);
    const findChildIds = (names: string[]) =>
        catalog.children().flatMap(({ id, name }) => (names.includes(name) ? [id] : []));
    await catalog.update([photoId], (entry) => {
        const links = new Map<string, string>();
        for (const face of entry.faces) {
            const [childId] = findChildIds(
                named.filter((name) => name === findDrawnName(drawing, face.box))
            );
            if (childId) links.set(face.id, childId);
        }
        const linked = nameFaces(entry, links, stamp);
        const next = changeTags(linked, { add: findChildIds(tags), remove: [] }, stamp);
        return exported ? { ...next, photo: { ...next.photo, exportedAt: stamp.now } } : next;
    });
}

/** The app must not launch while this catalog still writes. */
function thumbnailsMade(catalog: Catalog, photoIds: string[]): Promise<void> {
    return new Promise((resolve) => {
        const check = () => photoIds.every((id) => catalog.thumbnailUri(id)) && resolve();
        catalog.subscribe(check);
        check();
    });
}
