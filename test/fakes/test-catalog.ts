import type { AnalyzedFace, Catalog, Thumbnailer } from '@/lib/catalog/catalog';
import { openCatalog } from '@/lib/catalog/open-catalog';
import type { CameraFacing, PhotoEntry } from '@/lib/catalog/records';
import { stampFrom } from '@/lib/catalog/rules/stamp';
import { changeTags } from '@/lib/catalog/rules/tagging';
import { fakeJpeg } from './fake-jpeg';
import { createMemoryFiles, type MemoryFiles } from './memory-files';

interface Shot {
    /** By default a second after the last default, from 12 September 2024 at 09:30 local time. */
    takenAt?: Date;
    cameraFacing?: CameraFacing;
    /** By default a JPEG unlike any other. */
    bytes?: Uint8Array;
}

interface TestCatalogOptions {
    files?: MemoryFiles;
    thumbnailer?: Thumbnailer;
}

export interface TestCatalog {
    catalog: Catalog;
    files: MemoryFiles;
    capture(shot?: Shot): Promise<PhotoEntry>;
    /** Stores these faces, with crops made up for them, as the photo's analysis. */
    analyze(photoId: string, faces: Partial<AnalyzedFace>[], engineVersion?: string): Promise<void>;
    tag(photoIds: readonly string[], ...childIds: string[]): Promise<unknown>;
    /** Kills the app wherever it is and opens the same disk again, loaded. */
    reopen(container?: string): Promise<TestCatalog>;
}

const FIRST_SHOT_MS = new Date(2024, 8, 12, 9, 30).getTime();
let serialNumber = 0;
let shotCount = 0;

/** A loaded catalog on a disk in memory. */
export async function openTestCatalog(options?: TestCatalogOptions): Promise<TestCatalog> {
    const opened = startTestCatalog(options);
    await opened.catalog.loaded;
    return opened;
}

/** The same while it is still loading. */
export function startTestCatalog({
    files = createMemoryFiles(),
    thumbnailer = createFakeThumbnailer(files),
}: TestCatalogOptions = {}): TestCatalog {
    const catalog = openCatalog({ files, thumbnailer, newId: nextTestId });
    return {
        catalog,
        files,
        capture({
            takenAt = new Date(FIRST_SHOT_MS + 1000 * shotCount++),
            cameraFacing = 'back',
            bytes = fakeJpeg({ content: `photo ${nextTestId()}` }),
        } = {}) {
            const temporaryUri = putTemporaryFile(files, bytes);
            return catalog.addPhoto({ temporaryUri, takenAt, cameraFacing });
        },
        analyze(photoId, faces, engineVersion = 'test') {
            const analyzed = faces.map((face, position) => ({
                box: { x: (position % 8) / 8, y: 0.25, w: 0.125, h: 0.125 },
                embedding: Float32Array.from({ length: 128 }, (_, at) => Number(at === position)),
                matchable: true,
                ...face,
                cropUri: face.cropUri ?? putTemporaryFile(files, `crop of ${photoId}`),
            }));
            return catalog.saveAnalysis(photoId, engineVersion, analyzed);
        },
        tag: (photoIds, ...add) =>
            catalog.update(photoIds, (entry) =>
                changeTags(entry, { add, remove: [] }, stampFrom(catalog))
            ),
        reopen: (container) => openTestCatalog({ files: files.relaunch(container) }),
    };
}

/** Its thumbnail is a copy of the photo, so that a search for the photo's bytes finds it too. */
export function createFakeThumbnailer(files: MemoryFiles): Thumbnailer {
    return {
        async resize(photoUri) {
            const uri = `${files.temporaryFolder}${nextTestId()}.jpg`;
            await files.copy(photoUri, uri);
            return uri;
        },
    };
}

/** Resolves once background work on a disk in memory, such as thumbnails, has come to rest. */
export function settle(): Promise<void> {
    return new Promise((resolve) => setImmediate(resolve));
}

/** Shaped like a UUID, and the same on every run. */
export function nextTestId(): string {
    serialNumber += 1;
    return `00000000-0000-4000-8000-${String(serialNumber).padStart(12, '0')}`;
}

function putTemporaryFile(files: MemoryFiles, content: string | Uint8Array): string {
    const uri = `${files.temporaryFolder}${nextTestId()}.jpg`;
    files.put(uri, content);
    return uri;
}
