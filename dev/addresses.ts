/** The app alone, filling the window. Any address without `app` shows it beside the panel. */
export const APP_ADDRESS = '/?app';

/** The simulated phone with the app not yet launched, so that its files can be changed safely. */
export const CLOSED_APP_ADDRESS = '/?app=closed';
