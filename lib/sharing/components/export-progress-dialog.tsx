import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Dialog } from '@/components/dialog';
import { Text } from '@/components/text';
import { useI18n } from '@/hooks/use-i18n';
import type { ExportProgress } from '../stores/export-status';

/** An export that ends sooner would only flash the dialog. */
const SHOW_AFTER_MS = 400;

export function ExportProgressDialog({ position, total, stop }: ExportProgress) {
    const { t } = useI18n();
    // Auto-lock would suspend the app, and the export with it. Deactivation rejects if the Android
    // activity has been destroyed, which has released the lock already.
    useKeepAwake(undefined, { suppressDeactivateWarnings: true });
    const [isShown, setIsShown] = useState(false);
    useEffect(() => {
        const timer = setTimeout(() => setIsShown(true), SHOW_AFTER_MS);
        return () => clearTimeout(timer);
    }, []);
    if (!isShown) return null;

    const label = t('sharing.export.running.position', { position, total });
    return (
        <Dialog
            title={t('sharing.export.running.title')}
            message={t('sharing.export.running.message')}
            onDismiss={stop}
        >
            <View
                accessible
                role="progressbar"
                aria-label={label}
                aria-valuemin={0}
                aria-valuemax={total}
                aria-valuenow={position}
                className="h-1.5 overflow-hidden rounded-full bg-fill"
            >
                <View
                    className="h-full bg-tint"
                    style={{ width: `${(100 * position) / total}%` }}
                />
            </View>
            <Text aria-hidden variant="footnote" tone="muted" className="mb-3">
                {label}
            </Text>
            <Button
                size="wide"
                fill="grey"
                label={t('sharing.export.running.stop')}
                onPress={stop}
            />
        </Dialog>
    );
}
