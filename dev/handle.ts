import type { Services } from '@/app/services';
import { sceneOf, setCameraScene, useCameraScene } from './camera-scene';
import { writeMadeUpLibrary } from './made-up-library';
import { useOutbox } from './outbox';
import { runningApp } from './running-app';
import type { Shot } from './sample-class/draw-photo';
import { type Seed, seedLibrary } from './seed-library';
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
        get catalog() {
            return runningApp.catalog;
        },
        get navigation() {
            return runningApp.navigation;
        },

        // These are for a closed app.
        launch,
        seed: (seed: Seed) => seedLibrary(services, seed),
        writeMadeUpLibrary: (photoCount: number) => writeMadeUpLibrary(services, photoCount),
        /** Leaves the phone as if the app had just been installed. */
        async erase() {
            await files.remove(files.documentFolder);
            await files.remove(files.cacheFolder);
            useSwitches.setState(useSwitches.getInitialState());
            localStorage.clear();
        },
    };
}
