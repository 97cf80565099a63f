import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { showFailure } from '@/components/toasts';
import { useCatalog } from '@/hooks/use-catalog';
import { useForeground } from '@/hooks/use-foreground';
import { useI18n } from '@/hooks/use-i18n';
import { useTrack } from '@/lib/analytics/hooks/use-track';
import type { CameraFacing } from '@/lib/catalog/records';
import { type CameraSession, createCameraSession } from '../utils/camera-session';
import { useCameraServices } from './use-camera-services';

/** A session that lives as long as the screen, runs while she sees it, and tells her of losses. */
export function useScreenSession(facing: CameraFacing): CameraSession {
    const { t } = useI18n();
    const { camera, files } = useCameraServices();
    const catalog = useCatalog();
    const track = useTrack();
    const [session] = useState(() =>
        createCameraSession(facing, { camera, files, catalog, track })
    );

    const isFocused = useIsFocused();
    const isInFront = useForeground();
    const visibility = isInFront ? (isFocused ? 'shown' : 'covered') : 'background';
    useEffect(() => session.setFacing(facing), [session, facing]);
    useEffect(() => session.setVisibility(visibility), [session, visibility]);
    useEffect(() => () => session.setVisibility('background'), [session]);

    // A toast shown in the background would be gone before she is back.
    const loss = useStore(session.store, (state) => state.loss);
    useEffect(() => {
        if (!loss || !isInFront) return;
        showFailure(t(`camera.lost.${loss}`));
        session.store.setState({ loss: undefined });
    }, [session, loss, isInFront, t]);

    return session;
}
