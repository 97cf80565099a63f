// Jest setup file for the ios and android projects: native modules that jest-expo does not mock.

jest.mock('@react-native-async-storage/async-storage', () =>
    require('@react-native-async-storage/async-storage/jest/async-storage-mock')
);

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-localization', () => ({
    useLocales: () => [{ languageTag: 'en-US', decimalSeparator: '.' }],
    useCalendars: () => [{ uses24hourClock: false }],
}));

// The test renderer computes no layout, and FlashList renders no item in a zero-height viewport.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
    const viewport = { x: 0, y: 0, width: 390, height: 844 };
    return {
        ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
        measureParentSize: () => viewport,
        measureFirstChildLayout: () => viewport,
        measureItemLayout: () => ({ ...viewport, height: 100 }),
    };
});

// The test renderer has no native view tags, and the bottom sheet warns for a list without one.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));
