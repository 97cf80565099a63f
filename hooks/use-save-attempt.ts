import { useCallback } from 'react';
import { showFailure } from '@/components/toasts';
import { SaveError } from '@/lib/catalog/save-error';
import { useI18n } from './use-i18n';

/** Gives a function that awaits a write, tells her if it failed, and says whether it was saved. */
export function useSaveAttempt(): (write: Promise<unknown>) => Promise<boolean> {
    const { t } = useI18n();
    return useCallback(
        (write) =>
            write.then(
                () => true,
                (error) => {
                    const reason = error instanceof SaveError ? error.reason : 'failed';
                    showFailure(t(`common.notSaved.${reason}`));
                    return false;
                }
            ),
        [t]
    );
}
