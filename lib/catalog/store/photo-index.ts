import type { DaySection, EntryChange, PhotoFilter } from '@/lib/catalog/catalog';
import { captureDayOf, type PhotoEntry } from '@/lib/catalog/records';
import { referencesOf } from '@/lib/catalog/rules/references';
import { isPending } from '@/lib/catalog/rules/review';
import { SectionList } from './section-list';

/** Every entry, and the photos of each filter. A change costs only as much as its own day. */
export class PhotoIndex {
    pendingSuggestionCount = 0;
    totalBytes = 0;
    private readonly entries = new Map<string, PhotoEntry>();
    private readonly lists = new Map<PhotoFilter, SectionList>();

    entry(photoId: string): PhotoEntry | undefined {
        return this.entries.get(photoId);
    }

    sections(filter: PhotoFilter): readonly DaySection[] {
        return this.listOf(filter).newestFirst();
    }

    count(filter: PhotoFilter): number {
        return this.listOf(filter).photoCount;
    }

    newest(filter: PhotoFilter): PhotoEntry | undefined {
        const photoId = this.listOf(filter).newestPhotoId();
        return photoId === undefined ? undefined : this.entries.get(photoId);
    }

    /** Leaves out the photos that are not here. */
    groupByDay(photoIds: readonly string[]): Map<string, Set<string>> {
        const groups = new Map<string, Set<string>>();
        for (const photoId of photoIds) {
            const entry = this.entries.get(photoId);
            if (!entry) continue;
            const day = captureDayOf(entry.photo);
            groups.set(day, (groups.get(day) ?? new Set<string>()).add(photoId));
        }
        return groups;
    }

    /** `entries` is the whole day, newest first. Gives what differs from the last call. */
    setDay(day: string, entries: readonly PhotoEntry[]): EntryChange[] {
        const photoIds = entries.map(({ photo }) => photo.id);
        const changes = this.changesOf(day, entries, new Set(photoIds));
        const members = new Map<PhotoFilter, Set<string>>();
        const membersOf = (filter: PhotoFilter) => {
            const ids = members.get(filter) ?? new Set(this.listOf(filter).photoIdsOf(day));
            members.set(filter, ids);
            return ids;
        };

        for (const { before, after } of changes) {
            if (before) {
                for (const filter of filtersOf(before)) membersOf(filter).delete(before.photo.id);
                this.addToTotals(before, -1);
                if (!after) this.entries.delete(before.photo.id);
            }
            if (after) {
                for (const filter of filtersOf(after)) membersOf(filter).add(after.photo.id);
                this.addToTotals(after, 1);
                this.entries.set(after.photo.id, after);
            }
        }
        for (const [filter, ids] of members) {
            const inOrder = photoIds.filter((id) => ids.has(id));
            this.listOf(filter).setDay(day, inOrder);
        }
        return changes;
    }

    private changesOf(day: string, entries: readonly PhotoEntry[], photoIds: Set<string>) {
        const changes: EntryChange[] = [];
        for (const id of this.listOf('all').photoIdsOf(day)) {
            if (!photoIds.has(id)) changes.push({ before: this.entries.get(id) });
        }
        for (const after of entries) {
            const before = this.entries.get(after.photo.id);
            if (before !== after) changes.push(before ? { before, after } : { after });
        }
        return changes;
    }

    private addToTotals({ photo, suggestions }: PhotoEntry, sign: 1 | -1) {
        this.totalBytes += sign * photo.byteSize;
        this.pendingSuggestionCount += sign * suggestions.filter(isPending).length;
    }

    private listOf(filter: PhotoFilter): SectionList {
        const list = this.lists.get(filter) ?? new SectionList();
        this.lists.set(filter, list);
        return list;
    }
}

function filtersOf(entry: PhotoEntry): PhotoFilter[] {
    const { photo, tags, faces, suggestions } = entry;
    const filters: PhotoFilter[] = ['all'];
    if (tags.length === 0) filters.push('untagged');
    else if (faces.length > tags.length) filters.push('partlyTagged');
    if (photo.exportedAt === null) filters.push('unexported');
    if (photo.analysisState === 'pending') filters.push('analysisPending');
    if (photo.analysisState === 'failed') filters.push('analysisFailed');
    for (const { childId } of tags) filters.push(`child:${childId}`);
    for (const { childId } of suggestions.filter(isPending)) filters.push(`suggested:${childId}`);
    for (const { childId } of referencesOf(entry)) filters.push(`reference:${childId}`);
    return filters;
}
