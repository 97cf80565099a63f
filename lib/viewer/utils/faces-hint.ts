import type { Photo } from '@/lib/catalog/records';
import type { FaceName } from './face-names';

/** What to tell her next while a photo's faces are shown. */
export function facesHintFor(
    { analysisState }: Photo,
    names: readonly FaceName[],
    hasChanges: boolean
) {
    if (names.length === 0) return analysisState === 'done' ? 'noFaces' : analysisState;
    if (names.some(({ suggestedChildId }) => suggestedChildId)) return 'suggested';
    if (hasChanges) return 'unsaved';
    return names.every(({ childId }) => childId) ? 'allNamed' : 'unnamed';
}
