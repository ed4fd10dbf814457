// These libraries need native modules at import, and jest-expo does not provide them.

// Host components, which keep their props for inspection.
jest.mock('@maplibre/maplibre-react-native', () =>
    Object.fromEntries(
        [
            'Camera',
            'GeoJSONSource',
            'Images',
            'Layer',
            'Map',
            'RasterDEMSource',
            'RasterSource',
        ].map((name) => [name, name]),
    ),
);

jest.mock('expo-intent-launcher', () => ({ ActivityAction: {}, startActivityAsync: jest.fn() }));

jest.mock('expo-notifications', () => ({
    ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
    ...jest.requireActual('expo-notifications/build/Notifications.types'),
    addNotificationResponseReceivedListener: jest.fn(),
    cancelScheduledNotificationAsync: jest.fn(),
    dismissNotificationAsync: jest.fn(),
    getPermissionsAsync: jest.fn(),
    scheduleNotificationAsync: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    setNotificationHandler: jest.fn(),
}));
