import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { type CameraAccess, findCameraAccess } from '../utils/camera-access';
import { useCameraServices } from './use-camera-services';

/** Prompts on first use, and looks again whenever she comes back, perhaps from Settings. */
export function useCameraAccess() {
    const { camera } = useCameraServices();
    const [access, setAccess] = useState<CameraAccess>();
    const ask = useCallback(() => {
        findCameraAccess(camera, { prompt: true }).then(setAccess);
    }, [camera]);

    useEffect(() => {
        const look = () => findCameraAccess(camera, { prompt: false }).then(setAccess);
        look();
        const subscription = AppState.addEventListener('change', (state) => {
            if (state === 'active') look();
        });
        return () => subscription.remove();
    }, [camera]);

    useEffect(() => {
        if (access === 'notAsked') ask();
    }, [access, ask]);

    return { access, ask };
}
