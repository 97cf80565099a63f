import ScanFace from 'lucide-react-native/icons/scan-face';
import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { useCatalogValue } from '@/hooks/use-catalog';
import { useI18n } from '@/hooks/use-i18n';
import { GridTopBar } from '../components/grid-top-bar';
import { PhotoGrid } from '../components/photo-grid';

/** Tagged photos get no new suggestions, so she names their other faces by hand from here. */
export function PartlyTaggedScreen() {
    const { t } = useI18n();
    const hasPhotos = useCatalogValue((catalog) => catalog.count('partlyTagged') > 0);
    return (
        <Screen>
            <PhotoGrid
                showFaces
                filter="partlyTagged"
                topBar={<GridTopBar title={t('library.partlyTagged.title')} />}
                header={
                    hasPhotos && (
                        <Text variant="subhead" className="px-4">
                            {t('library.partlyTagged.hint')}
                        </Text>
                    )
                }
                empty={
                    <EmptyState
                        icon={ScanFace}
                        title={t('library.empty.partlyTagged.title')}
                        message={t('library.empty.partlyTagged.message')}
                    />
                }
            />
        </Screen>
    );
}
