import { showFailure } from '@/components/toasts';
import { useI18n } from '@/hooks/use-i18n';
import { useTrack } from '@/lib/analytics/hooks/use-track';
import { MAX_SHARED_PHOTOS, makeShareCopies } from '../utils/share-copies';
import { useSharingServices } from './use-sharing-services';

/** Gives a function that opens the share sheet, or tells her why not, and says whether she shared. */
export function useShare(): (photoIds: readonly string[]) => Promise<boolean> {
    const { t } = useI18n();
    const track = useTrack();
    const services = useSharingServices();

    return async (photoIds) => {
        const copies = await makeShareCopies(services, photoIds);
        if ('refusal' in copies) {
            showFailure(t(`sharing.share.${copies.refusal}`, { limit: MAX_SHARED_PHOTOS }));
            return false;
        }
        const { uris, missingCount } = copies;
        if (missingCount > 0) showFailure(t('sharing.share.missingFiles', { count: missingCount }));
        const [first, ...others] = uris;
        if (first === undefined) return false;
        try {
            const title = t('photoActions.share');
            const isShared = await services.shareSheet.open([first, ...others], title);
            if (isShared) track({ name: 'photos_shared', count: uris.length });
            return isShared;
        } catch {
            showFailure(t('sharing.share.failed'));
            return false;
        }
    };
}
