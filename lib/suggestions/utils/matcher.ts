import type { Catalog, EntryChange } from '@/lib/catalog/catalog';
import { captureDayOf, type Face, type PhotoEntry } from '@/lib/catalog/records';
import { type Reference, referencesOf } from '@/lib/catalog/rules/references';
import { isPending } from '@/lib/catalog/rules/review';
import { createCentroidTable } from '@/lib/suggestions/utils/centroid-table';
import {
    noteFilteredPhotos,
    notePhoto,
    type PhotosByDay,
} from '@/lib/suggestions/utils/photos-by-day';
import {
    applyMatches,
    canBeSuggested,
    type Match,
    matchFace,
} from '@/lib/suggestions/utils/suggestion-rule';
import { createBackgroundJob } from '@/utils/background-job';
import { createTimeSlicer } from '@/utils/time-slicer';

/** Changes to the references that come closer together than this share one pass. */
export const PASS_DELAY_MS = 800;

export interface Matcher {
    /** Does all outstanding matching at once, and resolves when the suggestions are on disk. */
    flush(): Promise<void>;
    stop(): void;
}

interface MatcherOptions {
    catalog: Catalog;
    /** Faces that another version stored are left out, as references and as candidates. */
    engineVersion: string;
}

/**
 * Keeps the catalog's pending suggestions true to its references, in the background and one
 * capture day at a time. Every launch starts with a full pass, so one cut short loses nothing.
 */
export function startMatcher({ catalog, engineVersion }: MatcherOptions): Matcher {
    const table = createCentroidTable();
    const yieldToTaps = createTimeSlicer();
    /** Photos that hold a reference or once did. Unknown until the catalog has loaded. */
    let referencePhotos: PhotosByDay | undefined;
    const staleReferenceDays = new Set<string>();
    const changedPhotos: PhotosByDay = new Map();
    /** What the pass under way has yet to match; undefined when a new pass is due. */
    let restOfPass: PhotosByDay | undefined;
    const ownWrites = new WeakSet<PhotoEntry>();

    const job = createBackgroundJob(step);
    const unsubscribe = catalog.subscribe(noteChanges);
    job.postpone(PASS_DELAY_MS);

    function noteChanges(changes: readonly EntryChange[]) {
        const news = changes.filter(({ after }) => !after || !ownWrites.has(after));
        if (!referencePhotos || news.length === 0) return;
        let haveReferencesChanged = false;
        for (const { before, after } of news) {
            const photo = (after ?? before)?.photo;
            if (photo && !areSame(usableReferences(before), usableReferences(after))) {
                notePhoto(referencePhotos, captureDayOf(photo), photo.id);
                staleReferenceDays.add(captureDayOf(photo));
                haveReferencesChanged = true;
            } else if (after && needsMatching(before, after)) {
                notePhoto(changedPhotos, captureDayOf(after.photo), after.photo.id);
            }
        }
        if (haveReferencesChanged) job.postpone(PASS_DELAY_MS);
        else job.wake();
    }

    async function step(): Promise<'more' | 'done'> {
        await catalog.loaded;
        if (catalog.status() !== 'ready') return 'done';
        await yieldToTaps();
        if (!referencePhotos) {
            referencePhotos = new Map();
            const filters = catalog.children().map(({ id }) => `reference:${id}` as const);
            await noteFilteredPhotos(referencePhotos, catalog, filters);
            for (const day of referencePhotos.keys()) staleReferenceDays.add(day);
        }

        const [staleDay] = staleReferenceDays;
        if (staleDay) {
            restOfPass = undefined;
            await readReferences(staleDay, [...(referencePhotos.get(staleDay) ?? [])]);
        } else if (!restOfPass) {
            changedPhotos.clear();
            restOfPass = new Map();
            const filters = catalog.children().map(({ id }) => `suggested:${id}` as const);
            await noteFilteredPhotos(restOfPass, catalog, ['untagged', ...filters]);
        } else {
            return matchNextDay(changedPhotos.size > 0 ? changedPhotos : restOfPass);
        }
        return 'more';
    }

    async function readReferences(day: string, photoIds: string[]) {
        // Cleared first, so that a change during the read marks the day again.
        staleReferenceDays.delete(day);
        const references = photoIds.flatMap((id) => usableReferences(catalog.entry(id)));
        const embeddings = await readAvailableEmbeddings(photoIds);
        const readable = references.flatMap(({ childId, face }) => {
            const embedding = embeddings.get(face.id);
            return embedding ? [{ childId, embedding }] : [];
        });
        table.setDay(day, readable);
    }

    async function matchNextDay(photos: PhotosByDay): Promise<'more' | 'done'> {
        const [next] = photos;
        if (!next) return 'done';
        const [day, photoIds] = next;
        photos.delete(day);
        try {
            await matchPhotos([...photoIds].flatMap((id) => catalog.entry(id) ?? []));
            return 'more';
        } catch (error) {
            // To the end of the pass, so that the next try begins with the other days.
            for (const id of photoIds) notePhoto(restOfPass ?? photos, day, id);
            throw error;
        }
    }

    async function matchPhotos(entries: PhotoEntry[]) {
        const matches = await matchFaces(entries.flatMap(({ faces }) => faces.filter(isUsable)));
        const outdatedIds = entries
            .filter((entry) => applyMatches(entry, matches, () => '') !== entry)
            .map(({ photo }) => photo.id);
        if (outdatedIds.length === 0) return;

        await catalog.update(outdatedIds, (entry) => {
            // The scores are out of date if she changed a reference while this write waited.
            if (staleReferenceDays.size > 0) return entry;
            const matched = applyMatches(entry, matches, () => catalog.newId());
            if (matched !== entry) ownWrites.add(matched);
            return matched;
        });
    }

    async function matchFaces(faces: Face[]): Promise<Map<string, Match>> {
        const matches = new Map<string, Match>();
        const centroids = table.centroids();
        if (faces.length === 0 || !centroids.some(canBeSuggested)) return matches;
        const photoIds = new Set(faces.map(({ photoId }) => photoId));
        const embeddings = await readAvailableEmbeddings([...photoIds]);
        for (const face of faces) {
            const embedding = embeddings.get(face.id);
            const match = embedding && matchFace(embedding, centroids);
            if (match) matches.set(face.id, match);
            await yieldToTaps();
        }
        return matches;
    }

    /** Retries a failed read per photo and omits those that fail again, so they block no other. */
    async function readAvailableEmbeddings(photoIds: string[]): Promise<Map<string, Float32Array>> {
        try {
            return await catalog.readEmbeddings(photoIds);
        } catch {
            const results = await Promise.allSettled(
                photoIds.map((id) => catalog.readEmbeddings([id]))
            );
            return new Map(
                results.flatMap((result) =>
                    result.status === 'fulfilled' ? [...result.value] : []
                )
            );
        }
    }

    function isUsable(face: Face): boolean {
        return face.matchable && face.engineVersion === engineVersion;
    }

    function usableReferences(entry: PhotoEntry | undefined): Reference[] {
        return entry ? referencesOf(entry).filter(({ face }) => isUsable(face)) : [];
    }

    return {
        flush: job.flush,
        stop() {
            unsubscribe();
            job.stop();
        },
    };
}

function areSame(a: Reference[], b: Reference[]): boolean {
    return (
        a.length === b.length &&
        a.every(({ childId, face }, i) => childId === b[i]?.childId && face.id === b[i]?.face.id)
    );
}

function needsMatching(before: PhotoEntry | undefined, after: PhotoEntry): boolean {
    const { faces, tags, suggestions } = after;
    const isOpen = faces.length > 0 && (tags.length === 0 || suggestions.some(isPending));
    const isAsBefore =
        faces === before?.faces && tags === before.tags && suggestions === before.suggestions;
    return isOpen && !isAsBefore;
}
