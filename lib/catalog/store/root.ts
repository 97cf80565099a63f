import type { Files } from '@/lib/catalog/files';
import { succeeds } from '@/utils/succeeds';
import { dayPath, ROOT_PATH } from './layout';
import { onceSuccessful } from './once-successful';

/** Raise it with any change that an older release would misread. */
const FORMAT = 1;
/** The format is told by a file's name, which no cut-short write can damage. */
export const FORMAT_FILE_NAME = `format-${FORMAT}.txt`;
const FORMAT_FILE = /^format-(\d+)\.txt$/;
const DAMAGED_PREFIX = 'damaged-';

export class NewerFormatError extends Error {
    override name = 'NewerFormatError';
}

/** The catalog's top folder: its format, and the damaged files kept aside there. */
export class Root {
    private readonly folder: string;
    private readonly damagedNames = new Set<string>();

    constructor(
        private readonly files: Files,
        private readonly newId: () => string
    ) {
        this.folder = files.documentFolder + ROOT_PATH;
    }

    /** Must succeed before anything else is read or written. */
    readonly open = onceSuccessful(() => this.read());

    private readonly excludeFromBackup = onceSuccessful(() =>
        this.files.excludeFromBackup(this.folder)
    );

    /** Also retries the backup exclusion, which fails at a first launch on a full disk. */
    async createSubdirectory(uri: string): Promise<void> {
        await this.files.makeFolder(uri);
        await succeeds(this.excludeFromBackup());
    }

    get damagedFileCount(): number {
        return this.damagedNames.size;
    }

    /** A rename, so that it works on a full disk. */
    async keepAside(folder: string, name: string): Promise<void> {
        const asideName = `${DAMAGED_PREFIX}${this.newId()}-${name}`;
        await this.files.move(folder + name, this.folder + asideName);
        this.damagedNames.add(asideName);
    }

    /**
     * For a partly readable record file, which must stay in place until its entries are rewritten.
     * Idempotent, and counts the damage even if the copy fails.
     */
    async copyDamagedRecords(day: string, name: string): Promise<void> {
        const { files, folder } = this;
        const copyName = `${DAMAGED_PREFIX}${day}-${name}`;
        this.damagedNames.add(copyName);
        await files.remove(folder + copyName);
        await files.copy(files.documentFolder + dayPath(day) + name, folder + copyName);
    }

    async discardDamagedFiles(): Promise<void> {
        for (const name of this.damagedNames) {
            await this.files.remove(this.folder + name);
            this.damagedNames.delete(name);
        }
    }

    private async read() {
        const { files, folder } = this;
        const names = await files.list(folder);
        const format = Math.max(
            0,
            ...names.map((name) => Number(FORMAT_FILE.exec(name)?.[1] ?? 0))
        );
        // A first launch on a full disk still opens, and the next launch makes up for it.
        if (format === 0) await succeeds(this.create());
        await succeeds(this.excludeFromBackup());
        if (format > FORMAT) throw new NewerFormatError(`The catalog has format ${format}`);
        for (const name of names) if (name.startsWith(DAMAGED_PREFIX)) this.damagedNames.add(name);
    }

    private async create() {
        await this.files.makeFolder(this.folder);
        await this.files.write(this.folder + FORMAT_FILE_NAME, '');
    }
}
