import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { View } from 'react-native';
import { useCatalogValue } from '@/hooks/use-catalog';
import type { Routes } from '@/types/navigation';
import { Viewer } from '../components/viewer';
import { usePageWindow } from '../hooks/use-page-window';

export function ViewerScreen({ route, navigation }: NativeStackScreenProps<Routes, 'Viewer'>) {
    const { photoId, filter, showFaces = false } = route.params;
    const paging = usePageWindow(filter, photoId);
    const shownId = paging.photoIds[paging.index];
    const entry = useCatalogValue((catalog) => (shownId ? catalog.entry(shownId) : undefined));

    useEffect(() => {
        if (shownId === undefined) navigation.goBack();
    }, [shownId, navigation]);

    return (
        <View className="flex-1 bg-black">
            {entry && <Viewer paging={paging} entry={entry} startsWithFaces={showFaces} />}
        </View>
    );
}
