import { create } from 'zustand';
import { persist } from 'zustand/middleware';

/** The state of the simulated phone. The panel and the tests set it, and the stand-ins obey it. */
export interface Switches {
    cameraPermission: 'granted' | 'undetermined' | 'denied';
    noCamera: boolean;
    /** Captures reject. */
    cameraFails: boolean;
    /** Captures do not settle. */
    cameraHangs: boolean;
    /** Another app holds the camera, so the preview does not start. */
    cameraInUse: boolean;
    heldSideways: boolean;
    exportDenied: boolean;
    /** The phone library takes seconds over each photo. */
    exportSlow: boolean;
    /** The share sheet is closed without sending. */
    shareCancelled: boolean;
    lowStorage: boolean;
    /** Writes are cut short, and reject. */
    fullStorage: boolean;
    offline: boolean;
    /** The face models do not load. */
    modelsFail: boolean;
}

export const useSwitches = create<Switches>()(
    persist(
        (): Switches => ({
            cameraPermission: 'granted',
            noCamera: false,
            cameraFails: false,
            cameraHangs: false,
            cameraInUse: false,
            heldSideways: false,
            exportDenied: false,
            exportSlow: false,
            shareCancelled: false,
            lowStorage: false,
            fullStorage: false,
            offline: false,
            modelsFail: false,
        }),
        { name: 'dev-switches' }
    )
);
