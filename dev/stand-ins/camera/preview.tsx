import { CameraView } from 'expo-camera';
import { type CSSProperties, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useCameraScene } from '@/dev/camera-scene';
import { useSwitches } from '@/dev/switches';
import type { PreviewProps } from '@/lib/camera/camera';
import type { CameraFacing } from '@/lib/catalog/records';
import { type Optics, startLens } from './lens';
import { photograph } from './photograph';

const START_MS = 100;

export function StandInPreview({
    facing,
    isActive,
    onStarted,
    onStopped,
    onFailed,
    onTurned,
}: PreviewProps) {
    const scene = useCameraScene();
    const isSideways = useSwitches((switches) => switches.heldSideways);
    const isRunning = useSwitches((switches) => isActive && !switches.cameraInUse);
    const picture = useRef<HTMLDivElement>(null);
    const webcam = useRef<CameraView>(null);

    useEffect(() => onTurned(isSideways ? -90 : 0), [isSideways, onTurned]);

    useEffect(() => {
        if (!isRunning) return;
        const lens = startLens(facing, {
            // Outside React, like the frames of a real preview.
            show({ zoom, brightness }) {
                const style = picture.current?.style;
                style?.setProperty('scale', `${facing === 'front' ? -zoom : zoom} ${zoom}`);
                style?.setProperty('filter', `brightness(${brightness})`);
            },
            photograph: (optics) => photographScene(facing, optics, webcam.current),
        });
        const starting = setTimeout(() => {
            picture.current?.removeAttribute('hidden');
            onStarted(lens);
        }, START_MS);
        // Clears the failure that a missing or denied webcam reported.
        const unsubscribe = useCameraScene.subscribe((current, previous) => {
            if (previous.kind === 'webcam' && current.kind === 'image') onStarted(lens);
        });
        return () => {
            unsubscribe();
            clearTimeout(starting);
            lens.stop();
            onStopped();
        };
    }, [isRunning, facing, onStarted, onStopped]);

    if (!isRunning) return null;
    return (
        <div
            ref={picture}
            hidden
            data-testid="live-picture"
            style={isSideways ? SIDEWAYS : UPRIGHT}
        >
            {scene.kind === 'webcam' ? (
                <CameraView ref={webcam} style={StyleSheet.absoluteFill} onMountError={onFailed} />
            ) : (
                <img
                    src={scene.uri}
                    alt=""
                    style={{ ...UPRIGHT, objectFit: isSideways ? 'cover' : 'contain' }}
                />
            )}
        </div>
    );
}

async function photographScene(facing: CameraFacing, optics: Optics, webcam: CameraView | null) {
    const scene = useCameraScene.getState();
    const isSideways = useSwitches.getState().heldSideways;
    const framing = { ...optics, facing, isSideways, shape: isSideways ? 4 / 3 : undefined };
    if (scene.kind === 'image') return scene.bytes ?? photograph(scene.uri, framing);
    if (!webcam) throw new Error('The webcam has not started');
    const { uri } = await webcam.takePictureAsync();
    return photograph(uri, { ...framing, shape: framing.shape ?? 3 / 4 });
}

const UPRIGHT: CSSProperties = { position: 'absolute', width: '100%', height: '100%' };

/** A 4:3 picture, turned to fill the 3:4 preview. */
const SIDEWAYS: CSSProperties = {
    position: 'absolute',
    left: '50%',
    top: '50%',
    width: `${400 / 3}%`,
    height: '75%',
    translate: '-50% -50%',
    rotate: '-90deg',
};
