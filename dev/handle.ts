import type { Services } from '@/app/services';
import { sceneOf, setCameraScene, useCameraScene } from './camera-scene';
import { writeMadeUpLibrary } from './made-up-library';
import { useOutbox } from './outbox';
import { runningApp } from './running-app';
import type { Shot } from './sample-class/draw-photo';
import { type LoadProgress, loadSampleClass } from './sample-class/load-sample-class';
import { type Seed, seedLibrary } from './seed-library';
import { simulatePinch } from './stand-ins/mouse-pinch';
import { useSwitches } from './switches';

export type Handle = ReturnType<typeof createHandle>;

declare global {
    interface Window {
        cubbyroll: Handle;
    }
}

/** How the panel, the tests and the benchmarks reach into the simulated phone. */
export function createHandle(services: Services, launch: () => Promise<void>) {
    const { files } = services;
    return {
        services,
        files,
        switches: useSwitches,
        outbox: useOutbox,
        scene: useCameraScene,
        setScene: setCameraScene,
        showShot: (shot: Shot) => setCameraScene(sceneOf(shot)),
        simulatePinch,
        runningApp,
        get catalog() {
            return runningApp.getState().catalog;
        },
        get navigation() {
            return runningApp.getState().navigation;
        },

        // These are for a closed app.
        launch,
        seed: (seed: Seed) => seedLibrary(services, seed),
        writeMadeUpLibrary: (photoCount: number) => writeMadeUpLibrary(services, photoCount),
        loadSampleClass: (onProgress: (progress: LoadProgress) => void) =>
            loadSampleClass(services, onProgress),
        /** Leaves the phone as if the app had just been installed. */
        async erase() {
            await files.remove(files.documentFolder);
            await files.remove(files.cacheFolder);
            useSwitches.setState(useSwitches.getInitialState());
            localStorage.clear();
        },
    };
}
