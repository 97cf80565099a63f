import type { CameraFacing } from '@/lib/catalog/records';
import type { Camera } from '../camera';

/** `declined` can be asked again; `denied` can only be changed in the phone's Settings. */
export type Obstacle = 'notAsked' | 'declined' | 'denied' | 'noCamera';

export type Facings = readonly [CameraFacing, ...CameraFacing[]];

/** The cameras that she may use, or why there are none. */
export type CameraAccess = Facings | Obstacle;

export async function findCameraAccess(
    camera: Camera,
    { prompt }: { prompt: boolean }
): Promise<CameraAccess> {
    try {
        const { status, canAskAgain } = await (prompt
            ? camera.requestPermission()
            : camera.checkPermission());
        if (status === 'undetermined') return 'notAsked';
        if (status === 'denied') return canAskAgain ? 'declined' : 'denied';
        const [first, ...others] = await camera.listFacings();
        return first ? [first, ...others] : 'noCamera';
    } catch {
        // Android's camera service does not start where an administrator has turned it off.
        return 'noCamera';
    }
}
