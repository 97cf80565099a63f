import type { Catalog, PhotoFilter } from '@/lib/catalog/catalog';
import { PENDING } from '@/lib/catalog/rules/review';
import { createMemoryFiles, type MemoryFiles } from '@/test/fakes/memory-files';
import type { TestCatalog } from '@/test/fakes/test-catalog';

export const MONDAY = new Date(2024, 8, 9, 10, 0);
export const TUESDAY = new Date(2024, 8, 10, 10, 0);

export function later(date: Date, { minutes = 0, days = 0 }): Date {
    return new Date(date.getTime() + (minutes + days * 24 * 60) * 60_000);
}

export function idsOf(catalog: Catalog, filter: PhotoFilter = 'all'): string[] {
    return catalog.sections(filter).flatMap(({ photoIds }) => photoIds);
}

export function entriesOf(catalog: Catalog) {
    return idsOf(catalog).map((id) => catalog.entry(id));
}

export function urisMatching(files: MemoryFiles, pattern: RegExp): string[] {
    return [...files.contents().keys()].filter((uri) => pattern.test(uri)).sort();
}

/** Every file whose name or bytes hold the needle. */
export function filesHolding(files: MemoryFiles, needle: string | Uint8Array): string[] {
    return [...files.contents()]
        .filter(([uri, bytes]) => Buffer.concat([Buffer.from(uri), bytes]).includes(needle))
        .map(([uri]) => uri);
}

export function textOf(files: MemoryFiles, uri: string): string {
    return new TextDecoder().decode(files.contents().get(uri));
}

export function copyOfDisk(files: MemoryFiles): MemoryFiles {
    const copy = createMemoryFiles();
    for (const [uri, bytes] of files.contents()) copy.put(uri, bytes);
    return copy;
}

/** A promise that the test resolves, to hold something up until then. */
export function createGate() {
    let open = () => {};
    const opened = new Promise<undefined>((resolve) => {
        open = () => resolve(undefined);
    });
    return { opened, open };
}

/** Suggests the child for the photo's first face, and gives the suggestion's id. */
export async function suggest(catalog: Catalog, photoId: string, childId: string) {
    const id = catalog.newId();
    await catalog.update([photoId], (entry) => {
        const faceId = entry.faces[0].id;
        return {
            ...entry,
            suggestions: [{ id, faceId, photoId, childId, score: 0.9, ...PENDING }],
        };
    });
    return id;
}

/** Every record points at something that exists, and every file is needed by a record. */
export async function expectNothingDangling({ catalog, files }: TestCatalog) {
    const needed = [catalog.resolve('catalog/format-1.txt')];
    let analysisCount = 0;
    for (const { photo, tags, faces, suggestions } of entriesOf(catalog)) {
        const faceIds = faces.map(({ id }) => id);
        const childIds = [...tags, ...faces, ...suggestions].flatMap((each) => each.childId ?? []);
        expect(childIds.filter((id) => !catalog.child(id))).toEqual([]);
        expect(suggestions.filter(({ faceId }) => !faceIds.includes(faceId))).toEqual([]);
        expect([...(await catalog.readEmbeddings([photo.id])).keys()]).toEqual(faceIds);
        needed.push(catalog.resolve(photo.fileUri), catalog.thumbnailUri(photo.id));
        needed.push(...faces.map(({ cropUri }) => catalog.resolve(cropUri)));
        if (faces.length > 0) analysisCount += 1;
    }

    const uris = [...files.contents().keys()].filter((uri) => !uri.includes('/outgoing/'));
    expect(uris.filter((uri) => !/\.(json|f32)$/.test(uri)).sort()).toEqual(needed.sort());
    expect(urisMatching(files, /\.f32$/)).toHaveLength(analysisCount);
    expect(urisMatching(files, /days\/.*\.json$/)).toHaveLength(catalog.sections('all').length);
    expect(urisMatching(files, /children\//)).toHaveLength(catalog.children().length);
}
