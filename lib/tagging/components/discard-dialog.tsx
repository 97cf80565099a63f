import { Button } from '@/components/button';
import { Dialog } from '@/components/dialog';
import { useI18n } from '@/hooks/use-i18n';

/** Asks before unsaved names are dropped. Shown while mounted. */
export function DiscardDialog({ onDiscard, onKeep }: { onDiscard(): void; onKeep(): void }) {
    const { t } = useI18n();
    return (
        <Dialog
            title={t('tagging.discard.title')}
            message={t('tagging.discard.message')}
            onDismiss={onKeep}
        >
            <Button
                size="wide"
                fill="destructive"
                label={t('tagging.discard.confirm')}
                onPress={() => onDiscard()}
            />
            <Button
                size="wide"
                fill="grey"
                label={t('tagging.discard.keep')}
                onPress={() => onKeep()}
            />
        </Dialog>
    );
}
