import { useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { Text } from '@/components/text';
import { useCatalogValue } from '@/hooks/use-catalog';
import { useI18n } from '@/hooks/use-i18n';
import { AddChildField } from '@/lib/tagging/components/add-child-field';
import { useAddChild } from '@/lib/tagging/hooks/use-add-child';

/** Takes one name after another, and confirms each: its row may be behind the keyboard. */
export function RosterField() {
    const { t } = useI18n();
    const [addedId, setAddedId] = useState<string>();
    const added = useCatalogValue((catalog) => (addedId ? catalog.child(addedId) : undefined));
    const form = useAddChild(({ id, name }) => {
        setAddedId(id);
        // Not `aria-live`, which iOS ignores.
        AccessibilityInfo.announceForAccessibility(t('children.added', { name }));
    });
    return (
        <View className="gap-1 border-b border-divider px-4 pb-3">
            <AddChildField form={form} />
            {added && form.error === undefined && (
                <Text variant="footnote" tone="muted">
                    {t('children.added', { name: added.name })}
                </Text>
            )}
        </View>
    );
}
