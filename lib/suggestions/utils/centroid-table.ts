import type { Centroid } from '@/lib/suggestions/utils/suggestion-rule';

interface ReferenceEmbedding {
    childId: string;
    embedding: Float32Array;
}

export interface CentroidTable {
    /** Replaces all the references of one capture day. */
    setDay(day: string, references: readonly ReferenceEmbedding[]): void;
    /** One for each child with a reference. */
    centroids(): readonly Centroid[];
}

interface Tally {
    count: number;
    sum: Float32Array | Float64Array;
}

/**
 * Running sums for each child, so that a change costs one day's references however large the
 * library is. Each day's share is kept, as a deleted photo's embeddings can't be read to subtract.
 */
export function createCentroidTable(): CentroidTable {
    const sharesByDay = new Map<string, Map<string, Tally>>();
    const totals = new Map<string, Tally>();
    let centroids: Centroid[] | undefined;

    function addToTotals(shares: Map<string, Tally> | undefined, sign: 1 | -1) {
        for (const [childId, share] of shares ?? []) {
            // Doubles, so that taking a share out again leaves no trace of it.
            const total = totals.get(childId) ?? {
                count: 0,
                sum: new Float64Array(share.sum.length),
            };
            addInto(total, share, sign);
            if (total.count === 0) totals.delete(childId);
            else totals.set(childId, total);
        }
    }

    return {
        setDay(day, references) {
            const shares = sumByChild(references);
            addToTotals(sharesByDay.get(day), -1);
            addToTotals(shares, 1);
            sharesByDay.set(day, shares);
            centroids = undefined;
        },
        centroids() {
            centroids ??= [...totals].map(([childId, { count, sum }]) => ({
                childId,
                referenceCount: count,
                direction: toUnitLength(sum),
            }));
            return centroids;
        },
    };
}

function sumByChild(references: readonly ReferenceEmbedding[]): Map<string, Tally> {
    const shares = new Map<string, Tally>();
    for (const { childId, embedding } of references) {
        const share = shares.get(childId);
        if (share) addInto(share, { count: 1, sum: embedding }, 1);
        else shares.set(childId, { count: 1, sum: embedding.slice() });
    }
    return shares;
}

function addInto(target: Tally, { count, sum }: Tally, sign: 1 | -1) {
    const targetSum = target.sum;
    target.count += sign * count;
    for (let i = 0, length = sum.length; i < length; i++) {
        targetSum[i] = (targetSum[i] ?? 0) + sign * (sum[i] ?? 0);
    }
}

function toUnitLength(sum: Tally['sum']): Float32Array {
    const length = Math.hypot(...sum) || 1;
    return Float32Array.from(sum, (value) => value / length);
}
