import { openSettings } from 'expo-linking';
import type { OpenSystemSettings } from '@/hooks/use-open-system-settings';

export const openDeviceSettings: OpenSystemSettings = openSettings;
