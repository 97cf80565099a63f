import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { watchDeviceConnectivity } from '../connectivity';

jest.mock('expo-network', () => ({
    addNetworkStateListener: jest.fn(),
    getNetworkStateAsync: jest.fn(),
}));

const subscription = { remove: jest.fn() };

async function watch() {
    addNetworkStateListener.mockReturnValue(subscription);
    const reports = [];
    const stop = watchDeviceConnectivity((isOnline) => reports.push(isOnline));
    await new Promise(setImmediate);
    return { reports, stop, announce: addNetworkStateListener.mock.lastCall[0] };
}

test('it reports the present state, then each change, until stopped', async () => {
    getNetworkStateAsync.mockResolvedValue({ isConnected: true, isInternetReachable: true });
    const { reports, stop, announce } = await watch();

    announce({ isConnected: true, isInternetReachable: false });
    expect(reports).toEqual([true, false]);

    stop();
    expect(subscription.remove).toHaveBeenCalledTimes(1);
});

test('a state that cannot be read counts as offline until the next change', async () => {
    getNetworkStateAsync.mockRejectedValue(new Error('Unable to access network information'));
    const { reports, announce } = await watch();

    announce({ isConnected: true, isInternetReachable: true });
    expect(reports).toEqual([false, true]);
});
