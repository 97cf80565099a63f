import FolderLock from 'lucide-react-native/icons/folder-lock';
import type { PropsWithChildren } from 'react';
import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/screen';
import { useCatalogValue } from '@/hooks/use-catalog';
import { useI18n } from '@/hooks/use-i18n';

/** Keeps the screens away from a catalog that this app must not write to. */
export function CatalogGate({ children }: PropsWithChildren) {
    const { t } = useI18n();
    const refusal = useCatalogValue((catalog) => {
        const status = catalog.status();
        return status === 'newerFormat' || status === 'unreadable' ? status : undefined;
    });
    if (!refusal) return children;
    return (
        <Screen>
            <EmptyState
                icon={FolderLock}
                title={t(`common.${refusal}.title`)}
                message={t(`common.${refusal}.message`)}
            />
        </Screen>
    );
}
