import { Paths } from 'expo-file-system';

// Android's side; files-platform.ios.ts is its twin.

export const cameraTemporaryFiles = { folder: Paths.cache.uri, name: /^(VisionCamera_|CameraX)/ };

/** The manifest already keeps the whole app out of backups and device transfers. */
export function excludeFromBackup(_folder: string): Promise<void> {
    return Promise.resolve();
}
