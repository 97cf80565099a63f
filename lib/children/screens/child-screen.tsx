import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import Tag from 'lucide-react-native/icons/tag';
import { useEffect } from 'react';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/screen';
import { useCatalogValue } from '@/hooks/use-catalog';
import { useI18n } from '@/hooks/use-i18n';
import { GridTopBar } from '@/lib/library/components/grid-top-bar';
import { PhotoGrid } from '@/lib/library/components/photo-grid';
import { ReferenceFaces } from '@/lib/suggestions/components/reference-faces';
import type { Routes } from '@/types/navigation';
import { ChildProfile } from '../components/child-profile';

export function ChildScreen({ route, navigation }: NativeStackScreenProps<Routes, 'Child'>) {
    const { t } = useI18n();
    const child = useCatalogValue((catalog) => catalog.child(route.params.childId));

    // She can open a row while its deletion is still being written.
    useEffect(() => {
        if (!child) navigation.popTo('Children');
    }, [child, navigation]);
    if (!child) return null;

    return (
        <Screen>
            <PhotoGrid
                filter={`child:${child.id}`}
                topBar={<GridTopBar title={child.name} />}
                header={
                    <>
                        <ChildProfile child={child} />
                        <ReferenceFaces childId={child.id} />
                    </>
                }
                empty={
                    <EmptyState
                        icon={Tag}
                        title={t('children.noPhotos.title')}
                        message={t('children.noPhotos.message', { name: child.name })}
                    >
                        <Button
                            fill="tinted"
                            label={t('children.noPhotos.action')}
                            onPress={() => navigation.popTo('Library')}
                        />
                    </EmptyState>
                }
            />
        </Screen>
    );
}
