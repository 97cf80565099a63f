import type { WatchConnectivity } from '@/lib/analytics/utils/connectivity';
import { useSwitches } from '../switches';

export const watchStandInConnectivity: WatchConnectivity = (report) => {
    report(!useSwitches.getState().offline);
    return useSwitches.subscribe(({ offline }) => report(!offline));
};
