import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { View } from 'react-native';
import { DoubleTapGuard } from '@/components/double-tap-guard';
import { useI18n } from '@/hooks/use-i18n';
import { useExport } from '@/lib/sharing/hooks/use-export';
import { useShare } from '@/lib/sharing/hooks/use-share';
import { useSingleRun } from '@/lib/sharing/hooks/use-single-run';
import { openTagSheet } from '@/lib/tagging/stores/tag-sheet';
import { palettes } from '@/theme/colors';
import { useColors } from '@/theme/use-colors';
import { ActionButton } from './action-button';
import { DeletePhotosDialog } from './delete-photos-dialog';

type PhotoAction = 'tag' | 'share' | 'export' | 'delete';

interface Props {
    /** An action keeps the photos that were here when she tapped it. */
    photoIds: readonly string[];
    /** What lies behind the row, which has no ground of its own. */
    tone: 'surface' | 'photo';
    /** Not called for an action that was cancelled, refused or only partly done. */
    onDone?(action: PhotoAction): void;
}

export function PhotoActions({ photoIds, tone, onDone }: Props) {
    const { t } = useI18n();
    const share = useShare();
    const exportPhotos = useExport();
    const sharing = useSingleRun();
    const exporting = useSingleRun();
    const [idsToDelete, setIdsToDelete] = useState<readonly string[]>();

    async function shareThese() {
        if (await share(photoIds)) onDone?.('share');
    }

    async function exportThese() {
        if (await exportPhotos(photoIds)) onDone?.('export');
    }

    const colors = useColors();
    const color = tone === 'photo' ? palettes.dark.foreground : colors.tint;
    const deleteColor = tone === 'photo' ? palettes.dark.foreground : colors.danger;
    const disabled = photoIds.length === 0;

    return (
        <View className="flex-row">
            <ActionButton
                icon={Tag}
                label={t('photoActions.tag')}
                color={color}
                disabled={disabled}
                onPress={() => openTagSheet(photoIds, () => onDone?.('tag'))}
            />
            <ActionButton
                icon={Share}
                label={t('photoActions.share')}
                color={color}
                disabled={disabled}
                isBusy={sharing.isRunning}
                onPress={() => sharing.run(shareThese)}
            />
            <ActionButton
                icon={Download}
                label={t('photoActions.export')}
                color={color}
                disabled={disabled}
                isBusy={exporting.isRunning}
                onPress={() => exporting.run(exportThese)}
            />
            <ActionButton
                icon={Trash}
                label={t('common.delete')}
                color={deleteColor}
                disabled={disabled}
                onPress={() => setIdsToDelete(photoIds)}
            />
            <DoubleTapGuard />
            {idsToDelete && (
                <DeletePhotosDialog
                    photoIds={idsToDelete}
                    onClose={() => setIdsToDelete(undefined)}
                    onDeleted={() => onDone?.('delete')}
                />
            )}
        </View>
    );
}
