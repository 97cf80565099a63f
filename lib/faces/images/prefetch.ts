import { succeeds } from '@/utils/succeeds';

/**
 * Starts `load` for all `items` at once and passes each result to `consume`, in order, so that
 * native image work overlaps inference. Settles only after every `load` has, even on an error, so
 * that the caller can then release the source bitmap.
 */
export async function consumePrefetched<Item, Loaded>(
    items: readonly Item[],
    load: (item: Item) => Promise<Loaded>,
    consume: (item: Item, loaded: Loaded) => Promise<void>
): Promise<void> {
    const requests = items.map((item) => ({ item, result: load(item) }));
    const allSettled = Promise.all(requests.map(({ result }) => succeeds(result)));
    try {
        for (const { item, result } of requests) await consume(item, await result);
    } finally {
        await allSettled;
    }
}
