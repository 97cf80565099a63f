import { useCallback, useSyncExternalStore } from 'react';
import type { Catalog, CatalogReader } from '@/lib/catalog/catalog';
import { createRequiredContext } from '@/utils/required-context';

export const [CatalogProvider, useCatalog] = createRequiredContext<Catalog>('Catalog');

/** Renders again when the value changes. `read` must give a primitive or a catalog's own object. */
export function useCatalogValue<Value>(read: (catalog: CatalogReader) => Value): Value {
    const catalog = useCatalog();
    const subscribe = useCallback((onChange: () => void) => catalog.subscribe(onChange), [catalog]);
    return useSyncExternalStore(subscribe, () => read(catalog));
}
