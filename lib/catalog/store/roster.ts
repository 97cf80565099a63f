import { checkChildName, nameKey } from '@/lib/catalog/child-name';
import type { Files } from '@/lib/catalog/files';
import { type Child, childSchema, type PhotoEntry } from '@/lib/catalog/records';
import { withoutChild } from '@/lib/catalog/rules/tagging';
import { createSerialQueue } from '@/utils/serial-queue';
import { succeeds } from '@/utils/succeeds';
import { CHILDREN_PATH, markedIds, markerName } from './layout';
import { onceSuccessful } from './once-successful';
import { RecordFile } from './record-file';
import type { Root } from './root';

const alphabet = new Intl.Collator(undefined, { numeric: true });

/** The children. Each has a file, so that damage costs one name and deleting needs no space. */
export class Roster {
    /** Deleted children whose records some day's file may still hold. */
    readonly deletedIds = new Set<string>();
    private readonly members = new Map<string, { child: Child; file: RecordFile }>();
    private sorted: readonly Child[] | undefined;
    private readonly folder: string;
    private readonly writes = createSerialQueue();

    constructor(
        private readonly files: Files,
        private readonly root: Root
    ) {
        this.folder = files.documentFolder + CHILDREN_PATH;
    }

    /** Must succeed before any other method is trusted. */
    readonly open = onceSuccessful(async () => {
        await this.root.open();
        const names = await this.files.list(this.folder);
        for (const id of markedIds(names)) await this.noteDeleted(id);
        for (const id of new Set(names.map((name) => name.replace(/\..*/, '')))) {
            if (!this.deletedIds.has(id)) await this.read(id, names);
        }
    });

    all(): readonly Child[] {
        this.sorted ??= [...this.members.values()]
            .map(({ child }) => child)
            .sort((a, b) => alphabet.compare(a.name, b.name) || (a.id < b.id ? -1 : 1));
        return this.sorted;
    }

    get(childId: string): Child | undefined {
        return this.members.get(childId)?.child;
    }

    add(id: string, typedName: string): Promise<Child> {
        return this.writes.run(async () => {
            const child = newChild(id, checkChildName(typedName, this.all()));
            await this.save(child, this.fileOf(id));
            return child;
        });
    }

    rename(childId: string, typedName: string): Promise<void> {
        return this.writes.run(async () => {
            const member = this.members.get(childId);
            if (!member) return;
            const others = this.all().filter(({ id }) => id !== childId);
            const name = checkChildName(typedName, others);
            if (name !== member.child.name) await this.save({ ...member.child, name }, member.file);
        });
    }

    /** Turns the child's file into an empty marker. Neither step needs free space. */
    markDeleted(childId: string): Promise<void> {
        return this.writes.run(async () => {
            const member = this.members.get(childId);
            if (!member) return;
            await member.file.moveTo(this.folder + markerName(childId));
            await this.noteDeleted(childId);
        });
    }

    /** Once no day's file holds this deleted child's records. */
    async removeMarker(childId: string): Promise<void> {
        await this.files.remove(this.folder + markerName(childId));
        this.deletedIds.delete(childId);
    }

    /** The same entry, unless it points at a child who is not here. */
    withoutStrangers(entry: PhotoEntry): PhotoEntry {
        return this.strangersIn(entry).reduce(withoutChild, entry);
    }

    /** Gives each child whose file is lost a numbered name, so that their tags survive. */
    async restoreLostChildren(entries: readonly PhotoEntry[]): Promise<void> {
        for (const id of new Set(entries.flatMap((entry) => this.strangersIn(entry)))) {
            await this.writes.run(async () => {
                if (this.members.has(id) || this.deletedIds.has(id)) return;
                const child = newChild(id, this.freePlaceholderName());
                const file = this.fileOf(id);
                if (!(await succeeds(this.save(child, file)))) this.admit(child, file);
            });
        }
    }

    /** The marker holds the name until it is emptied, which a crash may have prevented. */
    private async noteDeleted(childId: string) {
        this.deletedIds.add(childId);
        this.members.delete(childId);
        this.sorted = undefined;
        await succeeds(this.files.write(this.folder + markerName(childId), ''));
    }

    private strangersIn({ tags, faces, suggestions }: PhotoEntry): string[] {
        const strangers: string[] = [];
        for (const records of [tags, faces, suggestions]) {
            for (const { childId } of records) {
                if (childId !== null && !this.members.has(childId)) strangers.push(childId);
            }
        }
        return strangers;
    }

    private freePlaceholderName(): string {
        const taken = new Set(this.all().map(({ name }) => nameKey(name)));
        let number = 1;
        while (taken.has(`#${number}`)) number += 1;
        return `#${number}`;
    }

    private async read(id: string, names: readonly string[]) {
        const file = this.fileOf(id, names);
        const stored = await file.read();
        const child = childSchema.safeParse(stored?.json).data;
        if (child?.id === id) this.admit(child, file);
        else if (stored) await this.root.keepAside(this.folder, stored.name);
        await succeeds(file.removeOutdated());
    }

    private async save(child: Child, file: RecordFile) {
        await this.root.createSubdirectory(this.folder);
        await file.write(JSON.stringify(child));
        this.admit(child, file);
    }

    private admit(child: Child, file: RecordFile) {
        this.members.set(child.id, { child, file });
        this.sorted = undefined;
    }

    private fileOf(id: string, names: readonly string[] = []): RecordFile {
        return new RecordFile(this.files, this.folder, id, names);
    }
}

function newChild(id: string, name: string): Child {
    return { id, name, createdAt: new Date().toISOString() };
}
