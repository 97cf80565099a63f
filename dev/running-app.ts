import type { ParamListBase } from '@react-navigation/native';
import {
    type NavigationContainerRef,
    NavigationContainerRefContext,
} from '@react-navigation/native';
import { useContext, useLayoutEffect } from 'react';
import { useCatalog } from '@/hooks/use-catalog';
import type { Catalog } from '@/lib/catalog/catalog';

/** The insides of the app, for tests and benchmarks. Empty until its first screen shows. */
export const runningApp: {
    catalog?: Catalog;
    navigation?: NavigationContainerRef<ParamListBase>;
} = {};

export function useRevealRunningApp(): void {
    const catalog = useCatalog();
    const navigation = useContext(NavigationContainerRefContext);
    useLayoutEffect(() => {
        Object.assign(runningApp, { catalog, navigation });
    }, [catalog, navigation]);
}
