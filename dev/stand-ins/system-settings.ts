import { showSuccess } from '@/components/toasts';
import type { OpenSystemSettings } from '@/hooks/use-open-system-settings';

/** A browser has no such page; the panel's switches take its place. */
export const openStandInSettings: OpenSystemSettings = async () => {
    showSuccess('A phone would open its Settings now. Here, use the panel’s switches.');
};
