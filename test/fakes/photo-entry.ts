import type { PhotoEntry } from '@/lib/catalog/records';
import type { Stamp } from '@/lib/catalog/rules/stamp';

let lastId = 0;
export const stamp: Stamp = { now: '2024-09-12T10:00:00.000Z', newId: () => `id-${++lastId}` };

interface Sketch {
    /** Face ids. One that starts with "blurred" is not matchable. */
    faces?: string[];
    /** Child ids, tagged by hand. */
    tags?: string[];
    /** Child ids by face id. Each suggestion's id is `face:child`. */
    pending?: Record<string, string>;
}

/** An entry for testing the pure rules, with no catalog behind it. */
export function entryWith({ faces = [], tags = [], pending = {} }: Sketch): PhotoEntry {
    const photoId = 'photo';
    return {
        photo: {
            id: photoId,
            fileUri: 'photo.jpg',
            width: 400,
            height: 300,
            byteSize: 1,
            takenAt: stamp.now,
            cameraFacing: 'back',
            analysisState: 'done',
            analysisAttempts: 1,
            exportedAt: null,
            deleted: false,
        },
        tags: tags.map((childId) => ({
            id: stamp.newId(),
            photoId,
            childId,
            source: 'manual',
            createdAt: stamp.now,
        })),
        faces: faces.map((id) => ({
            id,
            photoId,
            box: { x: 0, y: 0, w: 0.5, h: 0.5 },
            cropUri: `${id}.jpg`,
            engineVersion: 'test',
            matchable: !id.startsWith('blurred'),
            childId: null,
            excludedFromReferences: false,
        })),
        suggestions: Object.entries(pending).map(([faceId, childId]) => ({
            id: `${faceId}:${childId}`,
            faceId,
            photoId,
            childId,
            score: 0.9,
            state: 'pending',
            rejectedBy: null,
        })),
    };
}

export function describeSuggestions({ suggestions }: PhotoEntry): string[] {
    return suggestions.map(
        ({ faceId, childId, state, rejectedBy }) =>
            `${faceId}:${childId} ${state}${rejectedBy ? ` by ${rejectedBy}` : ''}`
    );
}
