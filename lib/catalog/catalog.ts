import type { Size } from '@/utils/geometry';
import type { Box, CameraFacing, Child, Face, PhotoEntry } from './records';

export type PhotoFilter =
    | 'all'
    | 'untagged'
    /** Tagged, but with more faces than tags. */
    | 'partlyTagged'
    | 'unexported'
    | 'analysisPending'
    | 'analysisFailed'
    /** Tagged with this child. */
    | `child:${string}`
    /** Holding a pending suggestion for this child; a photo has at most one. */
    | `suggested:${string}`
    /** Holding a reference face of this child; a photo has at most one. */
    | `reference:${string}`;

export interface DaySection {
    /** `YYYY-MM-DD` */
    day: string;
    /** Newest first, never empty. */
    photoIds: readonly string[];
}

/** While `loading`, days arrive newest first and every write already works. */
export type CatalogStatus = 'loading' | 'ready' | 'newerFormat' | 'unreadable';

export interface Capture {
    /** The camera's JPEG, which is moved into the catalog, or removed if that fails. */
    temporaryUri: string;
    takenAt: Date;
    cameraFacing: CameraFacing;
}

export interface AnalyzedFace {
    box: Box;
    /** 128 numbers, of unit length. */
    embedding: Float32Array;
    /** A temporary JPEG, which is moved into the catalog or removed. */
    cropUri: string;
    matchable: boolean;
}

/** `before` is missing for a photo just loaded or taken, and `after` for a deleted one. */
export interface EntryChange {
    before?: PhotoEntry;
    after?: PhotoEntry;
}

export interface Thumbnailer {
    /** Writes an upright JPEG of exactly this size to a temporary file, and gives its URI. */
    resize(photoUri: string, size: Size): Promise<string>;
}

/**
 * Reads answer from memory, show only what the disk holds, and return the same object until its
 * content changes. None walks the whole library.
 */
export interface CatalogReader {
    /** Called after anything below may have changed, with the entries that did. */
    subscribe(listener: (changes: readonly EntryChange[]) => void): () => void;
    status(): CatalogStatus;
    entry(photoId: string): PhotoEntry | undefined;
    /** Newest day first. A day keeps its object while its photos stay the same. */
    sections(filter: PhotoFilter): readonly DaySection[];
    count(filter: PhotoFilter): number;
    newest(filter: PhotoFilter): PhotoEntry | undefined;
    /** In alphabetical order. */
    children(): readonly Child[];
    child(childId: string): Child | undefined;
    /** The reference face that stands for a child. */
    avatarFace(childId: string): Face | undefined;
    pendingSuggestionCount(): number;
    /** The size of all photos together. */
    totalBytes(): number;
    /** How many damaged record files are kept aside. */
    damagedFileCount(): number;
    /** Days left out, and left untouched, because the disk would not read them at this launch. */
    unreadableDayCount(): number;
    /** The absolute URI of a record's `fileUri` or `cropUri`. */
    resolve(storedUri: string): string;
    /** Absolute; undefined while the thumbnail is being made, or if it cannot be. */
    thumbnailUri(photoId: string): string | undefined;
}

/**
 * Writes run one after another and resolve once they are on disk. A failed one rejects with a
 * `SaveError`, and a refused name with a `ChildNameError`.
 */
interface CatalogWriter {
    /** Resolves without waiting for the thumbnail, or for older days to load. */
    addPhoto(capture: Capture): Promise<PhotoEntry>;
    /**
     * Replaces each entry with what `change` makes of its state when the write's turn comes.
     * Photos that are gone, and entries returned unchanged, are left out of the result.
     */
    update(
        photoIds: readonly string[],
        change: (entry: PhotoEntry) => PhotoEntry
    ): Promise<Required<EntryChange>[]>;
    /** Stores faces and `done` or `noFaces` together. For a deleted photo it leaves nothing. */
    saveAnalysis(
        photoId: string,
        engineVersion: string,
        faces: readonly AnalyzedFace[]
    ): Promise<void>;
    deletePhotos(photoIds: readonly string[]): Promise<void>;
    addChild(typedName: string): Promise<Child>;
    renameChild(childId: string, typedName: string): Promise<void>;
    deleteChild(childId: string): Promise<void>;
    discardDamagedFiles(): Promise<void>;
}

export interface Catalog extends CatalogReader, CatalogWriter {
    /** Resolves when the status leaves `loading`. */
    readonly loaded: Promise<void>;
    /** The embeddings of these photos' faces, by face id. Ask for at most a day at a time. */
    readEmbeddings(photoIds: readonly string[]): Promise<Map<string, Float32Array>>;
    /** For a thumbnail that would not display: makes it again, once a launch. */
    rebuildThumbnail(photoId: string): void;
    /** An id for a new record. */
    newId(): string;
}
