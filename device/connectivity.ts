import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { WatchConnectivity } from '@/lib/analytics/utils/connectivity';

/** Asks only the system; no host is contacted. */
export const watchDeviceConnectivity: WatchConnectivity = (report) => {
    const reportState = (state: NetworkState) => report(state.isInternetReachable === true);
    // Android announces the first state when the module starts, before anyone listens.
    getNetworkStateAsync().then(reportState, () => report(false));
    const subscription = addNetworkStateListener(reportState);
    return () => subscription.remove();
};
