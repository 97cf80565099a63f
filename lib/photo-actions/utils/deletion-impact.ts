import type { CatalogReader } from '@/lib/catalog/catalog';
import { referencesOf } from '@/lib/catalog/rules/references';
import { MIN_REFERENCES } from '@/lib/suggestions/utils/suggestion-rule';

/** Counts the children who would drop below `MIN_REFERENCES` if `photoIds` were deleted. */
export function countChildrenLosingSuggestions(
    catalog: CatalogReader,
    photoIds: readonly string[]
): number {
    const deletedReferences = photoIds
        .flatMap((id) => catalog.entry(id) ?? [])
        .flatMap(referencesOf);
    return catalog.children().filter(({ id }) => {
        const referenceCount = catalog.count(`reference:${id}`);
        const deletedCount = deletedReferences.filter(({ childId }) => childId === id).length;
        return referenceCount >= MIN_REFERENCES && referenceCount - deletedCount < MIN_REFERENCES;
    }).length;
}
