import { createRequiredContext } from '@/utils/required-context';
import type { UsageEvent } from '../utils/events';

export const [TrackProvider, useTrack] =
    createRequiredContext<(event: UsageEvent) => void>('Analytics');
