import { useState } from 'react';
import { showFailure, showSuccess } from '@/components/toasts';
import { useI18n } from '@/hooks/use-i18n';
import { useTrack } from '@/lib/analytics/hooks/use-track';
import type { Photo } from '@/lib/catalog/records';
import { setExportStatus, useExportStatus } from '../stores/export-status';
import { type ExportResult, exportPhotos, listWholeLibrary } from '../utils/export-photos';
import { inShootingOrder } from '../utils/file-names';
import { useSharingServices } from './use-sharing-services';

/** Photo ids, or a part of the library. */
type ExportRequest = readonly string[] | 'unexported' | 'all';

/** Gives a function that exports, tells her how it went, and says whether every photo arrived. */
export function useExport(): (request: ExportRequest) => Promise<boolean> {
    const { t } = useI18n();
    const track = useTrack();
    const services = useSharingServices();
    const { catalog, photoLibrary } = services;
    // The photos that an incomplete export delivered. A retry skips them to avoid duplicates.
    const [deliveredIds] = useState(() => new Set<string>());

    async function start(request: ExportRequest) {
        if (useExportStatus.getState().phase !== 'idle') return false;
        setExportStatus({ phase: 'starting' });
        const access = await photoLibrary.requestAddAccess().then(
            (isGranted) => (isGranted ? 'granted' : 'denied'),
            () => 'failed' as const
        );
        if (access !== 'granted') {
            setExportStatus({ phase: access === 'denied' ? 'denied' : 'idle' });
            if (access === 'failed') showFailure(t('sharing.export.problem.failed'));
            return false;
        }
        const photos =
            typeof request === 'string'
                ? await listWholeLibrary(catalog, request)
                : inShootingOrder(catalog, request);
        const pendingPhotos = photos.filter(({ id }) => !deliveredIds.has(id));
        const skippedCount = photos.length - pendingPhotos.length;

        const { exported, problem } = await runWithProgress(pendingPhotos);
        if (exported > 0) track({ name: 'photos_exported', count: exported });
        report({ exported: skippedCount + exported, total: photos.length, problem });

        const isComplete = exported === pendingPhotos.length;
        if (isComplete) deliveredIds.clear();
        return isComplete;
    }

    function runWithProgress(photos: Photo[]) {
        const stopper = new AbortController();
        return exportPhotos(services, photos, {
            signal: stopper.signal,
            onProgress: (position) =>
                setExportStatus({
                    phase: 'running',
                    progress: { position, total: photos.length, stop: () => stopper.abort() },
                }),
            onExported: (photoId) => deliveredIds.add(photoId),
        });
    }

    function report({ exported, total, problem }: ExportResult) {
        if (problem) {
            setExportStatus({ phase: 'incomplete', result: { exported, total, problem } });
            return;
        }
        setExportStatus({ phase: 'idle' });
        showSuccess(
            exported === total
                ? t('sharing.export.done', { count: total })
                : t('sharing.export.partlyDone', { exported, total })
        );
    }

    return start;
}
