import type { LocationObject } from 'expo-location';
import { toFix } from '../../src/platform/location/toFix';
import type { Fix, LocationProvider } from '../../src/ports/location';
import { isAppVisible, type SimulatedPhone } from './SimulatedPhone';

export function createSimulatedLocation(phone: SimulatedPhone): LocationProvider {
    return {
        getAccess: async () => phone.state.access,

        async requestForegroundPermission() {
            const { foreground } = phone.state.access;
            if (foreground === 'granted' || foreground === 'blocked') return;
            const answer = await phone.answerPrompt('location');
            phone.updateState({ isOneTimeGrant: answer === 'allowOnce' });
            phone.updateAccess({
                foreground: answer === 'deny' ? phone.getStatusAfterRefusal(foreground) : 'granted',
                isPrecise: answer !== 'approximate',
            });
        },

        async requestBackgroundPermission() {
            if ((await phone.answerPrompt('background')) === 'allow')
                phone.updateAccess({ background: 'granted' });
        },

        openLocationSettings: async () => phone.updateState({ isSettingsOpen: true }),

        async startLocationTask() {
            const { state } = phone;
            if (state.access.foreground !== 'granted')
                throw new Error('Location permission is not granted');
            if (state.isServiceRefused || !isAppVisible(state))
                throw new Error('The foreground service cannot start');
            phone.updateState({ isTaskRunning: true });
        },

        stopLocationTask: async () => phone.updateState({ isTaskRunning: false }),

        async watchPosition(onFixes) {
            const forwardLocations = (locations: LocationObject[]) =>
                onFixes(locations.map((location) => toFix(location, phone.state.system, 'watch')));
            phone.events.on('watchLocations', forwardLocations);
            return () => phone.events.off('watchLocations', forwardLocations);
        },
    };
}

/** Delivers `locations` to the watch and the task, as far as the system would. */
export async function deliverLocations(
    phone: SimulatedPhone,
    locations: LocationObject[],
    runLocationTask: (fixes: Fix[]) => Promise<void>,
): Promise<void> {
    const { access, isTaskRunning, system } = phone.state;
    if (locations.length === 0 || !access.isServiceEnabled || access.foreground !== 'granted')
        return;
    if (isAppVisible(phone.state)) phone.events.emit('watchLocations', locations);
    if (isTaskRunning)
        await runLocationTask(locations.map((location) => toFix(location, system, 'task')));
}
