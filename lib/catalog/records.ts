import { z } from 'zod';

export const EMBEDDING_LENGTH = 128;

const id = z.string().min(1);
const instant = z.iso.datetime({ offset: true });
const fraction = z.number().min(0).max(1);

export const cameraFacingSchema = z.enum(['back', 'front']);

const photoSchema = z.object({
    id,
    /** Relative to the document folder, which moves when iOS updates the app. */
    fileUri: z.string(),
    /** Upright pixels, after the EXIF orientation. */
    width: z.int().positive(),
    height: z.int().positive(),
    byteSize: z.int().nonnegative(),
    /** Local time with its UTC offset, so the first ten characters are the capture day. */
    takenAt: instant,
    cameraFacing: cameraFacingSchema,
    analysisState: z.enum(['pending', 'done', 'failed', 'noFaces']),
    /** Counted before each analysis starts. */
    analysisAttempts: z.int().nonnegative(),
    exportedAt: instant.nullable(),
    /** A deletion in progress, which the next launch finishes. */
    deleted: z.boolean(),
});

export const childSchema = z.object({ id, name: z.string().min(1), createdAt: instant });

const tagSchema = z.object({
    id,
    photoId: id,
    childId: id,
    source: z.enum(['manual', 'suggestion']),
    createdAt: instant,
    /** Set when removing other tags made this the photo's only tag; it then implies no reference. */
    otherTagsRemoved: z.literal(true).optional(),
});

/** Its embedding is stored apart, and read when matching needs it. */
const faceSchema = z.object({
    id,
    photoId: id,
    /** Fractions of the upright photo. */
    box: z.object({ x: fraction, y: fraction, w: fraction, h: fraction }),
    /** Relative to the document folder. */
    cropUri: z.string(),
    /** Embeddings of different versions are never compared. */
    engineVersion: z.string(),
    /** False when too small, blurred or turned away to be a reference or be suggested. */
    matchable: z.boolean(),
    /** The child it is linked to, by an accepted suggestion or by being named. */
    childId: id.nullable(),
    /** Set when the user removes this face from its child's references. */
    excludedFromReferences: z.boolean(),
});

const suggestionSchema = z.object({
    id,
    faceId: id,
    photoId: id,
    childId: id,
    score: fraction,
    state: z.enum(['pending', 'accepted', 'rejected']),
    /** Only the teacher's own rejection is permanent. */
    rejectedBy: z.enum(['teacher', 'tagging']).nullable(),
});

/** A photo with every record that points at it. Saved in one write, and never mutated. */
export const photoEntrySchema = z.object({
    photo: photoSchema,
    tags: z.array(tagSchema),
    faces: z.array(faceSchema),
    suggestions: z.array(suggestionSchema),
});

export type CameraFacing = z.infer<typeof cameraFacingSchema>;
export type Photo = z.infer<typeof photoSchema>;
export type Child = z.infer<typeof childSchema>;
export type Tag = z.infer<typeof tagSchema>;
export type Face = z.infer<typeof faceSchema>;
export type Box = Face['box'];
export type Suggestion = z.infer<typeof suggestionSchema>;
export type PhotoEntry = z.infer<typeof photoEntrySchema>;

/** `YYYY-MM-DD` where the photo was taken, whatever zone the phone is in now. */
export function captureDayOf(photo: Pick<Photo, 'takenAt'>): string {
    return photo.takenAt.slice(0, 10);
}
