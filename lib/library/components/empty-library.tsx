import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Images from 'lucide-react-native/icons/images';
import Tag from 'lucide-react-native/icons/tag';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { useCatalogValue } from '@/hooks/use-catalog';
import { useI18n } from '@/hooks/use-i18n';
import type { Child } from '@/lib/catalog/records';

interface Props {
    /** The child whose chip is chosen. */
    child: Child | undefined;
    onShowAll(): void;
}

/** Why the chosen chip shows nothing, and what to do next. */
export function EmptyLibrary({ child, onShowAll }: Props) {
    const { t } = useI18n();
    const navigation = useNavigation();
    const hasPhotos = useCatalogValue((catalog) => catalog.count('all') > 0);
    const reason = child ? 'child' : hasPhotos ? 'untagged' : 'all';
    return (
        <EmptyState
            icon={{ all: Images, untagged: CheckCheck, child: Tag }[reason]}
            title={t(`library.empty.${reason}.title`, child && { name: child.name })}
            message={t(`library.empty.${reason}.message`)}
        >
            {hasPhotos ? (
                <Button fill="tinted" label={t('library.showAll')} onPress={onShowAll} />
            ) : (
                <Button
                    icon={Camera}
                    label={t('library.openCamera')}
                    onPress={() => navigation.goBack()}
                />
            )}
        </EmptyState>
    );
}
