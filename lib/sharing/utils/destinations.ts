export interface ShareSheet {
    /**
     * Offers JPEGs from the cache folder under their file names, and gives false if the phone
     * reports a cancellation. The receiver may go on reading them afterwards. On Android it never
     * settles when the receiver answers with a result code of its own. `title` is the localized
     * heading of Android's chooser.
     */
    open(uris: [string, ...string[]], title: string): Promise<boolean>;
}

/** The phone's own photo library. The app may add to it, and never reads it. */
export interface PhotoLibrary {
    /** Asks her if the system still will, and says whether photos may be added. */
    requestAddAccess(): Promise<boolean>;
    /** Imports the file's bytes under its name. Adding it again makes a duplicate. */
    add(uri: string): Promise<void>;
}

/** The two ways by which a photo can leave the app. */
export interface Destinations {
    shareSheet: ShareSheet;
    photoLibrary: PhotoLibrary;
}
