import { useRef, useState } from 'react';
import { ConfirmDialog } from '@/components/confirm-dialog';
import { useCatalog } from '@/hooks/use-catalog';
import { useI18n } from '@/hooks/use-i18n';
import { useSaveAttempt } from '@/hooks/use-save-attempt';
import { useTrack } from '@/lib/analytics/hooks/use-track';
import { countChildrenLosingSuggestions } from '../utils/deletion-impact';

interface Props {
    photoIds: readonly string[];
    onClose(): void;
    onDeleted(): void;
}

export function DeletePhotosDialog({ photoIds, onClose, onDeleted }: Props) {
    const { t } = useI18n();
    const catalog = useCatalog();
    const attempt = useSaveAttempt();
    const track = useTrack();
    // A dialog leaves the screen one render late, which is time enough for a second tap.
    const isConfirmed = useRef(false);
    const count = photoIds.length;
    const [affectedChildCount] = useState(() => countChildrenLosingSuggestions(catalog, photoIds));
    const paragraphs = [t('photoActions.confirmDelete.message')];
    if (affectedChildCount > 0) {
        paragraphs.push(
            t('photoActions.confirmDelete.suggestionsStop', { count: affectedChildCount })
        );
    }

    async function confirm() {
        if (isConfirmed.current) return;
        isConfirmed.current = true;
        onClose();
        if (!(await attempt(catalog.deletePhotos(photoIds)))) return;
        track({ name: 'photos_deleted', count });
        onDeleted();
    }

    return (
        <ConfirmDialog
            destructive
            title={t('photoActions.confirmDelete.title', { count })}
            message={paragraphs.join('\n\n')}
            confirmLabel={t('common.delete')}
            onConfirm={confirm}
            onCancel={onClose}
        />
    );
}
