import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { ConfirmDialog } from '@/components/confirm-dialog';
import { Text } from '@/components/text';
import { useCatalog, useCatalogValue } from '@/hooks/use-catalog';
import { useI18n } from '@/hooks/use-i18n';
import { useSaveAttempt } from '@/hooks/use-save-attempt';
import { useColors } from '@/theme/use-colors';

export function DamagedFilesNotice() {
    const { t } = useI18n();
    const { danger } = useColors();
    const catalog = useCatalog();
    const attemptSave = useSaveAttempt();
    const count = useCatalogValue((reader) => reader.damagedFileCount());
    const [isConfirming, setIsConfirming] = useState(false);
    if (count === 0) return null;

    function discard() {
        setIsConfirming(false);
        attemptSave(catalog.discardDamagedFiles());
    }

    return (
        <View className="flex-row gap-3 border-b border-divider p-4">
            <TriangleAlert size={20} color={danger} aria-hidden />
            <View className="flex-1 items-start gap-1">
                <Text role="heading" variant="subhead" className="font-semibold">
                    {t('library.damaged.title')}
                </Text>
                <Text variant="footnote" tone="muted" className="mb-2">
                    {t('library.damaged.message', { count })}
                </Text>
                <Button
                    fill="grey"
                    label={t('library.damaged.discard', { count })}
                    onPress={() => setIsConfirming(true)}
                />
                {isConfirming && (
                    <ConfirmDialog
                        destructive
                        title={t('library.damaged.confirmTitle', { count })}
                        message={t('library.damaged.confirmMessage')}
                        confirmLabel={t('library.damaged.confirm')}
                        onConfirm={discard}
                        onCancel={() => setIsConfirming(false)}
                    />
                )}
            </View>
        </View>
    );
}
