/**
 * The app's private storage. Every URI is absolute, and a folder's ends with a slash. A file's name
 * has an extension, and a folder's has no dot.
 */
export interface Files {
    /** Kept until the app is removed. It may differ from one launch to the next. */
    readonly documentFolder: string;
    /** The system may empty it at any time. */
    readonly cacheFolder: string;
    /** Creates its parents too, and succeeds if it is already there. */
    makeFolder(folder: string): Promise<void>;
    /** Names in no order, a folder's ending with a slash. A missing folder is empty. */
    list(folder: string): Promise<string[]>;
    /** In bytes; undefined for a missing file. */
    size(uri: string): Promise<number | undefined>;
    readText(uri: string): Promise<string>;
    /** The whole file, or at most its first `maxBytes`. */
    readBytes(uri: string, maxBytes?: number): Promise<Uint8Array>;
    /** Not atomic: a crash or a full disk leaves part of it. The folder must exist. */
    write(uri: string, content: string | Uint8Array): Promise<void>;
    /** A plain rename. The target's folder must exist, and the target must not. */
    move(from: string, to: string): Promise<void>;
    /** The target's folder must exist, and the target must not. */
    copy(from: string, to: string): Promise<void>;
    /** Removes a file, or a folder with its contents, and succeeds if it is already gone. */
    remove(uri: string): Promise<void>;
    freeBytes(): Promise<number>;
    /** URIs of what the camera and the image library have left in their temporary folders. */
    listTemporaryFiles(): Promise<string[]>;
    /** Keeps a folder out of the phone's cloud backup. */
    excludeFromBackup(folder: string): Promise<void>;
}
