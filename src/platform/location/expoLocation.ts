import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Location from 'expo-location';
import { isTaskRegisteredAsync } from 'expo-task-manager';
import type { LocationProvider } from '../../ports/location';
import { BRAND_COLORS } from '../../theme/colors';
import { phoneDevice } from '../phoneDevice';
import { toPermissionStatus } from '../toPermissionStatus';
import { LOCATION_TASK_NAME } from './locationTask';
import { toFix } from './toFix';

/** Without `distanceInterval`, Android delivers a fix only every 25 m. */
const ONE_FIX_PER_SECOND = {
    accuracy: Location.Accuracy.Highest,
    timeInterval: 1000,
    distanceInterval: 0,
};

export const expoLocation: LocationProvider = {
    async getAccess() {
        const [isServiceEnabled, foreground, background] = await Promise.all([
            Location.hasServicesEnabledAsync(),
            Location.getForegroundPermissionsAsync(),
            Location.getBackgroundPermissionsAsync(),
        ]);
        return {
            isServiceEnabled,
            foreground: toPermissionStatus(foreground),
            background: toPermissionStatus(background),
            isPrecise:
                foreground.android?.accuracy !== 'coarse' && foreground.ios?.accuracy !== 'reduced',
        };
    },

    async requestForegroundPermission() {
        await Location.requestForegroundPermissionsAsync();
    },

    async requestBackgroundPermission() {
        await Location.requestBackgroundPermissionsAsync();
    },

    async openLocationSettings() {
        // iOS offers no public link to the location switch.
        if (phoneDevice.system === 'ios') await phoneDevice.openAppSettings();
        else await startActivityAsync(ActivityAction.LOCATION_SOURCE_SETTINGS);
    },

    startLocationTask({ title, body }) {
        return Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, {
            ...ONE_FIX_PER_SECOND,
            deferredUpdatesInterval: 0,
            deferredUpdatesDistance: 0,
            // Natively true when omitted, which would end a recording at the first rest.
            pausesUpdatesAutomatically: false,
            activityType: Location.ActivityType.Fitness,
            showsBackgroundLocationIndicator: true,
            foregroundService: {
                notificationTitle: title,
                notificationBody: body,
                notificationColor: BRAND_COLORS.petrol,
                killServiceOnDestroy: false,
            },
        });
    },

    async stopLocationTask() {
        if (await isTaskRegisteredAsync(LOCATION_TASK_NAME)) {
            await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
        }
    },

    async watchPosition(onFixes) {
        const subscription = await Location.watchPositionAsync(
            { ...ONE_FIX_PER_SECOND, mayShowUserSettingsDialog: false },
            (location) => onFixes([toFix(location, phoneDevice.system, 'watch')]),
        );
        return () => subscription.remove();
    },
};
