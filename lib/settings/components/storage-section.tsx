import Download from 'lucide-react-native/icons/download';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { ConfirmDialog } from '@/components/confirm-dialog';
import { Text } from '@/components/text';
import { useCatalogValue } from '@/hooks/use-catalog';
import { useI18n } from '@/hooks/use-i18n';
import { useExport } from '@/lib/sharing/hooks/use-export';
import { useSingleRun } from '@/lib/sharing/hooks/use-single-run';
import { SettingsRow } from './settings-row';

export function StorageSection() {
    const { t } = useI18n();
    const exportPhotos = useExport();
    const isLoading = useCatalogValue((catalog) => catalog.status() === 'loading');
    const count = useCatalogValue((catalog) => catalog.count('all'));
    const unexportedCount = useCatalogValue((catalog) => catalog.count('unexported'));
    const hasUnreadableDays = useCatalogValue((catalog) => catalog.unreadableDayCount() > 0);
    const megabytes = useCatalogValue((catalog) => toMegabytes(catalog.totalBytes()));
    const [isOfferingAgain, setIsOfferingAgain] = useState(false);
    // One for both buttons: on a small phone "Export again" appears right under her finger.
    const { run } = useSingleRun();

    // The counts exclude unreadable days, so "Export again" could not claim a complete backup.
    const exportableCount = hasUnreadableDays ? unexportedCount : count;

    async function exportAll() {
        if (unexportedCount > 0) await exportPhotos('unexported');
        else setIsOfferingAgain(true);
    }

    async function exportAgain() {
        setIsOfferingAgain(false);
        await exportPhotos('all');
    }

    function describeBackup() {
        if (isLoading) return t('common.loading');
        if (hasUnreadableDays) return t('common.unreadable.someDays');
        if (count === 0) return t('settings.backup.empty');
        if (unexportedCount === 0) return t('settings.backup.complete');
        return t('settings.backup.waiting', { count: unexportedCount });
    }

    return (
        <View>
            <SettingsRow
                icon={HardDrive}
                accent="indigo"
                title={t('settings.storage.title')}
                detail={
                    isLoading
                        ? t('common.loading')
                        : t('settings.storage.summary', { count, megabytes })
                }
            />
            <SettingsRow
                icon={Download}
                accent="green"
                title={t('settings.backup.title')}
                detail={describeBackup()}
            />
            <Text variant="footnote" tone="muted" className="mb-4 mt-2">
                {t('settings.removalNotice')}
            </Text>
            <Button
                size="wide"
                label={t('settings.backup.exportAll')}
                disabled={isLoading || exportableCount === 0}
                onPress={() => run(exportAll)}
            />
            {isOfferingAgain && (
                <ConfirmDialog
                    title={t('settings.backup.again.title')}
                    message={t('settings.backup.again.message')}
                    confirmLabel={t('settings.backup.again.confirm')}
                    onConfirm={() => run(exportAgain)}
                    onCancel={() => setIsOfferingAgain(false)}
                />
            )}
        </View>
    );
}

/** Millions of bytes, as phones count them, rounded up to a tenth. */
function toMegabytes(bytes: number): number {
    return Math.ceil(bytes / 100_000) / 10;
}
