import type { Files } from '@/lib/catalog/files';
import { createRequiredContext } from '@/utils/required-context';
import type { Camera } from '../camera';

export const [CameraServicesProvider, useCameraServices] = createRequiredContext<{
    camera: Camera;
    files: Files;
}>('Camera');
