import { useStore } from 'zustand';
import { createRequiredContext } from '@/utils/required-context';
import type { CameraState } from '../stores/camera-store';
import type { CameraSession } from '../utils/camera-session';

export const [CameraSessionProvider, useCameraSession] =
    createRequiredContext<CameraSession>('CameraSession');

/** Each control selects only what it shows, so a gesture renders nothing but its own label. */
export function useCameraState<Value>(select: (state: CameraState) => Value): Value {
    return useStore(useCameraSession().store, select);
}
