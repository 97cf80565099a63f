import { z } from 'zod';
import { captureDayOf, type PhotoEntry, photoEntrySchema } from '@/lib/catalog/records';
import { dayPath } from './layout';
import { parseJson, type StoredVersion } from './record-file';

const compiledEntrySchema = z.compile(photoEntrySchema);

export function isEntryOfDay(value: unknown, day: string): value is PhotoEntry {
    if (!z.validate(compiledEntrySchema, value)) return false;
    const { id, fileUri } = value.photo;
    // Delete removes whatever `fileUri` names, so it must name this photo and nothing else.
    const isOwnFile = fileUri.startsWith(dayPath(day)) && fileUri.endsWith(`-${id}.jpg`);
    return isOwnFile && captureDayOf(value.photo) === day;
}

/** A JSON array with one entry a line, so that damage costs only the lines that it touches. */
export function encodeEntries(entries: readonly PhotoEntry[]): string {
    return `[\n${entries.map((entry) => JSON.stringify(entry)).join(',\n')}\n]\n`;
}

/** Every entry that can still be read. */
export function decodeEntries({ text, json }: StoredVersion, day: string) {
    const values: unknown[] = Array.isArray(json)
        ? json
        : text.split('\n').map((line) => parseJson(line.replace(/,$/, '')));
    const entries = values.filter((value) => isEntryOfDay(value, day));
    return { entries, isDamaged: values !== json || entries.length < values.length };
}

/** Entries are kept newest first, and within one millisecond the last added comes first. */
export function withEntry(entries: readonly PhotoEntry[], added: PhotoEntry): PhotoEntry[] {
    const time = Date.parse(added.photo.takenAt);
    const firstOlder = entries.findIndex(({ photo }) => Date.parse(photo.takenAt) <= time);
    const position = firstOlder === -1 ? entries.length : firstOlder;
    return [...entries.slice(0, position), added, ...entries.slice(position)];
}
