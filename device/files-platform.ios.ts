// Linked on iOS only: on Android this library would ask for a storage permission.
import { mkdir, TemporaryDirectoryPath } from '@dr.pogodin/react-native-fs';

export const cameraTemporaryFiles = {
    folder: `file://${TemporaryDirectoryPath}`,
    name: /\.jpe?g$/,
};

/** `mkdir` also sets the flag on a folder that exists. It takes a path, not an encoded URI. */
export function excludeFromBackup(folder: string): Promise<void> {
    return mkdir(decodeURI(folder), { NSURLIsExcludedFromBackupKey: true });
}
