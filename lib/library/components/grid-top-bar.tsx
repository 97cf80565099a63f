import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren } from 'react';
import { IconButton } from '@/components/icon-button';
import { ScreenHeader } from '@/components/screen-header';
import { useI18n } from '@/hooks/use-i18n';
import { useSelection } from '../hooks/use-selection';

/** A screen's header for a `PhotoGrid`'s `topBar`: while she selects, Back becomes a cross. */
export function GridTopBar({ title, children }: PropsWithChildren<{ title: string }>) {
    const { t } = useI18n();
    const isSelecting = useSelection(({ isActive }) => isActive);
    const end = useSelection((selection) => selection.end);
    const cross = <IconButton icon={X} label={t('library.endSelection')} onPress={end} />;
    return (
        <ScreenHeader title={title} leading={isSelecting ? cross : undefined}>
            {!isSelecting && children}
        </ScreenHeader>
    );
}
