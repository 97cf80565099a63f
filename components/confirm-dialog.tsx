import { useI18n } from '@/hooks/use-i18n';
import { Button } from './button';
import { Dialog } from './dialog';
import { DoubleTapGuard } from './double-tap-guard';

interface Props {
    title: string;
    message: string;
    confirmLabel: string;
    destructive?: boolean;
    onConfirm(): void;
    onCancel(): void;
}

/** Shown while mounted. */
export function ConfirmDialog({
    title,
    message,
    confirmLabel,
    destructive,
    onConfirm,
    onCancel,
}: Props) {
    const { t } = useI18n();
    return (
        <Dialog title={title} message={message} onDismiss={onCancel}>
            <Button
                size="wide"
                fill={destructive ? 'destructive' : 'action'}
                label={confirmLabel}
                onPress={() => onConfirm()}
            />
            <Button size="wide" fill="grey" label={t('common.cancel')} onPress={() => onCancel()} />
            <DoubleTapGuard />
        </Dialog>
    );
}
