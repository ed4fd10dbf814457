import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import * as Location from 'expo-location';
import * as Network from 'expo-network';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { AppState } from 'react-native';
import '../../index';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-location');
jest.mock('expo-network');
jest.mock('expo-audio', () => ({}));
jest.mock('expo-sensors', () => ({}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn(), isTaskRegisteredAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
    Paths: {},
    Directory: jest.fn(() => ({ uri: 'file:///documents/tiles/' })),
}));
jest.mock('expo-localization', () => ({
    getLocales: () => [{ languageTag: 'en-GB' }],
    getCalendars: () => [{ uses24hourClock: true }],
}));
jest.mock(
    'react-native-safe-area-context',
    () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
    __esModule: true,
    ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock('expo-sqlite', () => ({
    async openDatabaseAsync() {
        const { toSqliteConnection } = jest.requireActual('../../dev/node/toSqliteConnection');
        const { runScript, run, query } = toSqliteConnection(
            jest.requireActual('better-sqlite3')(':memory:'),
        );
        return { execAsync: runScript, runAsync: run, getAllAsync: query };
    },
}));

const [RootComponent] = registerRootComponent.mock.lastCall;
const [, runLocationTask] = defineTask.mock.lastCall;
const GRANTED = { status: 'granted', granted: true };
const LOAD_TIMEOUT = { timeout: 60_000 };

beforeEach(() => {
    AppState.currentState = 'active';
    global.fetch = jest.fn().mockRejectedValue(new Error('No connection'));
    Network.getNetworkStateAsync.mockResolvedValue({ isConnected: false });
    Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
    Notifications.setNotificationChannelAsync.mockResolvedValue(null);
    Location.hasServicesEnabledAsync.mockResolvedValue(true);
    Location.getForegroundPermissionsAsync.mockResolvedValue(GRANTED);
    Location.getBackgroundPermissionsAsync.mockResolvedValue(GRANTED);
    Location.watchPositionAsync.mockResolvedValue({ remove: jest.fn() });
});

// A phone has no Buffer, and a library that finds one at import assumes that it runs in Node.
beforeAll(async () => {
    const { Buffer } = global;
    delete global.Buffer;
    await import('../../src/App');
    global.Buffer = Buffer;
}, 600_000);

test('the production entry mounts, records from the location task and shows the distance', async () => {
    await renderAsync(<RootComponent />);
    fireEvent.press(await screen.findByRole('button', { name: 'Start empty' }, LOAD_TIMEOUT));
    fireEvent.press(await screen.findByRole('button', { name: 'Record' }, LOAD_TIMEOUT));
    fireEvent.press(await screen.findByRole('button', { name: 'Done' }, LOAD_TIMEOUT));
    expect(Location.startLocationUpdatesAsync).toHaveBeenCalledTimes(1);

    const locations = [0, 1, 2].map((index) => ({
        timestamp: Date.now() + index * 9000,
        coords: {
            latitude: 46 + index / 10_000,
            longitude: 8,
            accuracy: 5,
            altitude: 1000,
            altitudeAccuracy: 5,
            speed: 1.2,
            heading: 0,
        },
    }));
    await act(() => runLocationTask({ data: { locations } }));
    expect(screen.getByLabelText('Distance 22 m')).toBeOnTheScreen();
});
