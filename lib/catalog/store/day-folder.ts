import type { Files } from '@/lib/catalog/files';
import { outgoingFolder } from '@/lib/catalog/outgoing-folder';
import type { PhotoEntry } from '@/lib/catalog/records';
import { succeeds } from '@/utils/succeeds';
import { adoptUnrecordedPhotos } from './adopt-photos';
import { decodeEntries, encodeEntries, isEntryOfDay } from './day-records';
import {
    analysisOf,
    DAY_RECORDS_STEM,
    dayPath,
    markedIds,
    markerName,
    ownerOfCompanion,
} from './layout';
import { RecordFile } from './record-file';
import type { Root } from './root';

/** One capture day's files and records. Its methods must not overlap; `Days` sees to that. */
export class DayFolder {
    /** Newest first. They are what the next launch would find. */
    entries: readonly PhotoEntry[] = [];
    /** Relative to the document folder. */
    readonly path: string;
    readonly uri: string;
    /** Entries with `deleted` set, which stay in the records until their files are gone. */
    private deleting: readonly PhotoEntry[] = [];
    /** The entries hold something that follows from other files, and the records lack it. */
    private areRecordsBehind = false;
    /** Set while the only record file is damaged and holds entries. Precedes its replacement. */
    private copyDamagedRecords: (() => Promise<void>) | undefined;
    private readonly records: RecordFile;

    /** `names` is the folder's listing. */
    constructor(
        private readonly files: Files,
        readonly day: string,
        names: readonly string[]
    ) {
        this.path = dayPath(day);
        this.uri = files.documentFolder + this.path;
        this.records = new RecordFile(files, this.uri, DAY_RECORDS_STEM, names);
    }

    /** Reads the records, and takes back each photo that has none. Rejects if the disk does. */
    async read(names: readonly string[], root: Root): Promise<void> {
        const stored = await this.records.read();
        const recorded = stored && decodeEntries(stored, this.day);
        const entries = recorded?.entries ?? [];
        const found = await adoptUnrecordedPhotos(this.files, { day: this.day, names, entries });
        for (const name of found.damagedNames) await root.keepAside(this.uri, name);
        if (stored && recorded?.isDamaged) {
            if (entries.length === 0) await root.keepAside(this.uri, stored.name);
            else this.copyDamagedRecords = () => root.copyDamagedRecords(this.day, stored.name);
        }
        this.entries = found.entries;
        this.areRecordsBehind = found.entries !== entries || recorded?.isDamaged === true;

        const marked = new Set(markedIds(names));
        this.hide(({ photo }) => photo.deleted || marked.has(photo.id));
    }

    /** When it rejects, nothing has changed. */
    async save(entries: readonly PhotoEntry[]): Promise<void> {
        const unchanged = new Set(this.entries);
        if (entries.some((entry) => !unchanged.has(entry) && !isEntryOfDay(entry, this.day))) {
            throw new TypeError('This record would not be readable again');
        }
        await this.writeRecords(entries);
        this.entries = entries;
        this.areRecordsBehind = false;
    }

    /** For a change that the next launch would derive anyway. `tidy` writes it down. */
    assume(change: (entry: PhotoEntry) => PhotoEntry): void {
        const entries = this.entries.map(change);
        if (entries.every((entry, position) => entry === this.entries[position])) return;
        this.entries = entries;
        this.areRecordsBehind = true;
    }

    /** Starts a deletion, which `tidy` finishes. */
    async markInRecords(photoIds: ReadonlySet<string>): Promise<void> {
        const isChosen = ({ photo }: PhotoEntry) => photoIds.has(photo.id);
        const entries = this.entries.map((entry) => (isChosen(entry) ? asDeleted(entry) : entry));
        await this.writeRecords(entries);
        this.hide(isChosen);
    }

    /** The same for a full disk: each photo's own file is renamed to a marker. */
    async markInPlace(photoIds: ReadonlySet<string>): Promise<void> {
        const { files } = this;
        for (const chosen of this.entries.filter(({ photo }) => photoIds.has(photo.id))) {
            const photoUri = files.documentFolder + chosen.photo.fileUri;
            const markerUri = this.uri + markerName(chosen.photo.id);
            if (!(await succeeds(files.move(photoUri, markerUri)))) {
                await files.remove(photoUri);
                await succeeds(files.write(markerUri, ''));
            }
            this.hide((entry) => entry === chosen);
        }
    }

    /**
     * Removes the files that no entry needs, and rejects if it cannot. Then updates the records;
     * if that fails, the deletion marks remain for the next call or launch.
     */
    async tidy(listing?: readonly string[]): Promise<void> {
        const { files } = this;
        if (this.deleting.length > 0) await files.remove(outgoingFolder(files));
        for (const { photo } of this.deleting) {
            await files.remove(files.documentFolder + photo.fileUri);
        }
        this.deleting = [];

        const names = listing ?? (await files.list(this.uri));
        for (const name of this.ownerlessCompanions(names)) await files.remove(this.uri + name);
        const markerUris = markedIds(names).map((id) => this.uri + markerName(id));
        for (const uri of markerUris) await files.write(uri, '').catch(() => files.remove(uri));
        if (!(await succeeds(this.catchUpRecords()))) return;
        for (const uri of markerUris) await files.remove(uri);
    }

    /** Afterwards no record file holds anything but the current entries. */
    async catchUpRecords(): Promise<void> {
        if (this.entries.length + this.deleting.length === 0) await this.records.remove();
        else if (this.areRecordsBehind) await this.save(this.entries);
        await this.records.removeOutdated();
    }

    private async writeRecords(entries: readonly PhotoEntry[]) {
        await this.copyDamagedRecords?.();
        this.copyDamagedRecords = undefined;
        await this.records.write(encodeEntries([...entries, ...this.deleting]));
    }

    private hide(isDeleted: (entry: PhotoEntry) => boolean) {
        const deleted = this.entries.filter(isDeleted);
        if (deleted.length === 0) return;
        this.entries = this.entries.filter((entry) => !isDeleted(entry));
        this.deleting = [...this.deleting, ...deleted.map(asDeleted)];
        this.areRecordsBehind = true;
    }

    private ownerlessCompanions(names: readonly string[]): string[] {
        const owners = new Set<string | undefined>();
        for (const { photo, faces } of this.entries) {
            owners.add(photo.id).add(faces[0] && analysisOf(faces[0])?.analysisId);
        }
        return names.filter((name) => {
            const owner = ownerOfCompanion(name);
            return owner !== undefined && !owners.has(owner);
        });
    }
}

function asDeleted(entry: PhotoEntry): PhotoEntry {
    return { ...entry, photo: { ...entry.photo, deleted: true } };
}
