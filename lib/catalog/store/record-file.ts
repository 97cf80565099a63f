import type { Files } from '@/lib/catalog/files';
import { succeeds } from '@/utils/succeeds';

export interface StoredVersion {
    name: string;
    text: string;
    /** Undefined when the text is not JSON. */
    json: unknown;
}

export function versionName(stem: string, version: number): string {
    return `${stem}.${version}.json`;
}

export function parseJson(text: string): unknown {
    try {
        return JSON.parse(text);
    } catch {
        return undefined;
    }
}

/**
 * A JSON document that survives a crash at any point of its replacement. A phone's write is not
 * atomic and its overwriting move deletes first, so each version is written as a draft and renamed
 * to a new number before the old one goes.
 */
export class RecordFile {
    /** Those on disk; the last is the current one. */
    private versions: number[];
    private hasDraft: boolean;
    private readonly draftUri: string;

    /** `names` is the folder's listing. */
    constructor(
        private readonly files: Files,
        private readonly folder: string,
        private readonly stem: string,
        names: readonly string[]
    ) {
        const prefix = `${stem}.`;
        this.draftUri = `${folder}${stem}.draft`;
        this.hasDraft = names.includes(`${stem}.draft`);
        this.versions = names
            .filter((name) => name.startsWith(prefix))
            .flatMap((name) => /^(\d+)\.json$/.exec(name.slice(prefix.length))?.[1] ?? [])
            .map(Number)
            .sort((a, b) => a - b);
    }

    /**
     * The newest version that is whole JSON, or failing that the newest. A power cut can leave the
     * newest cut short, as nothing flushes it. Rejects if the disk does.
     */
    async read(): Promise<StoredVersion | undefined> {
        let newest: StoredVersion | undefined;
        for (const version of [...this.versions].reverse()) {
            const name = versionName(this.stem, version);
            const text = await this.readText(this.folder + name);
            const stored = { name, text, json: parseJson(text) };
            if (stored.json !== undefined) {
                this.versions = [...this.versions.filter((other) => other !== version), version];
                return stored;
            }
            newest ??= stored;
        }
        return newest;
    }

    /** When it rejects, the earlier version still stands. */
    async write(text: string): Promise<void> {
        const version = Math.max(0, ...this.versions) + 1;
        try {
            this.hasDraft = true;
            await this.files.write(this.draftUri, text);
            await this.files.move(this.draftUri, this.uriOf(version));
            this.hasDraft = false;
            this.versions.push(version);
        } finally {
            await succeeds(this.removeOutdated());
        }
    }

    /** Leaves only the current version. */
    removeOutdated(): Promise<void> {
        return this.removeAllBut(1);
    }

    remove(): Promise<void> {
        return this.removeAllBut(0);
    }

    /** Ends the document by giving its current version another name. */
    async moveTo(uri: string): Promise<void> {
        await this.removeOutdated();
        for (const version of this.versions) await this.files.move(this.uriOf(version), uri);
        this.versions = [];
    }

    /** The current version goes last, so that a crash never brings an older one back. */
    private async removeAllBut(keptCount: number) {
        if (this.hasDraft) await this.files.remove(this.draftUri);
        this.hasDraft = false;
        for (const version of this.versions.slice(0, this.versions.length - keptCount)) {
            await this.files.remove(this.uriOf(version));
            this.versions.shift();
        }
    }

    /** iOS refuses to read broken UTF-8 as text. That is damage, not a failing disk. */
    private readText(uri: string): Promise<string> {
        return this.files
            .readText(uri)
            .catch(async () => new TextDecoder().decode(await this.files.readBytes(uri)));
    }

    private uriOf(version: number): string {
        return this.folder + versionName(this.stem, version);
    }
}
