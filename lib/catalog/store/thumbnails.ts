import type { Thumbnailer } from '@/lib/catalog/catalog';
import type { Files } from '@/lib/catalog/files';
import { captureDayOf, type Photo } from '@/lib/catalog/records';
import { createBackgroundJob } from '@/utils/background-job';
import { succeeds } from '@/utils/succeeds';
import type { Days } from './days';
import { thumbnailPath } from './layout';

/** Pixels: sharp at three columns on a 3× screen. */
const SHORT_SIDE = 400;

/** Makes thumbnails in the background, one at a time, since each decodes a whole photo. */
export class Thumbnails {
    private readonly missingIds = new Set<string>();
    private readonly rebuiltIds = new Set<string>();
    private readonly waiting: Photo[] = [];
    private readonly failed: Photo[] = [];
    private readonly job = createBackgroundJob(() => this.makeNext());

    constructor(
        private readonly files: Files,
        private readonly thumbnailer: Thumbnailer,
        private readonly days: Days
    ) {}

    uriOf(photo: Photo): string | undefined {
        if (this.missingIds.has(photo.id)) return undefined;
        return this.files.documentFolder + thumbnailPath(photo);
    }

    /** A photo just taken goes first. Days load newest first, so theirs go last. */
    make(photo: Photo, turn: 'first' | 'last'): void {
        this.missingIds.add(photo.id);
        if (turn === 'first') this.waiting.unshift(photo);
        else this.waiting.push(photo);
        this.job.wake();
    }

    /** Whether it started. It does so only once, or a bad photo could keep the phone busy. */
    rebuild(photo: Photo): boolean {
        if (this.missingIds.has(photo.id) || this.rebuiltIds.has(photo.id)) return false;
        this.rebuiltIds.add(photo.id);
        this.make(photo, 'first');
        return true;
    }

    /** Deleted photos need none, and may have freed the space that others lacked. */
    noteDeleted(photoIds: readonly string[]): void {
        for (const id of photoIds) this.missingIds.delete(id);
        for (const photo of this.failed.splice(0)) this.waiting.push(photo);
        this.job.wake();
    }

    private async makeNext(): Promise<'more' | 'done'> {
        const photo = this.waiting.shift();
        if (!photo) return 'done';
        const isWanted = this.missingIds.has(photo.id);
        if (isWanted && !(await succeeds(this.makeFile(photo)))) this.failed.push(photo);
        return 'more';
    }

    private async makeFile(photo: Photo) {
        const { files } = this;
        const uri = files.documentFolder + thumbnailPath(photo);
        const photoUri = files.documentFolder + photo.fileUri;
        const temporaryUri = await this.thumbnailer.resize(photoUri, thumbnailSize(photo));
        try {
            await this.days.edit(captureDayOf(photo), async ({ entries }) => {
                if (!entries.some((entry) => entry.photo.id === photo.id)) return;
                await files.remove(uri);
                await files.move(temporaryUri, uri);
                this.missingIds.delete(photo.id);
            });
        } finally {
            await succeeds(files.remove(temporaryUri));
        }
    }
}

function thumbnailSize({ width, height }: Photo) {
    const scale = Math.min(1, SHORT_SIDE / Math.min(width, height));
    return { width: Math.round(width * scale), height: Math.round(height * scale) };
}
