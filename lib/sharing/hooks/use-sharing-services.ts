import { createRequiredContext } from '@/utils/required-context';
import type { PhotoSource } from '../utils/copies';
import type { Destinations } from '../utils/destinations';

export const [SharingServicesProvider, useSharingServices] = createRequiredContext<
    PhotoSource & Destinations
>('Sharing');
