import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { create } from 'zustand';
import { cameraFacingSchema } from '@/lib/catalog/records';

export const GRID_COLUMNS = [2, 3, 4, 5, 7] as const;

const STORAGE_KEY = 'settings';

const settingsSchema = z.object({
    gridColumns: z.literal(GRID_COLUMNS).default(3),
    analyticsEnabled: z.boolean().default(true),
    onboardingSeen: z.boolean().default(false),
    lastCameraFacing: cameraFacingSchema.default('back'),
});

export type Settings = z.infer<typeof settingsSchema>;

/** The app renders nothing until `loadSettings` has filled it. */
export const useSettings = create<Settings>(() => settingsSchema.parse({}));

export async function loadSettings(): Promise<void> {
    try {
        const stored = await AsyncStorage.getItem(STORAGE_KEY);
        useSettings.setState(settingsSchema.parse(JSON.parse(stored ?? '{}')));
    } catch {
        // She has used the app before, and may have turned analytics off.
        useSettings.setState({ analyticsEnabled: false, onboardingSeen: true });
    }
}

/** Applies at once, and rejects if the change will not outlast this launch. */
export function updateSettings(change: Partial<Settings>): Promise<void> {
    useSettings.setState(change);
    return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(useSettings.getState()));
}
