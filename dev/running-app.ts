import {
    type NavigationContainerRef,
    NavigationContainerRefContext,
    type ParamListBase,
} from '@react-navigation/native';
import { useContext, useLayoutEffect } from 'react';
import { createStore } from 'zustand/vanilla';
import { useCatalog } from '@/hooks/use-catalog';
import type { Catalog } from '@/lib/catalog/catalog';

/** Exposes the app to the panel, tests and benchmarks. Empty until its first screen mounts. */
export const runningApp = createStore<{
    catalog?: Catalog;
    navigation?: NavigationContainerRef<ParamListBase>;
}>(() => ({}));

export function useRevealRunningApp(): void {
    const catalog = useCatalog();
    const navigation = useContext(NavigationContainerRefContext);
    useLayoutEffect(() => runningApp.setState({ catalog, navigation }), [catalog, navigation]);
}
