import { createRequiredContext } from '@/utils/required-context';

/** Leaves the app for its page in the phone's Settings, where permissions are changed. */
export type OpenSystemSettings = () => Promise<void>;

export const [OpenSystemSettingsProvider, useOpenSystemSettings] =
    createRequiredContext<OpenSystemSettings>('OpenSystemSettings');
