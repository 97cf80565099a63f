import { Button } from '@/components/button';
import { Dialog } from '@/components/dialog';
import { useCatalog } from '@/hooks/use-catalog';
import { useI18n } from '@/hooks/use-i18n';
import type { Child } from '@/lib/catalog/records';
import { NameField } from '@/lib/tagging/components/name-field';
import { useNameForm } from '@/lib/tagging/hooks/use-name-form';

interface Props {
    child: Child;
    onClose(): void;
}

/** Shown while mounted. */
export function RenameDialog({ child, onClose }: Props) {
    const { t } = useI18n();
    return (
        <Dialog
            title={t('children.rename.title')}
            message={t('children.rename.message')}
            onDismiss={onClose}
        >
            <RenameForm child={child} onClose={onClose} />
        </Dialog>
    );
}

function RenameForm({ child, onClose }: Props) {
    const { t } = useI18n();
    const catalog = useCatalog();
    const form = useNameForm(child.name);

    async function rename() {
        if (await form.submit((typedName) => catalog.renameChild(child.id, typedName))) onClose();
    }

    return (
        <>
            <NameField autoFocus label={t('children.rename.field')} form={form} onSubmit={rename} />
            <Button
                size="wide"
                label={t('common.save')}
                disabled={form.isSaving}
                className="mt-3"
                onPress={rename}
            />
            <Button size="wide" fill="grey" label={t('common.cancel')} onPress={() => onClose()} />
        </>
    );
}
