import type { Catalog } from '@/lib/catalog/catalog';

/** What a pure rule needs to make a new record. */
export interface Stamp {
    /** ISO date and time. */
    now: string;
    newId(): string;
}

export function stampFrom(catalog: Pick<Catalog, 'newId'>): Stamp {
    return { now: new Date().toISOString(), newId: () => catalog.newId() };
}
