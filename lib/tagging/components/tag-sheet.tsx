import { useRef } from 'react';
import { Button } from '@/components/button';
import { useI18n } from '@/hooks/use-i18n';
import { useTagForm } from '../hooks/use-tag-form';
import type { TagRequest } from '../stores/tag-sheet';
import { ChildChoices } from './child-choices';
import { Sheet, type SheetHandle } from './sheet';

export function TagSheet({ photoIds, onSaved }: TagRequest) {
    const { t } = useI18n();
    const sheet = useRef<SheetHandle>(null);
    const form = useTagForm(photoIds);

    async function saveAndClose() {
        if (!(await form.save())) return;
        sheet.current?.close();
        onSaved?.();
    }

    return (
        <Sheet
            ref={sheet}
            title={t('tagging.title')}
            subtitle={t('common.photoCount', { count: photoIds.length })}
            trailing={
                <Button label={t('common.save')} disabled={form.isSaving} onPress={saveAndClose} />
            }
            hasChanges={form.hasChanges}
        >
            <ChildChoices
                control="checkbox"
                newChild={form.newChild}
                checkedOf={(childId) => form.boxes.get(childId) ?? false}
                onPress={form.toggle}
            />
        </Sheet>
    );
}
