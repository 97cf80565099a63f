import { create } from 'zustand';
import { drawPhoto, type Shot, toDataUri } from './sample-class/draw-photo';

export type CameraScene =
    /** With `bytes`, a JPEG, every capture is that very file. Without, `uri` may be an SVG. */
    { kind: 'image'; uri: string; bytes?: Uint8Array } | { kind: 'webcam' };

/** What the stand-in camera sees. */
export const useCameraScene = create<CameraScene>(() => sceneOf({ children: ['Mia'] }));

export function setCameraScene(scene: CameraScene): void {
    useCameraScene.setState(scene, true);
}

export function sceneOf(shot: Shot): CameraScene {
    return { kind: 'image', uri: toDataUri(drawPhoto(shot)) };
}
