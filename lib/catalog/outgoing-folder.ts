import type { Files } from './files';

/** Where copies for Share and Export go. Deleting any photo removes the whole folder. */
export function outgoingFolder(files: Pick<Files, 'cacheFolder'>): string {
    return `${files.cacheFolder}outgoing/`;
}
