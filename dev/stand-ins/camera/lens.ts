import { sleep } from '@/dev/sleep';
import { browserFiles, CAMERA_FOLDER } from '@/dev/stand-ins/files';
import { useSwitches } from '@/dev/switches';
import type { Lens, Range } from '@/lib/camera/camera';
import type { CameraFacing } from '@/lib/catalog/records';

export const CAPTURE_PREFIX = `${CAMERA_FOLDER}capture-`;

export interface Optics {
    zoom: number;
    /** What every pixel value is multiplied by. */
    brightness: number;
}

/** The back camera counts its bias as an iPhone does, and the front one as Android does. */
const HARDWARE = {
    back: {
        zoomRange: { min: 1, max: 8 },
        biasRange: { min: -8, max: 8, unit: 'ev' },
        hasFlash: true,
    },
    front: {
        zoomRange: { min: 1, max: 3.5 },
        biasRange: { min: -6, max: 6, unit: 'steps' },
        hasFlash: false,
    },
} as const;

const STEPS_PER_EV = 3;
const FLASH_EV = 0.7;
const GAMMA = 2.2;
/** A setting takes a frame to reach the sensor. */
const SETTING_MS = 30;

interface Sensor {
    show(optics: Optics): void;
    photograph(optics: Optics): Promise<Uint8Array>;
}

/** Starts at 1× and no bias, as Android's camera does each time, and refuses what a phone would. */
export function startLens(facing: CameraFacing, sensor: Sensor): Lens & { stop(): void } {
    const hardware = HARDWARE[facing];
    const settings = { zoom: 1, bias: 0 };
    let isRunning = true;

    function optics(addedEv = 0): Optics {
        const { zoom, bias } = settings;
        const ev = hardware.biasRange.unit === 'ev' ? bias : Math.trunc(bias) / STEPS_PER_EV;
        return { zoom, brightness: 2 ** ((ev + addedEv) / GAMMA) };
    }

    function requireRunning() {
        if (!isRunning) throw new Error('The camera is not running');
    }

    function setterOf(setting: keyof typeof settings, { min, max }: Range) {
        let calls = 0;
        return async (value: number) => {
            if (!(value >= min && value <= max)) throw new RangeError(`No ${setting} of ${value}`);
            const call = ++calls;
            await sleep(SETTING_MS);
            requireRunning();
            if (call !== calls) throw new Error(`Cancelled by a newer ${setting}`);
            settings[setting] = value;
            sensor.show(optics());
        };
    }

    sensor.show(optics());
    return {
        ...hardware,
        setZoom: setterOf('zoom', hardware.zoomRange),
        setBias: setterOf('bias', hardware.biasRange),
        focusAt: async () => requireRunning(),
        async capture({ flash }) {
            requireRunning();
            if (flash && !hardware.hasFlash) throw new Error('This camera has no flash');
            const { cameraFails, cameraHangs } = useSwitches.getState();
            if (cameraHangs) return new Promise(() => undefined);
            const jpeg = cameraFails ? '' : await sensor.photograph(optics(flash ? FLASH_EV : 0));
            const uri = `${CAPTURE_PREFIX}${crypto.randomUUID()}.jpg`;
            await browserFiles.makeFolder(CAMERA_FOLDER);
            // As on Android, a failed capture leaves its empty file behind.
            await browserFiles.write(uri, jpeg);
            if (cameraFails) throw new Error('The capture failed');
            return uri;
        },
        stop() {
            isRunning = false;
        },
    };
}
