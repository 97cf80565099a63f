import { ConfirmDialog } from '@/components/confirm-dialog';
import { useCatalog } from '@/hooks/use-catalog';
import { useI18n } from '@/hooks/use-i18n';
import { useSaveAttempt } from '@/hooks/use-save-attempt';
import type { Child } from '@/lib/catalog/records';

/** Shown while mounted. */
export function DeleteChildDialog({ child, onClose }: { child: Child; onClose(): void }) {
    const { t } = useI18n();
    const catalog = useCatalog();
    const attemptSave = useSaveAttempt();
    return (
        <ConfirmDialog
            destructive
            title={t('children.delete.title', { name: child.name })}
            message={t('children.delete.message')}
            confirmLabel={t('common.delete')}
            onConfirm={() => {
                onClose();
                attemptSave(catalog.deleteChild(child.id));
            }}
            onCancel={onClose}
        />
    );
}
