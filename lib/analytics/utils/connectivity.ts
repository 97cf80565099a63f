/** Reports the present state and then any later one, perhaps repeatedly. Returns a way to stop. */
export type WatchConnectivity = (report: (isOnline: boolean) => void) => () => void;
