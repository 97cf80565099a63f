import type { DaySection } from '@/lib/catalog/catalog';

/** One filter's photos, by day. */
export class SectionList {
    photoCount = 0;
    /** Newest first, and changed in place. */
    private readonly sections: DaySection[] = [];
    /** The copy that readers hold. Only a filter that someone reads pays for a new one. */
    private snapshot: readonly DaySection[] | undefined;

    newestFirst(): readonly DaySection[] {
        this.snapshot ??= this.sections.slice();
        return this.snapshot;
    }

    newestPhotoId(): string | undefined {
        return this.sections[0]?.photoIds[0];
    }

    photoIdsOf(day: string): readonly string[] {
        const section = this.sections[this.positionOf(day)];
        return section?.day === day ? section.photoIds : [];
    }

    setDay(day: string, photoIds: readonly string[]): void {
        const old = this.photoIdsOf(day);
        if (old.length === photoIds.length && old.every((id, at) => id === photoIds[at])) return;
        const replacement = photoIds.length > 0 ? [{ day, photoIds }] : [];
        this.sections.splice(this.positionOf(day), old.length > 0 ? 1 : 0, ...replacement);
        this.photoCount += photoIds.length - old.length;
        this.snapshot = undefined;
    }

    /** Where the day is, or would go. */
    private positionOf(day: string): number {
        let low = 0;
        let high = this.sections.length;
        while (low < high) {
            const middle = (low + high) >>> 1;
            if ((this.sections[middle]?.day ?? '') > day) low = middle + 1;
            else high = middle;
        }
        return low;
    }
}
