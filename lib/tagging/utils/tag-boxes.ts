import type { Checked } from '@/components/checkbox';
import type { PhotoEntry } from '@/lib/catalog/records';
import type { TagChange } from '@/lib/catalog/rules/tagging';

/** By child id. A child who is missing is unticked. */
export type Boxes = ReadonlyMap<string, Checked>;

export function boxesFor(entries: readonly PhotoEntry[]): Boxes {
    const photoCounts = new Map<string, number>();
    for (const { tags } of entries) {
        for (const { childId } of tags)
            photoCounts.set(childId, (photoCounts.get(childId) ?? 0) + 1);
    }
    return new Map(
        [...photoCounts].map(([childId, count]) => [childId, count === entries.length || 'mixed'])
    );
}

/** A box that began mixed goes on to ticked, unticked and mixed again, so a slip can be undone. */
export function toggleBox(saved: Boxes, shown: Boxes, childId: string): Boxes {
    const afterUnticked = saved.get(childId) === 'mixed' ? 'mixed' : true;
    const box = shown.get(childId);
    return new Map(shown).set(childId, box ? box === 'mixed' : afterUnticked);
}

export function tickBox(shown: Boxes, childId: string): Boxes {
    return new Map(shown).set(childId, true);
}

/** Only the boxes that she changed; undefined if there is none. */
export function changeBetween(saved: Boxes, shown: Boxes): TagChange | undefined {
    const changedTo = (box: boolean) =>
        [...shown.keys()].filter((id) => shown.get(id) === box && (saved.get(id) ?? false) !== box);
    const change = { add: changedTo(true), remove: changedTo(false) };
    return change.add.length + change.remove.length > 0 ? change : undefined;
}
