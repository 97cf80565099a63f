import type { Files } from '@/lib/catalog/files';
import type { Photo } from '@/lib/catalog/records';
import { createSerialQueue, type SerialQueue } from '@/utils/serial-queue';
import { succeeds } from '@/utils/succeeds';
import { createTimeSlicer } from '@/utils/time-slicer';
import { DayFolder } from './day-folder';
import { DAYS_PATH, dayOfFolderName, dayPath, thumbnailName } from './layout';
import type { Notifier } from './notifier';
import type { PhotoIndex } from './photo-index';
import type { Root } from './root';
import type { Roster } from './roster';

const ANNOUNCE_EVERY_MS = 400;

interface DaysOptions {
    files: Files;
    root: Root;
    roster: Roster;
    index: PhotoIndex;
    notifier: Notifier;
    onThumbnailMissing(photo: Photo): void;
}

/**
 * Opens each day when it is first needed, and lets one task at a time work on it. Days have their
 * own queues, so a capture waits for nothing but its own day.
 */
export class Days {
    /** Those whose last opening failed. */
    readonly unreadable = new Set<string>();
    private readonly slots = new Map<string, { queue: SerialQueue; folder?: DayFolder }>();
    private isLoaded = false;

    constructor(private readonly options: DaysOptions) {}

    /** Opens and shows every day, newest first, skipping those that cannot be read. */
    async load(beforeEach: () => Promise<void>): Promise<void> {
        const { files } = this.options;
        const list = () => files.list(files.documentFolder + DAYS_PATH);
        const days = (await list().catch(list)).flatMap((name) => dayOfFolderName(name) ?? []);
        await this.inBatches(days.sort().reverse(), async (day) => {
            await beforeEach();
            await succeeds(this.editQuietly(day, async () => undefined));
        });
        this.isLoaded = true;
    }

    /** Runs the task, and then shows and announces whatever it changed, even if it failed. */
    async edit<Result>(day: string, task: (folder: DayFolder) => Promise<Result>): Promise<Result> {
        try {
            return await this.editQuietly(day, task);
        } finally {
            this.options.notifier.announce();
        }
    }

    /**
     * Edits one day after another, and stops at a failure. Waiting taps run between days, and
     * changes are announced in batches, so that a long run does not make the interface stutter.
     */
    async editEach(days: Iterable<string>, task: (folder: DayFolder) => Promise<void>) {
        await this.inBatches([...days], (day) => this.editQuietly(day, task));
    }

    /** Edits every day met so far, past any failure. True if that left no day on disk out. */
    async editAll(task: (folder: DayFolder) => Promise<void>): Promise<boolean> {
        let isComplete = this.isLoaded;
        await this.inBatches([...this.slots.keys()], async (day) => {
            if (!(await succeeds(this.editQuietly(day, task)))) isComplete = false;
        });
        return isComplete;
    }

    private async inBatches(days: readonly string[], step: (day: string) => Promise<void>) {
        const { notifier } = this.options;
        const letTapsRun = createTimeSlicer();
        let announcedAt = Number.NEGATIVE_INFINITY;
        try {
            for (const [doneCount, day] of days.entries()) {
                if (doneCount > 0 && Math.abs(Date.now() - announcedAt) >= ANNOUNCE_EVERY_MS) {
                    notifier.announce();
                    announcedAt = Date.now();
                }
                await letTapsRun();
                await step(day);
            }
        } finally {
            notifier.announce();
        }
    }

    private editQuietly<Result>(day: string, task: (folder: DayFolder) => Promise<Result>) {
        const { index, notifier } = this.options;
        const slot = this.slots.get(day) ?? { queue: createSerialQueue() };
        this.slots.set(day, slot);
        return slot.queue.run(async () => {
            const shown = slot.folder?.entries;
            slot.folder ??= await this.open(day);
            try {
                return await task(slot.folder);
            } finally {
                const { entries } = slot.folder;
                if (entries !== shown) notifier.collect(index.setDay(day, entries));
            }
        });
    }

    private async open(day: string): Promise<DayFolder> {
        await this.options.root.open();
        this.unreadable.delete(day);
        try {
            return await this.readAndRepair(day).catch(() => this.readAndRepair(day));
        } catch (error) {
            this.unreadable.add(day);
            throw error;
        }
    }

    private async readAndRepair(day: string): Promise<DayFolder> {
        const { files, root, roster, onThumbnailMissing } = this.options;
        const names = await files.list(files.documentFolder + dayPath(day));
        const folder = new DayFolder(files, day, names);
        if (names.length === 0) return folder;

        await roster.open();
        await folder.read(names, root);
        await roster.restoreLostChildren(folder.entries);
        if (roster.deletedIds.size > 0) folder.assume((entry) => roster.withoutStrangers(entry));
        await succeeds(folder.tidy(names));

        const present = new Set(names);
        for (const { photo } of folder.entries) {
            if (!present.has(thumbnailName(photo.id))) onThumbnailMissing(photo);
        }
        return folder;
    }
}
