import type { EntryChange } from '@/lib/catalog/catalog';

type Listener = (changes: readonly EntryChange[]) => void;

/** Collects changes until they are announced. A listener hears only those after it subscribed. */
export class Notifier {
    private readonly unheard = new Map<Listener, EntryChange[]>();

    subscribe(listener: Listener): () => void {
        // A function of its own, so that one listener can subscribe twice.
        const subscription: Listener = (changes) => listener(changes);
        this.unheard.set(subscription, []);
        return () => void this.unheard.delete(subscription);
    }

    collect(changes: readonly EntryChange[]): void {
        for (const unheard of this.unheard.values()) unheard.push(...changes);
    }

    announce(): void {
        for (const [listener, unheard] of [...this.unheard]) {
            if (this.unheard.has(listener)) listener(unheard.splice(0));
        }
    }
}
