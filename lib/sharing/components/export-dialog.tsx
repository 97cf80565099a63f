import { Button } from '@/components/button';
import { ConfirmDialog } from '@/components/confirm-dialog';
import { Dialog } from '@/components/dialog';
import { useI18n } from '@/hooks/use-i18n';
import { useOpenSystemSettings } from '@/hooks/use-open-system-settings';
import { setExportStatus, useExportStatus } from '../stores/export-status';
import { ExportProgressDialog } from './export-progress-dialog';

const dismiss = () => setExportStatus({ phase: 'idle' });

export function ExportDialog() {
    const { t } = useI18n();
    const openSystemSettings = useOpenSystemSettings();
    const status = useExportStatus();

    switch (status.phase) {
        case 'running':
            return <ExportProgressDialog {...status.progress} />;
        case 'denied':
            return (
                <ConfirmDialog
                    title={t('sharing.export.denied.title')}
                    message={t('sharing.export.denied.message')}
                    confirmLabel={t('common.openSettings')}
                    onConfirm={() => {
                        dismiss();
                        openSystemSettings();
                    }}
                    onCancel={dismiss}
                />
            );
        case 'incomplete': {
            const { exported, total, problem } = status.result;
            return (
                <Dialog
                    title={t('sharing.export.partlyDone', { exported, total })}
                    message={t(`sharing.export.problem.${problem}`)}
                    onDismiss={dismiss}
                >
                    <Button size="wide" fill="grey" label={t('common.close')} onPress={dismiss} />
                </Dialog>
            );
        }
        default:
            return null;
    }
}
